import { spellingTips as tips } from '../../content/spellingTips';
import type { Reason } from '../../content/types';
import { hasCapital, type Part } from './shape';

const makesAdjective = ({ role, text, after }: Part) =>
  role === 'suffix' &&
  /^(ig|lich|isch|sam|bar|los)$/.test(text) &&
  // With an ending it may be a verb: ent<schuld>ig|en.
  after.length === 0;

export function diagnoseCapitals(
  parts: Part[],
  written: string,
  lettersRight: boolean,
): Reason | null {
  const { inNoun } = parts[0];
  const beginsBig = hasCapital(written.charAt(0));
  if (inNoun && !beginsBig) {
    return lettersRight ? tips.onlyCapitalMissing : tips.capitalAndLetterWrong;
  }
  if (!inNoun && beginsBig) {
    return parts.some(makesAdjective)
      ? tips.smallAdjective
      : tips.smallUnlessNoun;
  }
  if (hasCapital(written.slice(1))) {
    return inNoun ? tips.capitalInsideNoun : tips.capitalInsideSmallWord;
  }
  return null;
}
