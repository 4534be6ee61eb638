import { createStore } from '../../src/store/createStore';
import { ReadFailed, WriteFailed } from '../../src/store/errors';
import { MemoryStorage } from '../standIns/MemoryStorage';
import { anAttempt, aPlay, aProfile, aView } from '../standIns/records';
import fixture from './fixtures/format-1.json';

const id = '3f6c1d52-8a47-4b0e-9c15-7e2d90ab41f3';
const halfDeleted = 'b81e07c9-25d3-4f6a-8e70-c4a9153d62be';
const playId = 'c07a4e19-6b2d-4835-a1f8-52d9e3b7604c';
const keys = Object.keys(fixture).filter(key => !key.includes(halfDeleted));
const rowsOf = key => JSON.parse(fixture[key]).rows;

function open(changes = {}) {
  const storage = new MemoryStorage({ ...fixture, ...changes });
  return { storage, store: createStore(storage) };
}

/** Reads and writes every key, and returns the faults met. */
async function faultsInUse(store) {
  const ben = aProfile('Ben');
  const outcomes = await Promise.allSettled([
    store.listProfiles(),
    store.getProgress(id),
    store.listAttempts(id),
    store.getSettings(),
    store.getGate(),
    store.addProfile(ben),
    store.saveAttempt(anAttempt(id)),
    store.saveSetResult(aPlay(id)),
    store.markVideoWatched(aView(id, 'kings')),
    store.setSettings(rowsOf('settings')[0]),
    store.setGate(rowsOf('gate')[0]),
    store.deleteProfile(ben.id),
  ]);
  return [...new Set(outcomes.flatMap(({ reason }) => reason?.message ?? []))];
}

function expectRowsKept(storage, intactKeys) {
  // The note of a deletion is meant to go once that is finished.
  for (const key of intactKeys.filter(name => name !== 'erasing')) {
    expect(JSON.parse(storage.values.get(key)).rows).toEqual(
      expect.arrayContaining(rowsOf(key)),
    );
  }
}

const withBadRow = text => text.replace('[\n', '[\n{"id":7},\n');
const truncated = text => text.slice(0, -9);

describe('format 1, which every release must open', () => {
  test('gives every record', async () => {
    const { store } = open();
    expect(await store.listProfiles()).toEqual([
      { id, name: 'Jörg', avatarId: 3, createdAt: '2026-03-02T14:00:00.000Z' },
    ]);
    expect(await store.listAttempts(id)).toEqual([
      ...rowsOf(`attempts:${id}:1`),
      ...rowsOf(`attempts:${id}`),
    ]);
    expect(await store.getProgress(id)).toEqual({
      results: rowsOf(`results:${id}`),
      views: rowsOf(`views:${id}`),
      awards: rowsOf(`awards:${id}`),
    });
    expect(await store.getSettings()).toEqual({
      soundOn: true,
      voiceOn: false,
    });
    expect(await store.getGate()).toEqual({
      strikes: 0,
      lockedAt: 1772460000000,
    });
  });

  test('knows the plays that it has counted', async () => {
    const { store } = open();
    expect(await store.saveSetResult(aPlay(id, { playId }))).toEqual({
      newTrophyIds: ['diligent'],
    });
    expect((await store.getProgress(id)).results).toHaveLength(1);
  });

  test('has its unfinished deletion finished at the start', async () => {
    const { storage, store } = open();
    await store.listProfiles();
    expect(JSON.stringify(storage.dump())).not.toContain(halfDeleted);
  });
});

describe.each(keys)('under %s', key => {
  const otherKeys = keys.filter(other => other !== key);

  test.each([
    ['truncated JSON', truncated(fixture[key])],
    ['an empty text', ''],
    ['null', 'null'],
    ['a bare list', '[1,2]'],
    ['rows that are no list', '{"version":1,"rows":{"a":1}}'],
    ['rows of the wrong shape', '{"version":1,"rows":[null,{"a":1},[]]}'],
  ])('%s fails nothing and is kept', async (_name, text) => {
    const { storage, store } = open({ [key]: text });
    expect(await faultsInUse(store)).toEqual([]);
    const { [key]: inPlace, [`${key}:damaged:1`]: copy } = storage.dump();
    expect(copy ?? inPlace).toBe(text);
    expectRowsKept(storage, otherKeys);
  });

  test('one bad row does not discard the good ones', async () => {
    const { storage, store } = open({ [key]: withBadRow(fixture[key]) });
    expect(await faultsInUse(store)).toEqual([]);
    expect(await store.listAttempts(id)).toHaveLength(3);
    expectRowsKept(storage, keys);
  });

  test('a newer format is reported and never overwritten', async () => {
    const text = '{"version":2,"entries":["from the future"]}';
    const { storage, store } = open({ [key]: text });
    expect(await faultsInUse(store)).toEqual(['newerFormat']);
    expect(storage.values.get(key)).toBe(text);
    expectRowsKept(storage, otherKeys);
  });
});

describe('a damaged value', () => {
  const key = `attempts:${id}`;

  test('reads as empty and stays until a write succeeds', async () => {
    const { storage, store } = open({ [key]: '{"vers' });
    expect(await store.listAttempts(id)).toEqual(rowsOf(`${key}:1`));
    storage.failOnce('setMany');
    await expect(store.saveAttempt(anAttempt(id))).rejects.toThrow();
    expect(storage.values.get(key)).toBe('{"vers');
  });

  test('does not replace the copy of earlier damage', async () => {
    const { storage, store } = open({
      [key]: 'second',
      [`${key}:damaged:1`]: 'first',
    });
    await store.saveAttempt(anAttempt(id));
    expect(storage.dump()).toMatchObject({
      [`${key}:damaged:1`]: 'first',
      [`${key}:damaged:2`]: 'second',
    });
  });

  test('keeps nothing of a child who is deleted', async () => {
    const { storage, store } = open({
      profiles: withBadRow(fixture.profiles),
      [key]: truncated(fixture[key]),
    });
    await store.saveAttempt(anAttempt(id));
    await store.deleteProfile(id);
    expect(JSON.stringify(storage.dump())).not.toMatch(
      new RegExp(`${id}|Jörg|Fahrad`),
    );
    expect(storage.values.get('profiles:damaged:1')).toContain('{"id":7}');
  });
});

test('a read that fails is an error, and nothing is written over it', async () => {
  const { storage, store } = open();
  await store.getSettings();
  storage.failOnce('getItem');
  await expect(store.listProfiles()).rejects.toBeInstanceOf(ReadFailed);
  storage.failOnce('getItem');
  await expect(store.addProfile(aProfile('Ben'))).rejects.toBeInstanceOf(
    WriteFailed,
  );
  expect(storage.values.get('profiles')).toBe(fixture.profiles);
  expect(await store.listProfiles()).toHaveLength(1);
});
