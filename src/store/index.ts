export { useAdultLock, useAdultUnlocked } from './adultAccess';
export * from './api';
export { createReduxStore } from './createReduxStore';
export type { Store } from './Store';
