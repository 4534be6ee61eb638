import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { AUDIO_FOLDER, ROOT, VIDEO_FOLDER } from './folders';

export const INDEX_FILE = path.join(ROOT, 'src/device/phone/mediaIndex.ts');

function tableOf(table: string, folder: string, ending: string): string {
  const from = path
    .relative(path.dirname(INDEX_FILE), folder)
    .replaceAll(path.sep, '/');
  const rows = readdirSync(folder)
    .filter(file => file.endsWith(ending))
    .sort()
    .map(
      file => `  ${path.parse(file).name}: () => require('${from}/${file}'),`,
    );
  return [
    '// prettier-ignore',
    `export const ${table}: Record<string, () => number> = {`,
    ...rows,
    '};\n',
  ].join('\n');
}

/** Metro bundles a file only where a `require` spells out its path. */
export function mediaIndexSource(): string {
  return [
    '// Written by `npm run media`.\n',
    tableOf('audio', AUDIO_FOLDER, '.mp3'),
    tableOf('videos', VIDEO_FOLDER, '.mp4'),
  ].join('\n');
}

export function makeMediaIndex(): void {
  writeFileSync(INDEX_FILE, mediaIndexSource());
}
