import type { BlockRole, Draft, Piece } from '../types';
import { findWord } from '../words';
import {
  commonFields,
  isSpoken,
  knownWords,
  reasonsOf,
  textsOf,
  type Extras,
  type Lesson,
  type Wrong,
} from './lesson';
import { readLine } from './line';

function wordOptions(lesson: Lesson, answers: string[], wrong: Wrong): Piece[] {
  return [...answers, ...textsOf(wrong)].map(text => ({
    text,
    speech: isSpoken(lesson) && /\w/.test(text) ? text : undefined,
  }));
}

/** Choose the word or mark for a gap: `choose(lesson)('[die] Haustür', ['der', 'das'])`. */
export const choose =
  (lesson: Lesson) =>
  (text: string, wrong: Wrong, extras: Extras = {}): Draft => {
    const { answers, blanked, line, whole } = readLine(text);
    return {
      type: 'chooseSpelling',
      payload: { line, options: wordOptions(lesson, answers, wrong) },
      solution: answers,
      ...commonFields(lesson, extras, {
        words: knownWords(answers.slice(0, 1)),
        summary: whole,
        speech: blanked,
        reasons: reasonsOf(wrong),
      }),
    };
  };

/** Answer the prompt or the clue: `pick(lesson)('Kuhmilch', ['Milchkuh'], { clue })`. */
export const pick =
  (lesson: Lesson) =>
  (answer: string, wrong: Wrong, extras: Extras = {}): Draft => {
    const answers = answer.split('/');
    return {
      type: 'chooseSpelling',
      payload: { line: null, options: wordOptions(lesson, answers, wrong) },
      solution: answers,
      ...commonFields(lesson, extras, {
        words: knownWords(answers.slice(0, 1)),
        summary: answers[0],
        reasons: reasonsOf(wrong),
      }),
    };
  };

type GapStyle = {
  /** Draws the options as blocks. */
  role?: BlockRole;
  /**
   * Where hearing the word would give the answer: 'blank' leaves it out of the
   * sentence, and 'options' also lets each option say the word that it makes.
   */
  say?: 'blank' | 'options';
};

/** Choose the missing letters: `gap(lesson)('der Hun[d]', ['t'])`. */
export const gap =
  (lesson: Lesson, { role, say }: GapStyle = {}) =>
  (text: string, wrong: Wrong, extras: Extras = {}): Draft => {
    const { answers, blanked, line, whole, word, wordWith } = readLine(text);
    const options = [...answers, ...textsOf(wrong)].map(letters => ({
      text: letters,
      role,
      speech: say === 'options' ? wordWith(letters) : undefined,
    }));
    return {
      type: 'fillGap',
      payload: { line, options },
      solution: answers,
      ...commonFields(lesson, extras, {
        words: knownWords([word]),
        summary: word,
        picture: findWord(word)?.picture,
        speech: say ? blanked : whole,
        reasons: reasonsOf(wrong),
      }),
    };
  };

/** Find the relative: `related(lesson)('H[ä]nde', 'Hand', ['Hund'])`. The gap is optional. */
export const related =
  (lesson: Lesson) =>
  (text: string, answer: string, wrong: Wrong, extras: Extras = {}): Draft => {
    const { line, whole } = text.includes('[')
      ? readLine(text)
      : { line: text, whole: text };
    const answers = answer.split('/');
    const [asked, relative] = [whole, answers[0]].map(
      phrase => phrase.split(' ').at(-1)!,
    );
    return {
      type: 'relatedWord',
      payload: {
        line,
        word: whole,
        options: wordOptions(lesson, answers, wrong),
      },
      solution: answers,
      ...commonFields(lesson, extras, {
        words: knownWords([asked, relative]),
        summary: `${whole} – ${answers[0]}`,
        picture: findWord(asked)?.picture,
        speech: whole,
        reasons: reasonsOf(wrong),
      }),
    };
  };
