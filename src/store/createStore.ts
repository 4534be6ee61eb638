import { clearGate } from '../rules/gate';
import { profileRefusal } from '../rules/profiles';
import { withPlay, withView } from '../rules/progress';
import { defaultSettings, type Profile, type Progress } from '../rules/records';
import { trophyIdsOfPlay } from '../rules/trophies';
import { appendAttempt, readAttempts } from './attemptPages';
import { collections, collectionsOf } from './collections';
import { createDatabase, replacing, type KeyValueStorage } from './database';
import { createEraser } from './eraser';
import { ReadFailed, StoreError, WriteFailed } from './errors';
import { guardRetries } from './guardRetries';
import {
  attemptSchema,
  gateSchema,
  playSchema,
  profileSchema,
  settingsSchema,
  viewSchema,
} from './schemas';
import type { Store } from './Store';

/** How many plays back a retry is still recognised. */
const REMEMBERED_PLAYS = 20;

export function createStore(storage: KeyValueStorage): Store {
  const database = createDatabase(storage);
  const eraser = createEraser(database);
  let queue: Promise<unknown> = Promise.resolve();

  function queued(Failure: typeof ReadFailed | typeof WriteFailed) {
    return <Args extends unknown[], Result>(
        operation: (...args: Args) => Promise<Result>,
      ) =>
      (...args: Args): Promise<Result> => {
        const result = queue
          .then(eraser.finishPending)
          .then(() => operation(...args))
          .catch(error => {
            throw error instanceof StoreError ? error : new Failure(error);
          });
        queue = result.catch(() => {});
        return result;
      };
  }
  const reading = queued(ReadFailed);
  const writing = queued(WriteFailed);

  const listProfiles = () => database.rows(collections.profiles);

  async function findProfile(profileId: string) {
    return (await listProfiles()).find(({ id }) => id === profileId);
  }

  async function putProfile(draft: Profile) {
    const profiles = await listProfiles();
    const refusal = profileRefusal(draft, profiles);
    if (refusal) {
      throw new StoreError(refusal);
    }
    const byId = new Map(profiles.map(profile => [profile.id, profile]));
    byId.set(draft.id, profileSchema.parse(draft));
    await database.write(replacing(collections.profiles, [...byId.values()]));
  }

  async function getProgress(profileId: string): Promise<Progress> {
    const own = collectionsOf(profileId);
    return {
      results: await database.rows(own.results),
      views: await database.rows(own.views),
      awards: await database.rows(own.awards),
    };
  }

  async function getSettings() {
    return (await database.rows(collections.settings))[0] ?? defaultSettings;
  }

  return guardRetries({
    listProfiles: reading(listProfiles),
    getProgress: reading(getProgress),
    listAttempts: reading(profileId => readAttempts(database, profileId)),
    getSettings: reading(getSettings),
    getGate: reading(
      async () => (await database.rows(collections.gate))[0] ?? clearGate,
    ),

    addProfile: writing(putProfile),

    updateProfile: writing(async change => {
      const profile = await findProfile(change.id);
      if (profile) {
        await putProfile({ ...profile, ...change });
      }
    }),

    deleteProfile: writing(async profileId => {
      const rest = (await listProfiles()).filter(({ id }) => id !== profileId);
      await eraser.erase(profileId, replacing(collections.profiles, rest));
    }),

    resetProgress: writing(profileId => eraser.erase(profileId)),

    saveAttempt: writing(async attempt => {
      if (await findProfile(attempt.profileId)) {
        await appendAttempt(database, attemptSchema.parse(attempt));
      }
    }),

    saveSetResult: writing(async play => {
      const { playId, profileId } = playSchema.parse(play);
      if (!(await findProfile(profileId))) {
        return { newTrophyIds: [] };
      }
      const own = collectionsOf(profileId);
      const counted = await database.rows(own.plays);
      let progress = await getProgress(profileId);
      if (!counted.includes(playId)) {
        progress = withPlay(progress, play);
        await database.write(
          replacing(own.results, progress.results),
          replacing(own.awards, progress.awards),
          replacing(own.plays, [...counted, playId].slice(-REMEMBERED_PLAYS)),
        );
      }
      return { newTrophyIds: trophyIdsOfPlay(progress, playId) };
    }),

    markVideoWatched: writing(async view => {
      const { profileId } = view;
      if (await findProfile(profileId)) {
        const own = collectionsOf(profileId);
        const before = await getProgress(profileId);
        const { views, awards } = withView(before, viewSchema.parse(view));
        await database.write(
          replacing(own.views, views),
          replacing(own.awards, awards),
        );
      }
    }),

    setSettings: writing(async change => {
      const all = settingsSchema.parse({ ...(await getSettings()), ...change });
      await database.write(replacing(collections.settings, [all]));
    }),

    setGate: writing(gate =>
      database.write(replacing(collections.gate, [gateSchema.parse(gate)])),
    ),
  });
}
