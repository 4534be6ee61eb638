import { PAUSE } from '../speech';
import type { Draft } from '../types';
import { wordOf } from '../words';
import { commonFields, type Extras, type Lesson } from './lesson';
import { readLine } from './line';

/** Listen and write: `dictation(lesson)('Der [Hund] bellt laut.')`. */
export const dictation =
  (lesson: Lesson) =>
  (text: string, extras: Extras = {}): Draft => {
    const { line, whole, word } = readLine(text);
    const entry = wordOf(word);
    return {
      type: 'listenWrite',
      payload: { line },
      solution: word,
      ...commonFields(lesson, extras, {
        words: [entry],
        summary: word,
        picture: entry.picture,
      }),
      speech: [word, whole, extras.clue, word].filter(Boolean).join(PAUSE),
    };
  };

/** Type the missing letters: `typedGap(lesson)('Mein Han[d]schuh ist nass.')`. */
export const typedGap =
  (lesson: Lesson) =>
  (text: string, extras: Extras = {}): Draft => {
    const { answers, line, whole, word } = readLine(text);
    const entry = wordOf(word);
    return {
      type: 'fillGap',
      payload: { line, options: [] },
      solution: answers,
      ...commonFields(lesson, extras, {
        words: [entry],
        summary: word,
        picture: entry.picture,
        speech: whole,
      }),
    };
  };
