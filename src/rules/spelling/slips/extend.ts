import { spellingTips as tips } from '../../../content/spellingTips';
import type { Reason } from '../../../content/types';
import { extensionOf, type Extension, type Part } from '../shape';
import { slipsAt, type Slip } from '../slip';

/** Last letters that sound like others until a vowel follows. */
const soundAlikes = [
  { last: /(?<!b)b$/g, wrong: ['p'], verbTip: tips.extendVerbForBOrP },
  { last: /(?<!p)p$/g, wrong: ['b'], verbTip: tips.extendVerbForBOrP },
  {
    last: /(?<!d)d$/g,
    wrong: ['t', 'dt', 'tt'],
    verbTip: tips.extendVerbForDOrT,
  },
  { last: /(?<![dt])t$/g, wrong: ['d', 'dt'], verbTip: tips.extendVerbForDOrT },
  {
    last: /(?<!g)g$/g,
    wrong: ['k', 'ck', 'ch'],
    verbTip: tips.extendVerbForGOrK,
  },
  { last: /(?<!c)k$/g, wrong: ['g'], verbTip: tips.extendVerbForGOrK },
];

const tipByExtension: Record<Exclude<Extension, 'verb'>, Reason> = {
  noun: tips.extendNoun,
  smallWord: tips.extendAdjective,
  firstPart: tips.extendFirstPart,
  middlePart: tips.extendMiddlePart,
  lastPart: tips.extendLastPart,
  beforeSuffix: tips.extendBeforeSuffix,
};

/** An unstressed -ig or -ich, as in mutig and Teppich but not Teig or dich. */
const endsInIgOrIch = ({ role, text }: Part) =>
  (role === 'suffix' ? /i(g|ch)$/ : /[aeiouäöü][^aeiouäöü]+i(g|ch)$/).test(
    text,
  );

/** A block's last letter written as it sounds: Hunt, schreipt, mutich. */
export function extendSlips(part: Part): Slip[] {
  const extension = extensionOf(part);
  if (!extension || (part.role !== 'stem' && part.role !== 'suffix')) {
    return [];
  }
  if (extension === 'verb') {
    return soundAlikes.flatMap(({ last, wrong, verbTip }) =>
      slipsAt(part, last, wrong, verbTip),
    );
  }
  const tip = tipByExtension[extension];
  const gOrChTip = extension === 'smallWord' ? tips.extendForGOrCh : tip;
  return [
    ...(endsInIgOrIch(part)
      ? slipsAt(
          part,
          /(g|ch)$/g,
          right => [right === 'g' ? 'ch' : 'g'],
          gOrChTip,
        )
      : []),
    ...soundAlikes.flatMap(({ last, wrong }) =>
      slipsAt(part, last, wrong, tip),
    ),
    // Before a t, the d is not heard at all: Hantuch.
    ...(part.after[0]?.text.startsWith('t')
      ? slipsAt(part, /d$/g, [''], tip)
      : []),
  ];
}
