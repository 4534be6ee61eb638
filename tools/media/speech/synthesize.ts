import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { WAV_FOLDER } from '../folders';
import { chime, join, level, silence, toWav, trim } from '../sound';
import { speakAll } from './pico';
import { scriptOf } from './script';

/** Raise the last number after a change to how sound.ts trims or levels. */
const VOICE = 'py-nanotts 0.1.1 de-DE 1';

const TEXTS_PER_RUN = 200;

/** Changes whenever the text's sound would. */
export function recipeOf(text: string): string {
  return createHash('sha256')
    .update(JSON.stringify([VOICE, scriptOf(text)]))
    .digest('hex')
    .slice(0, 16);
}

function wavOf(text: string): string {
  return path.join(WAV_FOLDER, `${recipeOf(text)}.wav`);
}

async function record(texts: string[]): Promise<void> {
  const spoken = speakAll(
    texts.flatMap(scriptOf).flatMap(step => ('say' in step ? step.say : [])),
  );
  for (const text of texts) {
    const sounds = scriptOf(text).map(step => {
      if ('say' in step) {
        return trim(level(spoken.get(step.say)!));
      }
      return 'rest' in step ? silence(step.rest) : chime(step.play);
    });
    // An interrupted run must not leave half a file in the cache.
    const draft = `${wavOf(text)}.${process.pid}`;
    await writeFile(draft, toWav(join(sounds)));
    await rename(draft, wavOf(text));
  }
}

/** For each printed text, the path of a trimmed and levelled mono WAV. */
export async function synthesize(
  texts: string[],
): Promise<Map<string, string>> {
  const files = new Map(texts.map(text => [text, wavOf(text)]));
  const missing = [...files.keys()].filter(
    text => !existsSync(files.get(text)!),
  );
  await mkdir(WAV_FOLDER, { recursive: true });
  while (missing.length > 0) {
    await record(missing.splice(0, TEXTS_PER_RUN));
  }
  return files;
}
