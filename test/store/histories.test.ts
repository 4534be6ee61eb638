import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { encode } from '../../src/store/format';
import { createStore } from '../../src/store/createStore';
import { MemoryStorage } from '../standIns/MemoryStorage';
import {
  anAttempt,
  aPlay,
  aProfile,
  aView,
  playsOf,
  someAttempts,
} from '../standIns/records';
import { apply, observe, ownerOf } from './model';

const HISTORIES = 1000;
const SEED = 20260302;

const child = fc.nat(2);
const topicId = fc.constantFrom('deriveA', 'deriveAu');
const action = (kind, weight, fields = {}) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), child, ...fields }),
});
const step = fc.record({
  action: fc.oneof(
    action('attempt', 8),
    action('play', 6, {
      topicId,
      setNo: fc.integer({ min: 1, max: 2 }),
      stars: fc.nat(3),
    }),
    action('view', 2, { topicId }),
    action('retry', 5, { back: fc.nat(5) }),
    action('add', 2),
    action('rename', 1),
    action('reset', 1),
    action('delete', 1),
    action('settings', 1, { soundOn: fc.boolean() }),
  ),
  // The storage call of this step that fails. A dead process makes no more.
  fault: fc.option(
    fc.record({
      atCall: fc.oneof(fc.constant(0), fc.nat(6)),
      mishap: fc.constantFrom('before', 'halfway', 'after'),
      dies: fc.boolean(),
    }),
    { freq: 2 },
  ),
});

/** Two children who are one play short of two trophies. */
async function startingPoint(attemptCount) {
  const storage = new MemoryStorage();
  const store = createStore(storage);
  const profiles = [aProfile('Mia'), aProfile('Ben')];
  for (const profile of profiles) {
    await store.addProfile(profile);
    await Promise.all(
      playsOf(profile.id, 'derive', 2).slice(1).map(store.saveSetResult),
    );
  }
  const { id } = profiles[0];
  storage.values.set(
    `attempts:${id}`,
    encode(someAttempts(id, 'kings', 1, attemptCount)).text,
  );
  return { values: storage.dump(), state: await observe(createStore(storage)) };
}

function writeFor(
  { kind, child: place, ...fields },
  state,
  earlier,
  restartedAt,
) {
  const ids = Object.keys(state.children);
  const id = ids[place % ids.length] ?? 'nobody';
  const name = `Kind ${earlier.length}`;
  const time = new Date(earlier.length).toISOString();
  // A retry is offered by a screen, so none outlives the process.
  const retriable = earlier
    .slice(restartedAt)
    .filter(([method]) => /^(save|mark)/.test(method));
  const attempt = ['saveAttempt', anAttempt(id)];
  return {
    attempt,
    play: ['saveSetResult', aPlay(id, fields)],
    view: ['markVideoWatched', aView(id, fields.topicId, time)],
    retry: retriable.at(-1 - fields.back) ?? attempt,
    add: ['addProfile', aProfile(name)],
    rename: ['updateProfile', { id, name, avatarId: 2 }],
    reset: ['resetProgress', id],
    delete: ['deleteProfile', id],
    settings: ['setSettings', fields],
  }[kind];
}

async function live(history, start, seen) {
  const storage = new MemoryStorage(start.values);
  let store = createStore(storage);
  let model = { state: start.state, playIds: [] };
  const writes = [];
  const outdated = new Set();
  let restartedAt = 0;

  for (const { action: chosen, fault } of history) {
    const write = writeFor(chosen, model.state, writes, restartedAt);
    const [method, argument] = write;
    if (chosen.kind === 'reset' || chosen.kind === 'delete') {
      writes
        .filter(old => ownerOf(old) === argument)
        .forEach(old => outdated.add(old));
    }
    writes.push(write);
    const applied = outdated.has(write) ? model : apply(model, write);

    let calls = 0;
    storage.mishap = () => {
      const call = calls++;
      if (fault?.dies && call > fault.atCall) {
        return 'before';
      }
      return call === fault?.atCall ? fault.mishap : undefined;
    };
    const [{ status }] = await Promise.allSettled([store[method](argument)]);
    storage.mishap = () => undefined;

    if (status === 'fulfilled') {
      model = applied;
      continue;
    }
    if (fault?.dies) {
      store = createStore(storage);
      restartedAt = writes.length;
    }
    // A restart on a copy, so that looking mends nothing for the running store.
    const found = await observe(createStore(new MemoryStorage(storage.dump())));
    const landed = !isDeepStrictEqual(found, model.state);
    if (landed) {
      expect(found).toEqual(applied.state);
      model = applied;
    }
    seen.add(`${method} ${landed ? 'landed' : 'lost'}`);
  }

  expect(await observe(store)).toEqual(model.state);
  expect(await observe(createStore(storage))).toEqual(model.state);
  const stored = [...storage.values].flat();
  const gone = writes
    .map(ownerOf)
    .filter(id => id && !model.state.children[id]);
  expect(gone.filter(id => stored.some(text => text.includes(id)))).toEqual([]);
}

test('whatever call fails or dies, an acknowledged write is kept once, and any other wholly or not at all', async () => {
  const fresh = await startingPoint(1);
  const pageNearlyFull = await startingPoint(499);
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 8, maxLength: 24 }),
      fc.nat(6),
      (history, lot) => live(history, lot === 0 ? pageNearlyFull : fresh, seen),
    ),
    { numRuns: HISTORIES, seed: SEED },
  );
  // Each of the eight kinds of write has failed both before and after landing.
  expect(seen.size).toBe(16);
}, 180_000);
