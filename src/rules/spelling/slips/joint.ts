import { spellingTips as tips } from '../../../content/spellingTips';
import type { Block, Reason } from '../../../content/types';
import { beginsWithVowel, type Part } from '../shape';
import { slipsAt, type Slip } from '../slip';

/** Two letters that are spoken as one sound: Laub+baum, Hand+tuch. */
const ONE_SOUND = /^(?:(.)\1|dt|td|bp|pb|gk|kg)$/;

function jointTip(part: Part, next: Block): Reason {
  if (part.role !== 'prefix') {
    return next.role === 'suffix'
      ? tips.jointBetweenBlocks
      : tips.jointInCompound;
  }
  const inVerb =
    !part.inNoun &&
    part.text !== 'un' &&
    part.after.some(({ role }) => role === 'ending') &&
    part.after.every(({ role }) => role !== 'suffix');
  return inVerb ? tips.jointBeforeVerb : tips.jointBetweenBlocks;
}

/** A letter lost where blocks meet: Laubaum, abauen, Sonneblume, Geburstag. */
export function jointSlips(part: Part): Slip[] {
  const { text, role, start, after } = part;
  if (role === 'link') {
    const tip =
      text.length === 1 ? tips.linkLetterMissing : tips.linkSyllableMissing;
    return slipsAt(part, /.+/g, [''], tip);
  }
  const next = after[0];
  if (!next || next.role === 'ending') {
    return [];
  }
  const reason = jointTip(part, next);
  const border = start + text.length;
  const last = text.slice(-1);
  return [
    ...(ONE_SOUND.test(last + next.text[0])
      ? [{ from: border - 1, to: border + 1, written: last, reason }]
      : []),
    ...(beginsWithVowel(next) ? [] : slipsAt(part, /(?<!t)t$/g, [''], reason)),
  ];
}
