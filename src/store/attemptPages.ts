import type { Attempt } from '../rules/records';
import { collectionsOf } from './collections';
import { replacing, type Database } from './database';
import { append } from './format';

const PAGE_ROWS = 500;
const PAGE_BYTES = 250_000;

export async function appendAttempt(database: Database, attempt: Attempt) {
  const newest = collectionsOf(attempt.profileId).attempts;
  const page = await database.read(newest);
  if (page.rows.some(row => row.id === attempt.id)) {
    return;
  }
  const value = append(page, attempt);
  if (value.rows.length <= PAGE_ROWS && value.bytes <= PAGE_BYTES) {
    await database.write({ collection: newest, value });
    return;
  }
  const { nextKey } = await database.series(newest.key);
  await database.write(
    replacing({ ...newest, key: nextKey }, page.rows),
    replacing(newest, [attempt]),
  );
}

export async function readAttempts(database: Database, profileId: string) {
  const newest = collectionsOf(profileId).attempts;
  // A retry that comes after its page has filled up is stored a second time.
  const byId = new Map<string, Attempt>();
  const collect = (row: Attempt) => byId.set(row.id, row);
  for (const key of (await database.series(newest.key)).keys) {
    (await database.load({ ...newest, key })).rows.forEach(collect);
  }
  (await database.rows(newest)).forEach(collect);
  return [...byId.values()];
}
