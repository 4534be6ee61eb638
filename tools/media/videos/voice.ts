import { readFileSync } from 'node:fs';

import { fingerprintOf, recordAll, type Script } from '../recorder';
import { SAMPLE_RATE, fromPcm, silence, toWav } from '../sound';
import { sayIpa } from '../speech/phonemes';
import { recipeOf, synthesize } from '../speech/synthesize';
import type { Line } from './lines';

export type Take = {
  speech: Float32Array;
  /** For each cue, how long the speech goes on after it. */
  secondsLeft: number[];
  syllables: Float32Array[];
};

export type TimedSound = { start: number; sound: Float32Array };

const WAV_HEADER_BYTES = 44;

/** Changes whenever the line's take would. */
export function soundRecipeOf({ speech, cues, syllables }: Line): string[] {
  return [
    recipeOf(speech),
    ...cues.map(cue => recipeOf(cue.speechLeft)),
    ...syllables.map(syllableScript).map(fingerprintOf),
  ];
}

export async function recordLines(lines: Line[]): Promise<Take[]> {
  const texts = lines.flatMap(({ speech, cues }) => [
    speech,
    ...cues.map(cue => cue.speechLeft),
  ]);
  const wavs = await synthesize(texts.filter(text => text !== ''));
  const soundOf = (text: string) =>
    text ? readWav(wavs.get(text)!) : silence(0);
  const takes = [];
  for (const { speech, cues, syllables } of lines) {
    takes.push({
      speech: soundOf(speech),
      // The voice gives no word times, so what is left is spoken and measured.
      secondsLeft: cues.map(cue => secondsOf(soundOf(cue.speechLeft))),
      syllables: (await recordAll(syllables.map(syllableScript))).map(readWav),
    });
  }
  return takes;
}

export function secondsOf(sound: Float32Array): number {
  return sound.length / SAMPLE_RATE;
}

export function soundtrack(sounds: TimedSound[], seconds: number): Buffer {
  const track = silence(seconds);
  for (const { start, sound } of sounds) {
    track.set(sound, Math.round(start * SAMPLE_RATE));
  }
  return toWav(track);
}

// The voice would read a printed syllable as a word of its own: "ne" as "nee".
function syllableScript(ipa: string): Script {
  const syllable = sayIpa(`ˈ${ipa}`);
  return [
    {
      say: `<volume level="50"><speed level="80">${syllable}</speed></volume>`,
    },
  ];
}

function readWav(file: string): Float32Array {
  return fromPcm(readFileSync(file).subarray(WAV_HEADER_BYTES));
}
