import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { adultAccess } from './adultAccess';
import { api } from './api';
import type { Store } from './Store';

export function createReduxStore(store: Store) {
  return configureStore({
    reducer: combineSlices(api, adultAccess),
    middleware: defaults =>
      defaults({ thunk: { extraArgument: store } }).concat(api.middleware),
    // By default a query's answer would wait for the next frame.
    enhancers: defaults => defaults({ autoBatch: { type: 'tick' } }),
  });
}
