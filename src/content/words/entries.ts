import { parseBlocks } from '../blocks';
import type { Article, Block, Word } from '../types';

// Every word is written as it is swung, with hyphens between its syllables.

/** A word of one block: `plain('a-ber')`. */
export function plain(swung: string, picture?: string): Word {
  const [, article, rest] = swung.match(/^(?:(der|die|das) )?(.+)$/)!;
  const syllables = rest.split('-');
  const text = syllables.join('');
  return {
    text,
    syllables,
    blocks: [{ text, role: 'stem' }],
    article: article as Article | undefined,
    picture,
  };
}

/** A word of several blocks: `built('die Haus-tür', 'Haus+tür', 'door')`. */
export function built(swung: string, blocks: string, picture?: string): Word {
  return { ...plain(swung, picture), blocks: parseBlocks(blocks) };
}

/** A noun and its plural: `noun('der Hund', 'Hun-de', 'dog')`. */
export function noun(
  singular: string,
  plural: string | null,
  picture?: string,
): Word[] {
  const one = plain(singular, picture);
  if (!plural) {
    return [one];
  }
  const many = formOf(one, `die ${plural}`);
  const entry = { ...one, plural: many.text };
  return many.text === one.text ? [entry] : [entry, many];
}

/** An adjective and longer forms of it: `adjective('kalt', 'kal-te', 'käl-ter')`. */
export function adjective(swung: string, ...forms: string[]): Word[] {
  const base = plain(swung);
  return [base, ...forms.map(form => formOf(base, form))];
}

/**
 * A verb in -en with its forms for ich, du and er: `verb('ma-len')`.
 * Where the stem changes, give du and er: `verb('fah-ren', 'fähr|st', 'fähr|t')`.
 */
export function verb(swung: string, ...changed: string[]): Word[] {
  const start = swung.replace(/en$/, '');
  const stem = start.replace(/-/g, '');
  const withEnding = (ending: string) =>
    built(
      // An ending without a king joins the syllable before it.
      (ending.startsWith('e') ? start : start.replace(/-(?=[^-]*$)/, '')) +
        ending,
      `${stem}|${ending}`,
    );
  const personal = changed.length
    ? changed.map(form => built(form.replace('|', ''), form))
    : personalEndings(stem).map(withEnding);
  return [withEnding('en'), withEnding('e'), ...personal];
}

function personalEndings(stem: string): string[] {
  if (/([dt]|(ch|[fgt])[mn])$/.test(stem)) {
    return ['est', 'et'];
  }
  return /[sßzx]$/.test(stem) ? ['t'] : ['st', 't'];
}

function formOf(base: Word, swung: string): Word {
  const form = plain(swung);
  const blocks: Block[] = [
    { text: form.text.slice(0, base.text.length), role: 'stem' },
    { text: form.text.slice(base.text.length), role: 'ending' },
  ];
  return { ...form, blocks: blocks.filter(block => block.text) };
}
