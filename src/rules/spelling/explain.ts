import type { Slip } from './slip';

/**
 * The mixes of errors that still count as a try at the word, simplest first.
 * A typo is an error that no slip foresees. A short word affords fewer errors
 * before it turns into another word.
 */
const allowances = [
  { slips: 1, typos: 0, fromLength: 2 },
  { slips: 0, typos: 1, fromLength: 4 },
  { slips: 2, typos: 0, fromLength: 4 },
  { slips: 1, typos: 1, fromLength: 6 },
  { slips: 3, typos: 0, fromLength: 6 },
  { slips: 2, typos: 1, fromLength: 9 },
  { slips: 4, typos: 0, fromLength: 9 },
];

type Step = 'letter' | 'slip' | 'typo';

/**
 * The slips in the simplest way from `word` to `written`, or null if the two
 * are too far apart.
 */
export function explain(
  word: string,
  written: string,
  likely: Slip[],
): Slip[] | null {
  const slipsFrom: Slip[][] = Array.from({ length: word.length + 1 }, () => []);
  likely.forEach(slip => slipsFrom[slip.from].push(slip));

  /** Letters used of each text by a wrong, missing, extra or swapped letter. */
  function typosAt(at: number, writtenAt: number): number[][] {
    const swapped =
      word[at] === written[writtenAt + 1] &&
      word[at + 1] === written[writtenAt];
    return [[1, 1], [1, 0], [0, 1], ...(swapped ? [[2, 2]] : [])];
  }

  function follow(
    at: number,
    writtenAt: number,
    slips: number,
    typos: number,
    last: Step,
  ): Slip[] | null {
    if (at > word.length || writtenAt > written.length) {
      return null;
    }
    if (at === word.length && writtenAt === written.length) {
      return [];
    }
    // A slip and a typo never touch: Bütel for Beutel has a wrong king, not a
    // missing king and an extra letter.
    if (slips > 0 && last !== 'typo') {
      for (const slip of slipsFrom[at]) {
        const rest =
          written.startsWith(slip.written, writtenAt) &&
          follow(
            slip.to,
            writtenAt + slip.written.length,
            slips - 1,
            typos,
            'slip',
          );
        if (rest) {
          return [slip, ...rest];
        }
      }
    }
    if (word[at] === written[writtenAt]) {
      return follow(at + 1, writtenAt + 1, slips, typos, 'letter');
    }
    if (typos > 0 && last !== 'slip') {
      for (const [used, writtenUsed] of typosAt(at, writtenAt)) {
        const rest = follow(
          at + used,
          writtenAt + writtenUsed,
          slips,
          typos - 1,
          'typo',
        );
        if (rest) {
          return rest;
        }
      }
    }
    return null;
  }

  for (const { slips, typos, fromLength } of allowances) {
    const found =
      word.length >= fromLength && follow(0, 0, slips, typos, 'letter');
    if (found) {
      return found;
    }
  }
  return null;
}
