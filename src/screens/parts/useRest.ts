import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 500;

/** True for a moment whenever `moment` changes, so that a double tap counts once. */
export default function useRest(moment: string): boolean {
  const [rested, setRested] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setRested(moment), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [moment]);
  return rested !== moment;
}
