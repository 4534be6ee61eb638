import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { WAV_FOLDER } from './folders';
import { chime, join, level, silence, toWav, trim, type Note } from './sound';
import { speakAll } from './speech/pico';

/** A stretch of sound: markup for the voice, seconds of silence, or notes. */
export type Step = { say: string } | { rest: number } | { play: Note[] };

export type Script = Step[];

/** Raise the last number after a change to sound.ts that can be heard. */
const STUDIO = 'py-nanotts 0.1.1 de-DE 1';

const SCRIPTS_PER_RUN = 200;

export function fingerprintOf(script: Script): string {
  return createHash('sha256')
    .update(JSON.stringify([STUDIO, script]))
    .digest('hex')
    .slice(0, 16);
}

/** The path of each script's WAV, recorded unless it is cached. */
export async function recordAll(scripts: Script[]): Promise<string[]> {
  const missing = scripts.filter(script => !existsSync(wavOf(script)));
  await mkdir(WAV_FOLDER, { recursive: true });
  while (missing.length > 0) {
    await record(missing.splice(0, SCRIPTS_PER_RUN));
  }
  return scripts.map(wavOf);
}

function wavOf(script: Script): string {
  return path.join(WAV_FOLDER, `${fingerprintOf(script)}.wav`);
}

async function record(scripts: Script[]): Promise<void> {
  const spoken = speakAll(
    scripts.flat().flatMap(step => ('say' in step ? step.say : [])),
  );
  for (const script of scripts) {
    const sounds = script.map(step => {
      if ('say' in step) {
        return trim(level(spoken.get(step.say)!));
      }
      return 'rest' in step ? silence(step.rest) : chime(step.play);
    });
    // An interrupted run must not leave half a file in the cache.
    const draft = `${wavOf(script)}.${process.pid}`;
    await writeFile(draft, toWav(join(sounds)));
    await rename(draft, wavOf(script));
  }
}
