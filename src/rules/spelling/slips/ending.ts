import { spellingTips as tips } from '../../../content/spellingTips';
import type { Part } from '../shape';
import { changingSound, slipsAt, type Slip } from '../slip';

const VERB_ENDINGS = ['e', 'st', 't', 'en', 'est', 'et'];
const SOUNDS_LIKE_T = ['d', 'dt', 'tt'];

/** The same ending without its e is not among them: badt lacks a king. */
const otherEndings = (right: string) =>
  VERB_ENDINGS.filter(other => other !== right && `e${other}` !== right);

const withoutSOrT = (right: string) => [
  right.replace('s', ''),
  right.replace('t', ''),
];

/** A misspelt ending or another person's: spield, du malt, du heißst. */
export function endingSlips(part: Part): Slip[] {
  const { role, before, inNoun } = part;
  if (role !== 'ending' || inNoun) {
    return [];
  }
  const hisses = /[sßzx]$/.test(before[before.length - 1]?.text ?? '');
  return [
    ...(hisses
      ? slipsAt(part, /^t$/g, ['st', 'est'], tips.endingAfterHiss)
      : []),
    ...slipsAt(part, /^t$/g, SOUNDS_LIKE_T, tips.endingLikeHuepft),
    ...slipsAt(part, /t/g, SOUNDS_LIKE_T, tips.endingNeverChanges),
    ...changingSound([
      ...slipsAt(part, /^e?st$/g, withoutSOrT, tips.endingAfterDu),
      ...slipsAt(part, /^(e?s?t|en?)$/g, otherEndings, tips.endingMustFit),
      ...slipsAt(part, /t$/g, [''], tips.endingMustFit),
    ]),
  ];
}
