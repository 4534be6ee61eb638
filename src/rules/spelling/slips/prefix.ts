import { spellingTips as tips } from '../../../content/spellingTips';
import type { Part } from '../shape';
import { slipsAt, type Slip } from '../slip';

/** A prefix written as it sounds: ferkaufen, vakaufen, apholen. */
export function prefixSlips(part: Part): Slip[] {
  if (part.role !== 'prefix') {
    return [];
  }
  return [
    ...slipsAt(part, /^v/g, ['f'], tips.prefixLikeVogel),
    ...slipsAt(
      part,
      /(?<=^v)er$/g,
      ['a', 'ar', 'ea'],
      tips.prefixLikeVerlaufen,
    ),
    ...slipsAt(part, /b$/g, ['p'], tips.prefixWithB),
    ...slipsAt(part, /^ver$/g, ['vor'], tips.prefixVerOrVor),
    ...slipsAt(part, /^vor$/g, ['ver'], tips.prefixVerOrVor),
    ...slipsAt(part, /er$/g, ['a', 'ar', 'är'], tips.prefixNeverChanges),
    ...slipsAt(part, /r$/g, ['', 'a'], tips.prefixNeverChanges),
    ...slipsAt(part, /t$/g, ['d'], tips.prefixNeverChanges),
    ...slipsAt(part, /g$/g, ['k', 'ck'], tips.prefixNeverChanges),
    ...slipsAt(part, /s$/g, ['ß'], tips.prefixNeverChanges),
    ...slipsAt(
      part,
      /[bfmnrst]$/g,
      last => [last + last],
      tips.prefixNeverChanges,
    ),
  ];
}
