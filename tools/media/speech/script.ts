import { BLANK, PAUSE } from '../../../src/content/speech';
import type { Script, Step } from '../recorder';
import { drawnOut } from './drawnOut';
import { sayIpa } from './phonemes';
import { spokenForm } from './spokenForm';

/** In percent of the voice's own speed. */
const pace = { telling: 86, dictating: 78, drawingOut: 46 };

const pause: Script = [{ rest: 0.8 }];

const blank: Script = [
  { rest: 0.12 },
  { play: [{ hertz: 523, at: 0, seconds: 0.5, gain: 0.22 }] },
  { rest: 0.08 },
];

export function scriptOf(text: string): Script {
  if (text in drawnOut) {
    return [say(drawnOut[text].map(drawOutIfStressed).join(''))];
  }
  const speed = isDictated(text) ? pace.dictating : pace.telling;
  const parts = text.split(new RegExp(`(${PAUSE}|${BLANK})`));
  return parts.flatMap((part, index) => {
    if (part === PAUSE) {
      return pause;
    }
    if (part === BLANK) {
      return blank;
    }
    // A comma keeps the voice up, as the sentence goes on.
    const goesOn = parts[index + 1] === BLANK && /\p{L} $/u.test(part);
    const markup = spokenForm(goesOn ? `${part},` : part);
    return markup ? say(atSpeed(speed, markup)) : [];
  });
}

/** A lone word, or a word that a sentence follows. */
function isDictated(text: string): boolean {
  return /^\p{L}+$/u.test(text.split(PAUSE)[0]);
}

function drawOutIfStressed(syllable: string): string {
  const speed = syllable.startsWith('ˈ') ? pace.drawingOut : pace.dictating;
  return atSpeed(speed, sayIpa(syllable));
}

function atSpeed(speed: number, markup: string): string {
  return `<speed level="${speed}">${markup}</speed>`;
}

// At its full volume the voice clips.
function say(markup: string): Step {
  return { say: `<volume level="50">${markup}</volume>` };
}
