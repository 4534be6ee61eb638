import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { fromPcm } from '../sound';

/** Speaks each piece of Pico markup, all in one run of the engine. */
export function speakAll(markups: string[]): Map<string, Float32Array> {
  const folder = mkdtempSync(path.join(tmpdir(), 'wortbiber-'));
  const jobs = [...new Set(markups)].map((markup, index) => [
    path.join(folder, `${index}.pcm`),
    markup,
  ]);
  try {
    execFileSync('python3', [path.join(__dirname, 'pico.py')], {
      input: JSON.stringify(Object.fromEntries(jobs)),
    });
    return new Map(
      jobs.map(([file, markup]) => [markup, fromPcm(readFileSync(file))]),
    );
  } finally {
    rmSync(folder, { recursive: true });
  }
}
