import type { Slip } from './slip';

/** A typo is one error that no slip foresees. */
type Allowance = { slips: number; typo: boolean; fromLength: number };

type Step = 'start' | 'letter' | 'slip' | 'typo';

/**
 * The mixes of errors that still count as a try at the word, simplest first.
 * A short word affords fewer errors before it turns into another word.
 */
const allowances: Allowance[] = [
  { slips: 1, typo: false, fromLength: 3 },
  { slips: 0, typo: true, fromLength: 6 },
  { slips: 2, typo: false, fromLength: 4 },
  { slips: 1, typo: true, fromLength: 6 },
  { slips: 3, typo: false, fromLength: 7 },
  { slips: 2, typo: true, fromLength: 9 },
  { slips: 4, typo: false, fromLength: 9 },
];

/** Letters used of the word and of the written text by each kind of typo. */
const WRONG_MISSING_OR_EXTRA = [
  [1, 1],
  [1, 0],
  [0, 1],
];
const OR_SWAPPED = [...WRONG_MISSING_OR_EXTRA, [2, 2]];

function explainWithin(
  allowance: Allowance,
  word: string,
  written: string,
  slipsFrom: Slip[][],
): Slip[] | null {
  function follow(
    at: number,
    writtenAt: number,
    slips: number,
    typo: boolean,
    last: Step,
  ): Slip[] | null {
    if (at > word.length || writtenAt > written.length) {
      return null;
    }
    if (at === word.length && writtenAt === written.length) {
      return [];
    }
    // A slip and a typo never touch: Waßer has a wrong letter, not a single s.
    if (slips > 0 && last !== 'typo') {
      for (const slip of slipsFrom[at]) {
        const rest =
          !(allowance.typo && slip.changesSound) &&
          written.startsWith(slip.written, writtenAt) &&
          follow(
            slip.to,
            writtenAt + slip.written.length,
            slips - 1,
            typo,
            'slip',
          );
        if (rest) {
          return [slip, ...rest];
        }
      }
    }
    if (word[at] === written[writtenAt]) {
      return follow(at + 1, writtenAt + 1, slips, typo, 'letter');
    }
    // Nor is the first letter a typo: Nasen for Tassen is another word.
    if (typo && last === 'letter') {
      const swapped =
        word[at] === written[writtenAt + 1] &&
        word[at + 1] === written[writtenAt];
      for (const [used, writtenUsed] of swapped
        ? OR_SWAPPED
        : WRONG_MISSING_OR_EXTRA) {
        const rest = follow(
          at + used,
          writtenAt + writtenUsed,
          slips,
          false,
          'typo',
        );
        if (rest) {
          return rest;
        }
      }
    }
    return null;
  }
  return follow(0, 0, allowance.slips, allowance.typo, 'start');
}

/**
 * The slips on the simplest way from `word` to `written`, or null if the two
 * are too far apart.
 */
export function explain(
  word: string,
  written: string,
  likely: Slip[],
): Slip[] | null {
  const slipsFrom: Slip[][] = Array.from({ length: word.length + 1 }, () => []);
  likely.forEach(slip => slipsFrom[slip.from].push(slip));
  for (const allowance of allowances) {
    const found =
      word.length >= allowance.fromLength &&
      explainWithin(allowance, word, written, slipsFrom);
    if (found) {
      return found;
    }
  }
  return null;
}
