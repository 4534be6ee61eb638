import { topics } from '../../src/content/topics';
import { evaluate } from '../../src/rules/evaluation';
import { createStore } from '../../src/store/createStore';
import { MemoryStorage } from '../standIns/MemoryStorage';
import { anAttempt, aPlay, aProfile } from '../standIns/records';

const mia = aProfile('Mia');

async function storageWith(attempts) {
  const storage = new MemoryStorage();
  const store = createStore(storage);
  await store.addProfile(mia);
  for (const attempt of attempts) {
    await store.saveAttempt(attempt);
  }
  return storage;
}

const largestValue = storage =>
  Math.max(
    ...[...storage.values.values()].map(text => Buffer.byteLength(text)),
  );

describe('with 48,000 attempts of one child', () => {
  const attempts = Array.from({ length: 48_000 }, (_, index) => {
    const missed = index % 47 < index % topics.length;
    return anAttempt(mia.id, {
      topicId: topics[index % topics.length].id,
      firstTryCorrect: !missed,
      helpUsed: missed && index % 3 === 0,
      answeredAt: new Date(Date.UTC(2020, 0, 1, index)).toISOString(),
      mistake: missed
        ? { given: 'Fahrad', expected: 'Fahrrad', kind: 'joint' }
        : undefined,
    });
  });
  let storage;

  beforeAll(async () => {
    storage = await storageWith(attempts);
  }, 120_000);

  test('no stored value exceeds 256 kB', () => {
    expect(largestValue(storage)).toBeLessThanOrEqual(256_000);
    expect(
      JSON.parse(storage.values.get(`attempts:${mia.id}:95`)).rows,
    ).toHaveLength(500);
  });

  test('the evaluation matches an independent count', async () => {
    const stored = await createStore(storage).listAttempts(mia.id);
    expect(stored.map(row => row.id).join()).toBe(
      attempts.map(row => row.id).join(),
    );

    const evaluation = evaluate(stored, []);
    expect(evaluation.attempts).toBe(48_000);
    for (const { id } of topics) {
      const own = attempts.filter(row => row.topicId === id);
      const right = own.filter(row => row.firstTryCorrect).length;
      expect(evaluation.topics.find(row => row.topicId === id)).toMatchObject({
        attempts: 1920,
        firstTryCorrect: right,
        supportSuggested: right < 1152,
        helpUses: own.filter(row => row.helpUsed).length,
        lastPractisedAt: Date.parse(own.at(-1).answeredAt),
      });
    }
  }, 60_000);

  test('the start reads no attempts, and only the first save reads the newest page', async () => {
    const restarted = new MemoryStorage(storage.dump());
    const store = createStore(restarted);
    const pagesRead = () =>
      restarted.keysRead.filter(key => key.startsWith('attempts'));
    await Promise.all([
      store.listProfiles(),
      store.getSettings(),
      store.getProgress(mia.id),
    ]);
    expect(pagesRead()).toEqual([]);

    await store.saveAttempt(anAttempt(mia.id));
    expect(pagesRead().filter(key => storage.values.has(key))).toEqual([
      `attempts:${mia.id}`,
    ]);

    restarted.keysRead = [];
    await store.saveAttempt(anAttempt(mia.id));
    await store.saveSetResult(aPlay(mia.id));
    expect(pagesRead()).toEqual([]);
  });
});

test('a page of the longest mistakes is closed before it reaches 256 kB', async () => {
  const text = '→'.repeat(60);
  const mistake = { given: text, expected: text, kind: 'other' };
  const attempts = Array.from({ length: 600 }, () =>
    anAttempt(mia.id, { mistake }),
  );
  const storage = await storageWith(attempts);
  expect(largestValue(storage)).toBeLessThanOrEqual(256_000);
  expect(await createStore(storage).listAttempts(mia.id)).toEqual(attempts);
});
