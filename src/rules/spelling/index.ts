import { textOf } from '../../content/blocks';
import { spellingTips as tips } from '../../content/spellingTips';
import type { Block, MistakeKind, Reason } from '../../content/types';
import { diagnoseCapitals } from './capitals';
import { explain } from './explain';
import { partsOf } from './shape';
import { deriveSlips } from './slips/derive';
import { diminutiveSlips } from './slips/diminutive';
import { doubleSlips } from './slips/double';
import { endingSlips } from './slips/ending';
import { extendSlips } from './slips/extend';
import { jointSlips } from './slips/joint';
import { kingSlips } from './slips/king';
import { prefixSlips } from './slips/prefix';
import { silentHSlips } from './slips/silentH';

/** Most useful first: how the word is built, then how its stem is spelt. */
const rules = [
  jointSlips,
  prefixSlips,
  endingSlips,
  diminutiveSlips,
  extendSlips,
  deriveSlips,
  doubleSlips,
  kingSlips,
  silentHSlips,
];

/** For a word that its own tip would give away, such as lachst or König. */
const spareTips: Partial<Record<MistakeKind, Reason>> = {
  joint: tips.jointBetweenBlocks,
  prefix: tips.prefixNeverChanges,
  ending: tips.endingMustFit,
  extend: tips.extendAnyWord,
  derive: tips.deriveAnyWord,
  double: tips.doubleAnyWord,
  king: tips.kingInEverySyllable,
};

function withoutGivingAway(word: string, reason: Reason): Reason | null {
  const keepsSecret = (candidate?: Reason) =>
    candidate &&
    !candidate.tip
      .toLowerCase()
      .split(/[^a-zäöüß]+/)
      .some(said => said.startsWith(word));
  return [reason, spareTips[reason.kind]].find(keepsSecret) ?? null;
}

/**
 * The strategy that mends what was written for the word made of `blocks`.
 * Null if it is right or fits no pattern.
 */
export function diagnoseSpelling(
  blocks: Block[],
  written: string,
): Reason | null {
  const parts = partsOf(blocks);
  const word = textOf(parts);
  const typed = written.trim().normalize('NFC');
  const letters = typed.toLowerCase();
  if (letters === word) {
    return diagnoseCapitals(parts, typed, true);
  }

  const likely = rules.flatMap(rule => parts.flatMap(rule));
  const made = explain(word, letters, likely);
  if (!made) {
    return null;
  }
  const mostUseful = likely.find(slip => made.includes(slip));
  return mostUseful
    ? withoutGivingAway(word, mostUseful.reason)
    : diagnoseCapitals(parts, typed, false);
}
