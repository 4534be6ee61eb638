/**
 * Tells a retry from before a reset from a new write. Retries end with the
 * process, so memory is enough; comparing times would drop real work whenever
 * the clock has been wrong.
 */
export function createRetryGuard() {
  const resets = new Map<string, number>();
  const resetsAtFirstTry = new Map<string, number>();
  const resetsOf = (profileId: string) => resets.get(profileId) ?? 0;

  return {
    noteReset(profileId: string) {
      resets.set(profileId, resetsOf(profileId) + 1);
    },

    /** Notes the try, and says whether no reset has come since the first. */
    admits(profileId: string, writeId: string): boolean {
      const key = `${profileId}:${writeId}`;
      if (!resetsAtFirstTry.has(key)) {
        resetsAtFirstTry.set(key, resetsOf(profileId));
      }
      return resetsAtFirstTry.get(key) === resetsOf(profileId);
    },
  };
}
