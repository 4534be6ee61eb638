import { parseBlocks } from '../../../../src/content/blocks';
import type { BlockRole } from '../../../../src/content/types';

export type Accent = 'gap' | 'crown' | 'mark' | 'short' | 'long';

/** Letters that share an accent. */
export type Run = { letters: string; accent?: Accent; endsSyllable: boolean };

export type Part = { role: BlockRole; runs: Run[] };

export type StageWord = {
  parts: Part[];
  body: 'none' | 'blocks' | 'tile';
  swung: boolean;
  picture?: string;
};

const accentBySigns: Record<string, Accent> = {
  '[]': 'gap',
  '{}': 'crown',
  '()': 'mark',
  '(*)': 'short',
  '(_)': 'long',
};

const ACCENT_SIGNS = /[[\]{}()*_]/g;

/** Reads one word of a row. docs/videos.md lists the signs. */
export function parseWord(notation: string): StageWord {
  const [written, picture] = notation.split('@');
  return {
    parts: parseBlocks(written.replace(/^[=#]/, '')).map(({ text, role }) => ({
      role,
      runs: runsOf(text),
    })),
    body: bodyOf(written),
    swung: written.includes('·'),
    picture,
  };
}

function bodyOf(written: string): StageWord['body'] {
  if (written.startsWith('#')) {
    return 'tile';
  }
  return /^(?!=).*[+~<>|]/.test(written) ? 'blocks' : 'none';
}

function runsOf(text: string): Run[] {
  return [...text.matchAll(/([[{(].*?[\]})]|[^[{(·]+)(·?)/g)].map(
    ([, run, dot]) => ({
      letters: run.replace(ACCENT_SIGNS, ''),
      accent: accentBySigns[run.match(ACCENT_SIGNS)?.join('') ?? ''],
      endsSyllable: dot !== '',
    }),
  );
}
