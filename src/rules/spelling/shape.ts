import { bordersOf, textOf } from '../../content/blocks';
import type { Block } from '../../content/types';

/** A block in small letters, with what a rule may ask about its surroundings. */
export type Part = Block & {
  start: number;
  before: Block[];
  after: Block[];
  inNoun: boolean;
};

/** What a child extends to put a vowel after a part's last letter. */
export type Extension =
  | 'noun'
  | 'smallWord'
  | 'verb'
  | 'firstPart'
  | 'middlePart'
  | 'lastPart'
  | 'beforeSuffix';

export const hasCapital = (text: string) => text !== text.toLowerCase();

export const isStem = ({ role }: Block) => role === 'stem';

export const beginsWithVowel = ({ text }: Block) => /^[aeiouäöü]/.test(text);

export const makesSmall = (block?: Block) =>
  block?.role === 'suffix' && /^(chen|lein)$/.test(block.text);

export function partsOf(blocks: Block[]): Part[] {
  const inNoun = hasCapital(textOf(blocks).charAt(0));
  const small = blocks.map(({ text, role }) => ({
    text: text.toLowerCase(),
    role,
  }));
  const starts = [0, ...bordersOf(small.map(({ text }) => text))];
  return small.map(({ text, role }, index) => ({
    text,
    role,
    start: starts[index],
    before: small.slice(0, index),
    after: small.slice(index + 1),
    inNoun,
  }));
}

/** Only -t, -st and the past's -te count: adjectives take -e and -en too. */
export function isBeforeVerbEnding({ inNoun, after }: Part): boolean {
  return !inNoun && /^(e?s?t|e?te(n|s?t)?)$/.test(after[0]?.text ?? '');
}

/** Null where a vowel follows already, as in Hund|e. */
export function extensionOf(part: Part): Extension | null {
  const { before, after, inNoun } = part;
  const next = after[0];
  const beginsWord = next?.role === 'stem' || next?.role === 'prefix';
  if (next && !beginsWord && beginsWithVowel(next)) {
    return null;
  }
  if (isBeforeVerbEnding(part)) {
    return 'verb';
  }
  if (next?.role === 'suffix') {
    return 'beforeSuffix';
  }
  if (after.some(isStem)) {
    return before.some(isStem) ? 'middlePart' : 'firstPart';
  }
  if (before.some(isStem) && isStem(part)) {
    return 'lastPart';
  }
  return inNoun ? 'noun' : 'smallWord';
}
