import { icons } from '@iconify-json/fluent-emoji-flat';
import { writeFileSync } from 'node:fs';
import { avatars } from '../../src/content/avatars';
import { allTasks } from '../../src/content/catalogue';
import { piecesOf } from '../../src/content/speech';
import { strategies, topics } from '../../src/content/topics';
import { trophies } from '../../src/content/trophies';

const INTERFACE_PICTURES = [
  'basket',
  'beaver',
  'crown',
  'trophy',
  'waving-hand',
];

/** The drawings that the app shows, by name. */
export function picturesInUse(): Record<string, string> {
  const tasks = allTasks();
  const names = [
    ...avatars,
    ...strategies,
    ...topics,
    ...trophies,
    ...tasks,
    ...tasks.flatMap(piecesOf),
  ].flatMap(({ picture }) => picture ?? []);
  return Object.fromEntries(
    [...INTERFACE_PICTURES, ...names].sort().map(name => {
      if (!icons.icons[name]) {
        throw new Error(`Fluent Emoji Flat has no picture "${name}"`);
      }
      return [name, icons.icons[name].body];
    }),
  );
}

export function makePictures(): void {
  writeFileSync(
    'src/theme/pictures.json',
    JSON.stringify(picturesInUse(), null, 2) + '\n',
  );
}
