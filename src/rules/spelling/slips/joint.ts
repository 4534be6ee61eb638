import { spellingTips as tips } from '../../../content/spellingTips';
import type { Block, Reason } from '../../../content/types';
import { isStem, type Part } from '../shape';
import { slipsAt, type Slip } from '../slip';

/** Two letters that are spoken as one sound: Laub+baum, Hand+tuch. */
const ONE_SOUND = /^(?:(.)\1|dt|td|bp|pb|gk|kg)$/;

function jointTip(part: Part, previous: Block): Reason {
  if (previous.role !== 'prefix') {
    return isStem(part) ? tips.jointInCompound : tips.jointBetweenBlocks;
  }
  const inVerb =
    !part.inNoun &&
    previous.text !== 'un' &&
    part.after.some(({ role }) => role === 'ending') &&
    part.after.every(({ role }) => role !== 'suffix');
  return inVerb ? tips.jointBeforeVerb : tips.jointBetweenBlocks;
}

/** A letter lost where blocks meet: Laubaum, abauen, Sonneblume. */
export function jointSlips(part: Part): Slip[] {
  const { text, role, before } = part;
  if (role === 'link') {
    const tip =
      text.length === 1 ? tips.linkLetterMissing : tips.linkSyllableMissing;
    return slipsAt(part, /.+/g, [''], tip);
  }
  const previous = before[before.length - 1];
  return previous &&
    role !== 'ending' &&
    ONE_SOUND.test(previous.text.slice(-1) + text[0])
    ? slipsAt(part, /^./g, [''], jointTip(part, previous))
    : [];
}
