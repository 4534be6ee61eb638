import { isSpelled, spell } from './letters';
import { sayIpa } from './phonemes';
import { pronunciations } from './pronunciations';

/** Sets off a word or an affix that the sentence talks about. */
const BEAT = '¦';

const WORD = /-?\p{L}[\p{L}-]*/gu;

const inAnyCase = new Map(
  Object.entries(pronunciations).map(([word, ipa]) => [
    word.toLowerCase(),
    ipa,
  ]),
);

/** Turns printed text into markup for the voice. */
export function spokenForm(printed: string): string {
  const stray = /[^a-zäöüß\d .,:;!?„“‚‘+→–-]/i.exec(printed);
  if (stray) {
    throw new Error(`"${stray[0]}" has no spoken form, in "${printed}".`);
  }
  return mentionDots(printed)
    .replaceAll(' + ', ' und ')
    .replace(/ [→–]/g, ',')
    .replace(/[„“‚‘]/g, BEAT)
    .replace(WORD, word => (/^-|-$/.test(word) ? BEAT + word + BEAT : word))
    .replace(/[ .,:;!?¦]+/g, onePause)
    .replace(WORD, sayWord)
    .replaceAll(BEAT, '<break time="90ms"/>');
}

// The names of ä and e sound alike, and in the north they are the same.
function mentionDots(printed: string): string {
  const isClear = /ä(,| und| oder) (ein )?[öü]|Pünktchen/i.test(printed);
  return isClear
    ? printed
    : printed.replace(/(?<!\p{L})äu?(?!\p{L})/giu, '$& mit Pünktchen');
}

/** A beat is needed only between two words that no mark parts already. */
function onePause(gap: string, at: number, text: string): string {
  const marks = gap.replace(/[ ¦]/g, '');
  if (at === 0) {
    return '';
  }
  if (at + gap.length === text.length) {
    return marks;
  }
  return marks || !gap.includes(BEAT) ? `${marks} ` : ` ${BEAT} `;
}

function sayWord(printed: string): string {
  const lowerCase = printed.toLowerCase();
  const ipa = pronunciations[printed] ?? inAnyCase.get(lowerCase);
  if (ipa) {
    return sayIpa(ipa);
  }
  const parts = printed.split('-').filter(Boolean);
  if (parts.length > 1) {
    return parts.map(sayWord).join(' ');
  }
  return isSpelled(lowerCase)
    ? sayIpa(spell(parts[0].toLowerCase()))
    : parts[0];
}
