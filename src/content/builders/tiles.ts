import { parseBlocks } from '../blocks';
import { WRONG_ORDER, type Draft, type Piece } from '../types';
import { findWord, wordOf } from '../words';
import {
  commonFields,
  reasonsOf,
  textsOf,
  type Extras,
  type Lesson,
  type Wrong,
} from './lesson';
import { readLine } from './line';

/**
 * Lay syllables: `syllableTiles(lesson)('Hase', ['Lö'])`. Where the tiles make
 * a second word, name both: `'Hase/Hose'`.
 */
export const syllableTiles =
  (lesson: Lesson) =>
  (answer: string, spare: string[], extras: Extras = {}): Draft => {
    const words = answer.split('/').map(wordOf);
    const [{ syllables, picture, text }] = words;
    return {
      type: 'buildWord',
      payload: {
        tiles: [...syllables, ...spare].map(syllable => ({ text: syllable })),
        slots: syllables.length,
        line: null,
      },
      solution: words.map(word => word.syllables),
      ...commonFields(lesson, extras, {
        words,
        summary: words.map(word => word.text).join(' oder '),
        picture,
        speech: text,
      }),
    };
  };

/**
 * Lay blocks: `blockTiles(lesson)('Sandburg', { Kasten: reason }, { clue })`, or in
 * a sentence, `('Du [malst] gern.', { '|t': reason })`. Spare tiles are in block
 * notation. With `nouns`, every stem stands as a noun of its own until it is joined.
 */
export const blockTiles =
  (lesson: Lesson, { nouns = false } = {}) =>
  (text: string, spare: Wrong, extras: Extras = {}): Draft => {
    const sentence = text.includes('[') ? readLine(text) : null;
    const word = wordOf(sentence?.word ?? text);
    const tiles = [...word.blocks, ...textsOf(spare).flatMap(parseBlocks)].map(
      (block): Piece =>
        nouns && block.role === 'stem' ? nounTile(block.text) : block,
    );
    const reasons = Object.entries(reasonsOf(spare)).map(
      ([notation, reason]) => [parseBlocks(notation)[0].text, reason],
    );
    return {
      type: 'buildWord',
      payload: {
        tiles,
        slots: word.blocks.length,
        line: sentence?.line ?? null,
      },
      solution: [tiles.slice(0, word.blocks.length).map(tile => tile.text)],
      ...commonFields(lesson, extras, {
        words: [word],
        summary: word.text,
        picture: word.picture,
        speech: sentence?.blanked,
        reasons: {
          [WRONG_ORDER]: {
            kind: 'order',
            tip: nouns
              ? 'Welches Nomen sagt, was es ist? Das kommt nach hinten.'
              : 'Die Bausteine stimmen. Sprich das Wort: Was kommt zuerst?',
          },
          ...Object.fromEntries(reasons),
        },
      }),
    };
  };

function nounTile(stem: string): Piece {
  const text = stem[0].toUpperCase() + stem.slice(1);
  return { text, role: 'stem', speech: text, article: findWord(text)?.article };
}
