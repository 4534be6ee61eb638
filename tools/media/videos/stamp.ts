import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Topic } from '../../../src/content/topics';
import { VIDEO_FOLDER } from '../folders';
import { silence } from '../sound';
import { encoding } from './encode';
import type { Line } from './lines';
import { scripts } from './scripts';
import { timelineOf } from './timeline';
import { soundRecipeOf } from './voice';

const SAMPLE_SECONDS = 0.23;

export function fileOf(topic: Topic): string {
  return path.join(VIDEO_FOLDER, `${topic.videoFile}.mp4`);
}

/**
 * Changes whenever the video would. It hashes frames of a silent rehearsal
 * rather than source files, so tidying the code remakes nothing.
 */
export function stampOf(title: string, lines: Line[]): string {
  const rehearsal = timelineOf(
    title,
    lines,
    lines.map(({ cues }) => ({
      speech: silence(3),
      secondsLeft: cues.map(() => 1),
      syllables: [],
    })),
  );

  const hash = createHash('sha256').update(
    JSON.stringify([encoding, lines.map(soundRecipeOf)]),
  );
  for (let time = 0; time < rehearsal.seconds; time += SAMPLE_SECONDS) {
    hash.update(rehearsal.frameAt(time));
  }
  return hash.digest('hex').slice(0, 16);
}

export function isUpToDate(topic: Topic): boolean {
  const file = fileOf(topic);
  return (
    existsSync(file) &&
    readFileSync(file).includes(stampOf(topic.title, scripts[topic.id]))
  );
}
