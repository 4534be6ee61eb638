import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { Collection } from './collections';
import { decode, encode, type Value } from './format';

export type KeyValueStorage = Pick<
  AsyncStorage,
  'getItem' | 'getAllKeys' | 'setMany' | 'removeMany'
>;

export type Change = { collection: Collection<unknown>; value: Value<unknown> };

export type Database = ReturnType<typeof createDatabase>;

export function replacing<Row>(
  collection: Collection<Row>,
  rows: Row[],
): Change {
  return { collection, value: encode(rows) };
}

const copiesOf = (key: string) => `${key}:damaged`;

/** Collections over a key-value storage, for one operation at a time. */
export function createDatabase(storage: KeyValueStorage) {
  const known = new Map<string, Value<unknown>>();

  /** Reads without keeping the value in memory. */
  async function load<Row>({ key, schema }: Collection<Row>) {
    const text = await storage.getItem(key);
    return text === null ? encode<Row>([]) : decode(text, schema);
  }

  async function read<Row>(collection: Collection<Row>) {
    if (!known.has(collection.key)) {
      known.set(collection.key, await load(collection));
    }
    return known.get(collection.key) as Value<Row>;
  }

  async function rows<Row>(collection: Collection<Row>) {
    return (await read(collection)).rows;
  }

  /** The keys `<prefix>:1`, `<prefix>:2`, … in use, and the next free one. */
  async function series(prefix: string) {
    const numbers = (await storage.getAllKeys())
      .filter(key => key.startsWith(`${prefix}:`))
      .map(key => Number(key.slice(prefix.length + 1)))
      .filter(Number.isInteger)
      .sort((a, b) => a - b);
    return {
      keys: numbers.map(number => `${prefix}:${number}`),
      nextKey: `${prefix}:${(numbers.at(-1) ?? 0) + 1}`,
    };
  }

  /** Writes all changes or none, with a copy of any damaged text replaced. */
  async function write(...changes: Change[]) {
    const batch: Record<string, string> = {};
    for (const { collection, value } of changes) {
      const before = await read(collection);
      if (before.damaged) {
        batch[(await series(copiesOf(collection.key))).nextKey] = before.text;
      }
      batch[collection.key] = value.text;
    }
    // A write that rejects may still have landed, so only storage knows then.
    changes.forEach(({ collection }) => known.delete(collection.key));
    await storage.setMany(batch);
    changes.forEach(({ collection, value }) =>
      known.set(collection.key, value),
    );
  }

  async function removeWhere(matches: (key: string) => boolean) {
    const keys = (await storage.getAllKeys()).filter(matches);
    keys.forEach(key => known.delete(key));
    await storage.removeMany(keys);
  }

  async function editDamagedCopies(
    collection: Collection<unknown>,
    edit: (text: string) => string,
  ) {
    for (const key of (await series(copiesOf(collection.key))).keys) {
      const text = await storage.getItem(key);
      await storage.setMany({ [key]: edit(text ?? '') });
    }
  }

  return { load, read, rows, series, write, removeWhere, editDamagedCopies };
}
