import { bordersOf, splitAt } from '../blocks';
import { kingOf } from '../kings';
import type { Block, BlockRole, Draft, Reason, Word } from '../types';
import { wordOf } from '../words';
import { commonFields, knownWords, type Extras, type Lesson } from './lesson';

function about(word: Word) {
  return {
    words: [word],
    summary: word.text,
    picture: word.picture,
    speech: word.text,
  };
}

/** Mark the kings: `kings(lesson)('Banane')`. */
export const kings =
  (lesson: Lesson) =>
  (text: string, extras: Extras = {}): Draft => {
    const word = wordOf(text);
    const solution: number[] = [];
    let entries = 0;
    const syllables = word.syllables.map(syllable => {
      const [from, to] = kingOf(syllable);
      const letters = [
        ...syllable.slice(0, from),
        syllable.slice(from, to),
        ...syllable.slice(to),
      ];
      solution.push(entries + from);
      entries += letters.length;
      return letters;
    });
    return {
      type: 'markKings',
      payload: { syllables },
      solution,
      ...commonFields(lesson, extras, about(word)),
    };
  };

/** Swing the syllables: `swing(lesson)('Banane')`. */
export const swing =
  (lesson: Lesson) =>
  (text: string, extras: Extras = {}): Draft => {
    const word = wordOf(text);
    const solution = bordersOf(word.syllables).reduce<number[][]>(
      (ways, border) =>
        ways.flatMap(way =>
          fairPlaces(text, border).map(place => [...way, place]),
        ),
      [[]],
    );
    return {
      type: 'swingSyllables',
      payload: { word: { text }, into: 'syllables' },
      solution,
      ...commonFields(lesson, extras, {
        ...about(word),
        summary: word.syllables.join('‿'),
      }),
    };
  };

// Classes swing both Ja-cke and Jac-ke, and both Fens-ter and Fen-ster.
function fairPlaces(text: string, border: number): number[] {
  if (text.startsWith('ck', border)) {
    return [border, border + 1];
  }
  return text.startsWith('st', border - 1) ? [border, border - 1] : [border];
}

/** The block to cut free, or the joint between two nouns. */
type Focus = Exclude<BlockRole, 'link'> | 'joint';

/** Cut into blocks: `cut(lesson, 'stem')('verkaufen')`. Further true cuts pass. */
export const cut =
  (lesson: Lesson, focus: Focus) =>
  (text: string, extras: Extras = {}): Draft => {
    const word = wordOf(text);
    const borders = bordersOf(word.blocks.map(block => block.text));
    const needed = borders.filter((_, index) =>
      isAskedFor(focus, word.blocks[index], word.blocks[index + 1]),
    );
    const solution = borders.reduce<number[][]>(
      (ways, border) => [
        ...(needed.includes(border) ? [] : ways),
        ...ways.map(way => [...way, border]),
      ],
      [[]],
    );
    const reasons = Object.fromEntries(
      typicalCuts(word, focus, needed)
        .filter(
          ([cuts]) =>
            cuts.length && !solution.some(way => way.join() === cuts.join()),
        )
        .map(([cuts, reason]) => [splitAt(text, cuts).join('|'), reason]),
    );
    return {
      type: 'swingSyllables',
      payload: { word: { text, article: word.article }, into: 'blocks' },
      solution,
      ...commonFields(lesson, extras, { ...about(word), reasons }),
    };
  };

function isAskedFor(focus: Focus, left: Block, right: Block): boolean {
  return focus === 'joint'
    ? right.role === 'stem' && left.role !== 'prefix'
    : left.role === focus || right.role === focus;
}

function typicalCuts(word: Word, focus: Focus, needed: number[]) {
  const reason = (tip: string): Reason => ({ kind: 'boundary', tip });
  const cuts: [number[], Reason][] = [
    [
      bordersOf(word.syllables),
      reason('Das sind die Silben. Suche jetzt die Bausteine.'),
    ],
  ];
  if (focus === 'stem' && needed.length === 2) {
    cuts.push(
      [[needed[1]], reason('Vorn hängt noch ein Baustein am Stamm.')],
      [[needed[0]], reason('Hinten hängt noch ein Baustein am Stamm.')],
    );
  }
  return cuts;
}

/** Find the capitals of a correctly written text: `capitals(lesson)('Der Hund bellt.')`. */
export const capitals =
  (lesson: Lesson, { only }: { only?: 'starts' } = {}) =>
  (text: string, extras: Extras = {}): Draft => {
    const written = text.split(' ');
    const words = written.map((word, index) =>
      only && index > 0 && !/[.?!]$/.test(written[index - 1])
        ? word
        : word.toLowerCase(),
    );
    const solution = words.flatMap((word, index) =>
      word === written[index] ? [] : index,
    );
    return {
      type: 'capitalise',
      payload: { words },
      solution,
      ...commonFields(lesson, extras, {
        words: knownWords(
          solution.map(index => written[index].replace(/[.,?!]/, '')),
        ),
        summary: text,
        speech: text,
      }),
    };
  };
