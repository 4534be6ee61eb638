import { spellingTips as tips } from '../../../content/spellingTips';
import { isStem, type Part } from '../shape';
import { slipsAt, type Slip } from '../slip';

/** The h after a long vowel left out: Farer. */
export function silentHSlips(part: Part): Slip[] {
  return isStem(part)
    ? slipsAt(
        part,
        /(?<=[aeiouäöü])h(?![aiouäöü])/g,
        [''],
        tips.silentLetterInStem,
      )
    : [];
}
