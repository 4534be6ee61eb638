import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { nameOf } from '../../src/content/speech';
import { effects } from './effects';
import { AUDIO_FOLDER } from './folders';
import { encodeAll, isCurrent } from './mp3';
import { fingerprintOf, recordAll, type Script } from './recorder';
import { scriptOf } from './speech/script';
import { clipTexts } from './speech/texts';

type Clip = { name: string; script: Script };

export function allClips(): Clip[] {
  return [
    ...clipTexts().map(text => ({
      name: nameOf(text),
      script: scriptOf(text),
    })),
    ...Object.entries(effects).map(([name, play]) => ({
      name,
      script: [{ play }],
    })),
  ];
}

export function outdatedClips(): Clip[] {
  return allClips().filter(
    ({ name, script }) => !isCurrent(name, fingerprintOf(script)),
  );
}

export function unusedFiles(): string[] {
  const used = new Set(allClips().map(({ name }) => `${name}.mp3`));
  return readdirSync(AUDIO_FOLDER).filter(file => !used.has(file));
}

/** Brings assets/audio in line with the content: speech and sound effects. */
export async function makeClips(): Promise<void> {
  mkdirSync(AUDIO_FOLDER, { recursive: true });
  const outdated = outdatedClips();
  const wavs = await recordAll(outdated.map(clip => clip.script));
  encodeAll(
    outdated.map(({ name, script }, index) => ({
      name,
      recipe: fingerprintOf(script),
      wav: wavs[index],
    })),
  );
  const unused = unusedFiles();
  unused.forEach(file => rmSync(path.join(AUDIO_FOLDER, file)));
  console.log(`Clips: ${outdated.length} made, ${unused.length} removed`);
}
