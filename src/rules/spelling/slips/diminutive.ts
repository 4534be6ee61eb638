import { spellingTips as tips } from '../../../content/spellingTips';
import { makesSmall, type Part } from '../shape';
import { slipsAt, type Slip } from '../slip';

const withoutDots = (umlaut: string) => [umlaut.normalize('NFD')[0]];

/** Around -chen and -lein: Baumchen, Blümechen, Tierschen. */
export function diminutiveSlips(part: Part): Slip[] {
  if (makesSmall(part)) {
    return [
      ...slipsAt(part, /^/g, ['e'], tips.smallThingDropsE),
      ...slipsAt(part, /^ch/g, ['sch', 'j'], tips.smallThingBeginsWithCh),
    ];
  }
  return makesSmall(part.after[0])
    ? slipsAt(part, /[äöü]/g, withoutDots, tips.smallThingChangesKing)
    : [];
}
