import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, renameSync } from 'node:fs';
import path from 'node:path';

import { AUDIO_FOLDER, WAV_FOLDER } from './folders';

export type Recording = { name: string; recipe: string; wav: string };

// The silence lets a speaker wake up, and parts clips that play in turn.
const ENCODING = '-af adelay=40,apad=pad_dur=0.2 -c:a libmp3lame -b:a 32k';

const FILES_PER_RUN = 50;

/** Kept in the file's own tag, so that no list can drift from the files. */
const stampOf = (recipe: string) => `${recipe} ${ENCODING}`;

const mp3In = (folder: string, name: string) =>
  path.join(folder, `${name}.mp3`);

export function isCurrent(name: string, recipe: string): boolean {
  const file = mp3In(AUDIO_FOLDER, name);
  return existsSync(file) && readFileSync(file).includes(stampOf(recipe));
}

export function encodeAll(recordings: Recording[]): void {
  for (let start = 0; start < recordings.length; start += FILES_PER_RUN) {
    const batch = recordings.slice(start, start + FILES_PER_RUN);
    execFileSync('ffmpeg', [
      ...['-y', '-v', 'error'],
      ...batch.flatMap(({ wav }) => ['-i', wav]),
      ...batch.flatMap(({ name, recipe }, index) => [
        ...`-map ${index} ${ENCODING} -bitexact`.split(' '),
        ...['-metadata', `recipe=${stampOf(recipe)}`],
        mp3In(WAV_FOLDER, name),
      ]),
    ]);
    // Moved only when whole, as half a file would already carry its stamp.
    for (const { name } of batch) {
      renameSync(mp3In(WAV_FOLDER, name), mp3In(AUDIO_FOLDER, name));
    }
  }
}
