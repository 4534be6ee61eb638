import { spellingTips as tips } from '../../../content/spellingTips';
import { isBeforeVerbEnding, isStem, makesSmall, type Part } from '../shape';
import { slipsAt, type Slip } from '../slip';

function relativeTips(part: Part) {
  if (makesSmall(part.after[0])) {
    return { a: tips.deriveSmallThingFromA, au: tips.deriveSmallThingFromAu };
  }
  return isBeforeVerbEnding(part)
    ? { a: tips.deriveVerbFromA, au: tips.deriveVerbFromAu }
    : { a: tips.deriveFromA, au: tips.deriveFromAu };
}

/** e for ä, eu for äu, or the other way round: fehrt, Beume, Zält. */
export function deriveSlips(part: Part): Slip[] {
  if (!isStem(part)) {
    return [];
  }
  const { a, au } = relativeTips(part);
  return [
    ...slipsAt(part, /ä(?!u)/g, ['e'], a),
    ...slipsAt(part, /äu/g, ['eu', 'oi'], au),
    ...slipsAt(part, /(?<![ei])e(?![eiu])/g, ['ä'], tips.noRelativeWithA),
    ...slipsAt(part, /eu/g, ['äu'], tips.noRelativeWithAu),
  ];
}
