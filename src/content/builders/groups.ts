import { kingOf } from '../kings';
import type { Draft, Piece } from '../types';
import { findWord, wordOf } from '../words';
import {
  commonFields,
  isSpoken,
  knownWords,
  type Extras,
  type Lesson,
} from './lesson';
import { readLine } from './line';

type PieceStyle = {
  pictures?: boolean;
  articles?: boolean;
  /** Shows the words in capitals, so that spelling does not tell the nouns. */
  upperCase?: boolean;
  /** Points out the king of the first syllable. */
  markKing?: boolean;
};

/** A word may have a gap: `Hun[d]`. */
function readItem(written: string, lesson: Lesson, style: PieceStyle) {
  const { line, whole } = written.includes('[')
    ? readLine(written)
    : { line: written, whole: written };
  const lastWord = whole.split(' ').at(-1)!;
  const word = findWord(lastWord);
  const piece: Piece = {
    text: style.upperCase ? line.toUpperCase() : line,
    whole,
    article: style.articles ? word?.article : undefined,
    picture: style.pictures ? word?.picture : undefined,
    speech: isSpoken(lesson) ? whole : undefined,
    mark: style.markKing ? kingOf(wordOf(whole).syllables[0]) : undefined,
  };
  return { piece, whole, lastWord };
}

/** Sort into baskets: `sort(lesson)({ kurz: ['Sonne', 'Mütze'], lang: ['Rose'] })`. */
export const sort =
  (lesson: Lesson, style: PieceStyle = {}) =>
  (baskets: Record<string, string[]>, extras: Extras = {}): Draft => {
    const items = Object.entries(baskets).flatMap(([basket, words]) =>
      words.map(written => ({ basket, ...readItem(written, lesson, style) })),
    );
    const wordsIn = (basket: string) =>
      items
        .filter(item => item.basket === basket)
        .map(item => item.whole)
        .join(', ');
    return {
      type: 'sort',
      payload: {
        words: items.map(item => item.piece),
        baskets: Object.keys(baskets),
      },
      solution: Object.fromEntries(
        items.map(({ piece, basket }) => [piece.text, basket]),
      ),
      ...commonFields(lesson, extras, {
        words: knownWords(items.map(item => item.lastWord)),
        summary: Object.keys(baskets)
          .map(basket => `${basket}: ${wordsIn(basket)}`)
          .join('\n'),
      }),
    };
  };

/** Join pairs: `pairs(lesson)({ ich: 'male', du: 'malst', wir: 'malen' })`. */
export const pairs =
  (lesson: Lesson, style: PieceStyle = {}) =>
  (matches: Record<string, string>, extras: Extras = {}): Draft => {
    const rows = Object.entries(matches).map(([left, right]) => ({
      left: readItem(left, lesson, style),
      right: readItem(right, lesson, style),
    }));
    return {
      type: 'matchPairs',
      payload: {
        left: rows.map(row => row.left.piece),
        right: rows.map(row => row.right.piece),
      },
      solution: Object.fromEntries(
        rows.map(({ left, right }) => [left.piece.text, right.piece.text]),
      ),
      ...commonFields(lesson, extras, {
        words: knownWords(rows.map(row => row.right.lastWord)),
        summary: rows
          .map(({ left, right }) => `${left.whole} – ${right.whole}`)
          .join('\n'),
      }),
    };
  };
