import { PAUSE } from '../../../src/content/speech';
import { motto, question } from './stage/scenes';
import type { Scene } from './stage/sprite';

/** A scene, and the speech that is left when it comes. */
type Cue = { scene: Scene; speechLeft: string };

export type Line = {
  caption: string;
  speech: string;
  cues: Cue[];
  /** In IPA. They follow the speech, one for each arc of the last scene. */
  syllables: string[];
};

const CUE = '^';

/**
 * Each ^ in the text brings the next scene. Letters in [ ] are spoken but kept
 * out of the caption, which would otherwise give the answer away.
 */
export function say(text: string, ...scenes: Scene[]): Line {
  const parts = text.replace(/[[\]]/g, '').split(CUE);
  if (parts.length !== scenes.length + 1) {
    throw new Error(`Each ${CUE} needs one scene: ${text}`);
  }

  return {
    caption: captionOf(text),
    speech: parts.join('').trim(),
    cues: scenes.map((scene, index) => ({
      scene,
      speechLeft: parts
        .slice(index + 1)
        .join('')
        .trim(),
    })),
    syllables: [],
  };
}

/** Like `say`, but the word after the last ^ is swung, as `ipa` has it. */
export function swing(text: string, ipa: string, ...scenes: Scene[]): Line {
  return {
    ...say(text.slice(0, text.lastIndexOf(CUE) + 1), ...scenes),
    caption: captionOf(text),
    syllables: ipa.split('.'),
  };
}

/** A question, and then time to think. */
export function ask(text: string, ...rows: string[]): Line {
  return say(CUE + text + CUE, question(rows, false), question(rows, true));
}

/** The closing sentence. Each ^ takes its example to the next step. */
export function remember(sentence: string, ...steps: string[]): Line {
  const scenes = steps.map(row => motto(captionOf(sentence), row));
  return { ...say(`${CUE}Merke dir: ${sentence}`, ...scenes), caption: '' };
}

function captionOf(text: string): string {
  return text
    .replaceAll(CUE, '')
    .replaceAll(PAUSE, ' ')
    .replace(/\[.*?\]/g, '_');
}
