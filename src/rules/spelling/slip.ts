import type { Reason } from '../../content/types';
import type { Part } from './shape';

/** A likely mistake: `written` in place of the word's letters [from, to). */
export type Slip = {
  from: number;
  to: number;
  written: string;
  reason: Reason;
  /** Together with a typo, such a slip is more likely another word. */
  changesSound?: boolean;
};

export const changingSound = (slips: Slip[]): Slip[] =>
  slips.map(slip => ({ ...slip, changesSound: true }));

/** One slip for each wrong spelling, wherever `letters` matches in the part. */
export function slipsAt(
  part: Part,
  letters: RegExp,
  wrong: string[] | ((right: string) => string[]),
  reason: Reason,
): Slip[] {
  const slips: Slip[] = [];
  for (const { 0: right, index } of part.text.matchAll(letters)) {
    const from = part.start + index;
    for (const written of Array.isArray(wrong) ? wrong : wrong(right)) {
      slips.push({ from, to: from + right.length, written, reason });
    }
  }
  return slips;
}
