import { BLANK } from '../speech';
import { GAP } from '../types';

const LETTERS = '[A-Za-zÄÖÜäöüß]*';
const LINE = new RegExp(`^(.*?)(${LETTERS})\\[(.+)\\](${LETTERS})(.*)$`);

/** Reads a text whose answers stand in brackets: `Oma koch[t].`, `Komm her[./!]`. */
export function readLine(text: string) {
  const parts = LINE.exec(text);
  if (!parts) {
    throw new Error(`"${text}" has no answer in brackets`);
  }
  const [, before, start, inside, end, after] = parts;
  const answers = inside.split('/');
  const wordWith = (filling: string) => start + filling + end;
  return {
    answers,
    wordWith,
    word: wordWith(answers[0]),
    line: before + wordWith(GAP) + after,
    whole: before + wordWith(answers[0]) + after,
    /** For speech that must not give the word away. */
    blanked: before + BLANK + after,
  };
}
