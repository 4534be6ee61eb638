import { belongsTo, collections } from './collections';
import { replacing, type Change, type Database } from './database';
import { withoutRowsNaming } from './format';

const { erasing, profiles } = collections;

/**
 * Storage cannot write and remove in one batch, so an erasure is noted first
 * and struck out when its last key is gone.
 */
export function createEraser(database: Database) {
  async function finishPending() {
    const profileIds = await database.rows(erasing);
    if (profileIds.length === 0) {
      return;
    }
    for (const id of profileIds) {
      await database.removeWhere(key => belongsTo(key, id));
      await database.editDamagedCopies(profiles, text =>
        withoutRowsNaming(text, id),
      );
    }
    await database.write(replacing(erasing, []));
  }

  /** Erases a child's records; `changes` hold from the same moment. */
  async function erase(profileId: string, ...changes: Change[]) {
    await database.write(replacing(erasing, [profileId]), ...changes);
    await finishPending();
  }

  return { erase, finishPending };
}
