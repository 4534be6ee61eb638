import { useCallback, useState } from 'react';
import type { Attempt } from '../../rules/records';
import { useSaveAttemptMutation } from '../../store';

const IGNORE_RESULT = { selectFromResult: () => ({}) };

/** Keeps each attempt until its write has succeeded. */
export default function useAttemptSaver(carried: Attempt[] = []) {
  const [saveAttempt] = useSaveAttemptMutation(IGNORE_RESULT);
  const [unsaved] = useState(() => new Set(carried));
  const [failed, setFailed] = useState(false);

  /** Writes all that is unsaved, and resolves whether it could. */
  const save = useCallback(
    async (added?: Attempt) => {
      if (added) {
        unsaved.add(added);
      }
      for (const attempt of [...unsaved]) {
        if ((await saveAttempt(attempt)).error) {
          setFailed(true);
          return false;
        }
        unsaved.delete(attempt);
      }
      setFailed(false);
      return true;
    },
    [saveAttempt, unsaved],
  );

  return { save, unsaved, failed };
}
