import { spellingTips as tips } from '../../../content/spellingTips';
import type { Part } from '../shape';
import { changingSound, slipsAt, type Slip } from '../slip';

const KING = /ei|ai|au|eu|äu|ie|aa|ee|oo|[aeioäöüy]|(?<!q)u/g;

/** An er sounds like a only when unstressed: in Mutter, not in Berg. */
const WEAK_ER_IN_STEM =
  /(?<=[aeiouäöü].*[^i]|ei)er(?![aeiouäöü])|(?<=^[vz])er(?=.+[aeiouäöü])/g;
const WEAK_ER_ELSEWHERE = /(?<!i)er/g;

/** A syllable without its vowel, or with a for er: maln, badt, Tella. */
export function kingSlips(part: Part): Slip[] {
  const kingsBefore = part.before.flatMap(
    ({ text }) => text.match(KING) ?? [],
  ).length;
  const missing = slipsAt(part, KING, [''], tips.kingsToCount);
  // In maln the child has heard the syllable; in badt she has yet to find it.
  const inHeardSecondSyllable = missing.filter(
    ({ from }, index) =>
      kingsBefore + index === 1 &&
      /^e[lmnr]/.test(part.text.slice(from - part.start)),
  );
  const weakEr = part.role === 'stem' ? WEAK_ER_IN_STEM : WEAK_ER_ELSEWHERE;
  return [
    ...inHeardSecondSyllable.map(slip => ({
      ...slip,
      reason: tips.kingInSecondSyllable,
    })),
    ...changingSound(missing),
    ...slipsAt(part, weakEr, ['a', 'ar'], tips.kingSoundsLikeA),
  ];
}
