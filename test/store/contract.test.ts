import { topics } from '../../src/content/topics';
import { createStore } from '../../src/store/createStore';
import { WriteFailed } from '../../src/store/errors';
import { MemoryStorage } from '../standIns/MemoryStorage';
import { MemoryStore } from '../standIns/MemoryStore';
import {
  anAttempt,
  aPlay,
  aProfile,
  aView,
  noProgress,
  playsOf,
  someAttempts,
} from '../standIns/records';

function standIn() {
  const store = new MemoryStore();
  return { store, failNextWrite: () => store.failNextWrite() };
}

function real() {
  const storage = new MemoryStorage();
  return {
    store: createStore(storage),
    failNextWrite: () => storage.failOnce('setMany'),
  };
}

describe.each([
  ['the in-memory stand-in', standIn],
  ['the real Store', real],
])('%s', (_name, create) => {
  const mia = aProfile('Mia', 3);
  const ben = aProfile('Ben', 4);
  let store, failNextWrite;

  beforeEach(async () => {
    ({ store, failNextWrite } = create());
    await store.addProfile(mia);
    await store.addProfile(ben);
  });

  async function practise({ id }) {
    await store.saveAttempt(anAttempt(id));
    await store.markVideoWatched(aView(id));
    await Promise.all(playsOf(id, 'derive', 2).map(store.saveSetResult));
  }

  const recordsOf = async ({ id }) => [
    await store.listAttempts(id),
    await store.getProgress(id),
  ];

  test('starts with no children, sound on and a clear gate', async () => {
    const fresh = create().store;
    expect(await fresh.listProfiles()).toEqual([]);
    expect(await fresh.getSettings()).toEqual({ soundOn: true, voiceOn: true });
    expect(await fresh.getGate()).toEqual({ strikes: 0, lockedAt: null });
  });

  test('an edited profile keeps its place, and its name is cleaned', async () => {
    await store.updateProfile({
      id: mia.id,
      name: ' Jo\u0308rg ',
      avatarId: 12,
    });
    expect(await store.listProfiles()).toEqual([
      { ...mia, name: 'Jörg', avatarId: 12 },
      ben,
    ]);
  });

  test.each([
    [' mIA ', 'nameTaken'],
    ['  ', 'nameEmpty'],
    ['a'.repeat(21), 'nameTooLong'],
  ])('refuses the name "%s" as %s', async (name, fault) => {
    await expect(store.addProfile(aProfile(name))).rejects.toMatchObject({
      fault,
    });
    await expect(store.updateProfile({ ...ben, name })).rejects.toMatchObject({
      fault,
    });
    expect(await store.listProfiles()).toEqual([mia, ben]);
  });

  test('refuses a ninth child, even when all are added at once', async () => {
    const outcomes = await Promise.allSettled(
      [...'ABCDEFG'].map(name => store.addProfile(aProfile(name))),
    );
    expect(outcomes.at(-1).reason.fault).toBe('tooManyProfiles');
    expect(await store.listProfiles()).toHaveLength(8);
  });

  test('keeps writes that are made at once, in order', async () => {
    const attempts = someAttempts(mia.id, 'kings', 5, 20);
    await Promise.all([
      ...attempts.map(store.saveAttempt),
      store.setSettings({ soundOn: false }),
      store.setSettings({ voiceOn: false }),
      store.setGate({ strikes: 2, lockedAt: null }),
    ]);
    expect(await store.listAttempts(mia.id)).toEqual(attempts);
    expect(await store.getSettings()).toEqual({
      soundOn: false,
      voiceOn: false,
    });
    expect(await store.getGate()).toEqual({ strikes: 2, lockedAt: null });
  });

  test('cuts the texts of a mistake to 60 characters', async () => {
    const mistake = { given: 'ä'.repeat(99), expected: 'Bär', kind: 'other' };
    await store.saveAttempt(anAttempt(mia.id, { mistake }));
    const [saved] = await store.listAttempts(mia.id);
    expect(saved.mistake).toEqual({ ...mistake, given: 'ä'.repeat(60) });
  });

  test('keeps the best stars and counts every play', async () => {
    const playedAt = '2026-03-03T09:30:00+01:00';
    await store.saveSetResult(aPlay(mia.id, { stars: 2 }));
    await store.saveSetResult(aPlay(mia.id, { stars: 1, playedAt }));
    expect((await store.getProgress(mia.id)).results).toEqual([
      {
        profileId: mia.id,
        topicId: 'compounds',
        setNo: 1,
        bestStars: 2,
        plays: 2,
        lastPlayedAt: playedAt,
      },
    ]);
  });

  test('a failed play awards nothing, and its retries award once', async () => {
    const [last, ...others] = playsOf(mia.id, 'derive', 2);
    await Promise.all(others.map(store.saveSetResult));
    const before = await store.getProgress(mia.id);

    failNextWrite();
    await expect(store.saveSetResult(last)).rejects.toBeInstanceOf(WriteFailed);
    expect(await store.getProgress(mia.id)).toEqual(before);

    const outcome = { newTrophyIds: ['master-derive', 'diligent'] };
    expect(await store.saveSetResult(last)).toEqual(outcome);
    expect(await store.saveSetResult(last)).toEqual(outcome);
    const { results, awards } = await store.getProgress(mia.id);
    expect(results.map(result => result.plays)).toEqual(Array(10).fill(1));
    expect(awards).toHaveLength(2);
    expect(await store.saveSetResult(aPlay(mia.id))).toEqual({
      newTrophyIds: [],
    });
  });

  test('a repeated profile, attempt or view counts once', async () => {
    const attempt = anAttempt(mia.id);
    await store.addProfile(mia);
    await Promise.all([attempt, attempt].map(store.saveAttempt));
    await store.markVideoWatched(aView(mia.id));
    await store.markVideoWatched(aView(mia.id));
    expect(await store.listProfiles()).toEqual([mia, ben]);
    expect(await recordsOf(mia)).toEqual([
      [attempt],
      { ...noProgress, views: [aView(mia.id)] },
    ]);
  });

  test('the last video earns its trophy, and the next result presents it', async () => {
    await Promise.all(
      topics.map(({ id }) => store.markVideoWatched(aView(mia.id, id))),
    );
    expect((await store.getProgress(mia.id)).awards).toMatchObject([
      { trophyId: 'videoFan' },
    ]);
    const outcomes = await Promise.all(
      [aPlay(mia.id), aPlay(mia.id)].map(store.saveSetResult),
    );
    expect(outcomes).toEqual([
      { newTrophyIds: ['videoFan'] },
      { newTrophyIds: [] },
    ]);
  });

  test('a failed write does not hold up the one behind it', async () => {
    const attempts = someAttempts(mia.id, 'kings', 2, 2);
    failNextWrite();
    await Promise.allSettled(attempts.map(store.saveAttempt));
    expect(await store.listAttempts(mia.id)).toEqual([attempts[1]]);
  });

  describe.each([
    ['deleteProfile', [ben]],
    ['resetProgress', [mia, ben]],
  ])('%s', (erase, remaining) => {
    test("erases all of that child's records and nobody else's", async () => {
      await practise(mia);
      await practise(ben);
      const bensRecords = await recordsOf(ben);
      await store[erase](mia.id);
      expect(await store.listProfiles()).toEqual(remaining);
      expect(await recordsOf(mia)).toEqual([[], noProgress]);
      expect(await recordsOf(ben)).toEqual(bensRecords);
    });

    test('is not undone by late retries', async () => {
      const writes = Object.entries({
        addProfile: mia,
        saveAttempt: anAttempt(mia.id),
        saveSetResult: aPlay(mia.id),
        markVideoWatched: aView(mia.id),
      });
      for (const [method, record] of writes) {
        failNextWrite();
        await expect(store[method](record)).rejects.toThrow('writeFailed');
      }
      await store[erase](mia.id);
      await Promise.all(
        writes.map(([method, record]) => store[method](record)),
      );
      expect(await store.listProfiles()).toEqual(remaining);
      expect(await recordsOf(mia)).toEqual([[], noProgress]);
    });
  });

  test('after a reset new work counts, whatever the clock says', async () => {
    const attempt = anAttempt(mia.id, { answeredAt: '2001-01-01T00:00:00Z' });
    await practise(mia);
    await Promise.all([
      store.resetProgress(mia.id),
      store.saveAttempt(attempt),
    ]);
    expect(await store.listAttempts(mia.id)).toEqual([attempt]);
  });
});
