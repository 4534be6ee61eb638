import type { Block, BlockRole } from './types';

const roleAfter: Record<string, BlockRole> = {
  '~': 'link',
  '>': 'suffix',
  '|': 'ending',
};

/** Reads block notation: `ver<lauf|en`, `Sonne~n+blume`, `Mal>er>in`. */
export function parseBlocks(notation: string): Block[] {
  return [...notation.matchAll(/([+~>|]?)([^+~>|<]+)(<?)/g)].map(
    ([, before, text, after]) => ({
      text,
      role: after ? 'prefix' : roleAfter[before] ?? 'stem',
    }),
  );
}

export function textOf(blocks: Block[]): string {
  return blocks.map(block => block.text).join('');
}

/** How many letters stand before each border between the parts. */
export function bordersOf(parts: string[]): number[] {
  let letters = 0;
  return parts.slice(0, -1).map(part => (letters += part.length));
}

export function splitAt(text: string, borders: number[]): string[] {
  return [0, ...borders].map((from, index) => text.slice(from, borders[index]));
}
