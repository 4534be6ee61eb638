import { textOf } from '../../content/blocks';
import type { Block, Reason } from '../../content/types';
import { diagnoseCapitals } from './capitals';
import { explain } from './explain';
import { partsOf } from './shape';
import { deriveSlips } from './slips/derive';
import { diminutiveSlips } from './slips/diminutive';
import { doubleSlips } from './slips/double';
import { endingSlips } from './slips/ending';
import { extendSlips } from './slips/extend';
import { jointSlips } from './slips/joint';
import { kingSlips } from './slips/king';
import { prefixSlips } from './slips/prefix';
import { silentHSlips } from './slips/silentH';

/** Most useful first: how the word is built, then how its stem is spelt. */
const rules = [
  jointSlips,
  prefixSlips,
  endingSlips,
  diminutiveSlips,
  extendSlips,
  deriveSlips,
  doubleSlips,
  kingSlips,
  silentHSlips,
];

function givesAway({ tip }: Reason, word: string): boolean {
  const text = tip.toLowerCase();
  return text.includes(word) && text.split(/[^a-zäöüß]/).includes(word);
}

/**
 * The strategy that mends what was written for the word made of `blocks`.
 * Null if it is right or fits no pattern.
 */
export function diagnoseSpelling(
  blocks: Block[],
  written: string,
): Reason | null {
  const parts = partsOf(blocks);
  const word = textOf(parts);
  const typed = written.trim().normalize('NFC');
  const letters = typed.toLowerCase();
  if (letters === word) {
    return diagnoseCapitals(parts, typed, true);
  }

  const likely = rules
    .flatMap(rule => parts.flatMap(rule))
    .filter(slip => !givesAway(slip.reason, word));
  const made = explain(word, letters, likely);
  if (!made) {
    return null;
  }
  const mostUseful = likely.find(slip => made.includes(slip));
  return mostUseful?.reason ?? diagnoseCapitals(parts, typed, false);
}
