import { useLayoutEffect, useRef } from 'react';

export const DOUBLE_TAP_MS = 500;

/**
 * Returns a function that is true for `DOUBLE_TAP_MS` after `stepKey` changes:
 * a press in that time is the second half of the tap that caused the change.
 */
export default function useDoubleTapGuard(stepKey: string) {
  const changeTime = useRef(0);
  useLayoutEffect(() => {
    changeTime.current = performance.now();
  }, [stepKey]);
  return () => performance.now() - changeTime.current < DOUBLE_TAP_MS;
}
