import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { topics } from '../../../src/content/topics';
import { VIDEO_FOLDER } from '../folders';
import { encode } from './encode';
import { scripts } from './scripts';
import { fileOf, isUpToDate, stampOf } from './stamp';
import { timelineOf } from './timeline';
import { recordLines } from './voice';

export function narrationTexts(): string[] {
  const lines = Object.values(scripts).flat();
  return [...new Set(lines.map(line => line.speech))];
}

/** Brings assets/videos in line with the scripts. */
export async function makeVideos(): Promise<void> {
  mkdirSync(VIDEO_FOLDER, { recursive: true });
  const outdated = topics.filter(topic => !isUpToDate(topic));
  for (const topic of outdated) {
    const lines = scripts[topic.id];
    const timeline = timelineOf(topic.title, lines, await recordLines(lines));
    await encode(timeline, stampOf(topic.title, lines), fileOf(topic));
  }

  const used = new Set(topics.map(fileOf));
  const unused = readdirSync(VIDEO_FOLDER)
    .map(name => path.join(VIDEO_FOLDER, name))
    .filter(file => !used.has(file));
  unused.forEach(file => rmSync(file));
  console.log(`Videos: ${outdated.length} made, ${unused.length} removed`);
}
