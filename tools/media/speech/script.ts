import { BLANK, PAUSE } from '../../../src/content/speech';
import type { Note } from '../sound';
import { spokenForm } from './spokenForm';

/** One stretch of a clip. */
export type Step = { say: string } | { rest: number } | { play: Note[] };

const blank: Step[] = [
  { rest: 0.12 },
  { play: [{ hertz: 523, at: 0, seconds: 0.5, gain: 0.22 }] },
  { rest: 0.08 },
];

export function scriptOf(text: string): Step[] {
  return text
    .split(new RegExp(`(${PAUSE}|${BLANK})`))
    .flatMap((part): Step[] => {
      if (part === PAUSE) {
        return [{ rest: 0.8 }];
      }
      if (part === BLANK) {
        return blank;
      }
      return /\p{L}/u.test(part)
        ? [
            {
              say: `<volume level="50"><speed level="86">${spokenForm(
                part,
              )}</speed></volume>`,
            },
          ]
        : [];
    });
}
