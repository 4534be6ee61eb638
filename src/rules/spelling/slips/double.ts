import { spellingTips as tips } from '../../../content/spellingTips';
import type { Reason } from '../../../content/types';
import { extensionOf, isStem, type Extension, type Part } from '../shape';
import { slipsAt, type Slip } from '../slip';

const DOUBLE_INSIDE = /(?:([bdfglmnprstz])\1|ck|tz)(?=[aeiouäöüy])/g;
const DOUBLE_AT_END = /(?:([bdfglmnprst])\1|ck|tz)$/g;
const SINGLE_INSIDE = /(?<=[aeiouäöü])[bdfgklmnprstz](?=[aeiouäöü])/g;
const SINGLE_AT_END = /(?<=[aeiouäöü])[bdfgklmnprstz]$/g;

const tipByExtension: Record<Extension, Reason> = {
  noun: tips.doubleInNoun,
  smallWord: tips.doubleInSmallWord,
  verb: tips.doubleInVerb,
  firstPart: tips.doubleInFirstPart,
  middlePart: tips.doubleInMiddlePart,
  lastPart: tips.doubleInLastPart,
  beforeSuffix: tips.doubleBeforeSuffix,
};

function tipAtEnd({ text }: Part, extension: Extension | null): Reason {
  // The Wir-Form of these two has no double: wir nehmen, wir treten.
  if (extension === 'verb' && /^(nimm|tritt)$/.test(text)) {
    return tips.doubleAfterShortKing;
  }
  return extension ? tipByExtension[extension] : tips.doubleBetweenSyllables;
}

const halved = (pair: string) => [pair[1]];

const doubled = (letter: string) => [
  { k: 'ck', z: 'tz' }[letter] ?? letter + letter,
];

/** A consonant doubled too little or too much: Sone, komt, Jakke, mallen. */
export function doubleSlips(part: Part): Slip[] {
  if (!isStem(part)) {
    return [];
  }
  const extension = extensionOf(part);
  const next = part.after[0];
  const sharedWithEnding =
    next?.role === 'ending' && next.text.startsWith('te');
  return [
    ...slipsAt(part, DOUBLE_INSIDE, halved, tips.doubleBetweenSyllables),
    ...slipsAt(part, DOUBLE_AT_END, halved, tipAtEnd(part, extension)),
    ...(sharedWithEnding
      ? slipsAt(part, /t$/g, [''], tips.doubleBetweenSyllables)
      : []),
    ...slipsAt(part, /ck/g, ['kk'], tips.doubleK),
    ...slipsAt(part, /tz/g, ['zz'], tips.doubleZ),
    ...slipsAt(part, SINGLE_INSIDE, doubled, tips.doubleNotHeard),
    // Not for a bare noun: extending Bus to Busse would confirm Buss.
    ...(extension === null
      ? slipsAt(part, SINGLE_AT_END, doubled, tips.doubleNotHeard)
      : []),
    ...(extension === 'verb'
      ? slipsAt(part, SINGLE_AT_END, doubled, tips.doubleInVerb)
      : []),
  ];
}
