import type { Store } from './Store';

/**
 * Drops the retry of a write that was first tried before its child was reset
 * or deleted. Retries end with the process, so memory is enough; comparing
 * times would drop real work whenever the clock has been wrong.
 */
export function guardRetries(store: Store): Store {
  const erasures = new Map<string, number>();
  const erasuresAtFirstTry = new Map<string, number>();
  const erasuresOf = (profileId: string) => erasures.get(profileId) ?? 0;

  const counting = (erase: Store['resetProgress']) => (profileId: string) => {
    erasures.set(profileId, erasuresOf(profileId) + 1);
    return erase(profileId);
  };

  async function unlessErased<Result>(
    profileId: string,
    writeId: string,
    write: () => Promise<Result>,
  ) {
    const key = `${profileId}:${writeId}`;
    const atFirstTry = erasuresAtFirstTry.get(key) ?? erasuresOf(profileId);
    erasuresAtFirstTry.set(key, atFirstTry);
    return atFirstTry === erasuresOf(profileId) ? write() : undefined;
  }

  return {
    ...store,
    deleteProfile: counting(store.deleteProfile),
    resetProgress: counting(store.resetProgress),
    addProfile: profile =>
      unlessErased(profile.id, 'profile', () => store.addProfile(profile)),
    saveAttempt: attempt =>
      unlessErased(attempt.profileId, attempt.id, () =>
        store.saveAttempt(attempt),
      ),
    saveSetResult: async play =>
      (await unlessErased(play.profileId, play.playId, () =>
        store.saveSetResult(play),
      )) ?? { newTrophyIds: [] },
    markVideoWatched: view =>
      unlessErased(view.profileId, `${view.topicId}@${view.watchedAt}`, () =>
        store.markVideoWatched(view),
      ),
  };
}
