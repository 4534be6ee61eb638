import { createSlice } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

/** Kept in memory only, so that every start is locked. */
export const adultAccess = createSlice({
  name: 'adultAccess',
  initialState: { unlocked: false },
  reducers: {
    unlock: () => ({ unlocked: true }),
    lock: () => ({ unlocked: false }),
  },
  selectors: { isUnlocked: state => state.unlocked },
});

export function useAdultUnlocked(): boolean {
  return useSelector(adultAccess.selectors.isUnlocked);
}

export function useAdultLock(): { lock(): void; unlock(): void } {
  const dispatch = useDispatch();
  return useMemo(
    () => ({
      unlock: () => dispatch(adultAccess.actions.unlock()),
      lock: () => dispatch(adultAccess.actions.lock()),
    }),
    [dispatch],
  );
}
