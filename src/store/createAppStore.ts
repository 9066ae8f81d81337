import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '../services/Services';
import { AppStorage } from '../storage/AppStorage';
import { jobListSlice } from './jobListSlice';
import { loadedJobsSlice } from './loadedJobsSlice';
import { lockSlice } from './lockSlice';
import { sessionSlice } from './sessionSlice';

const rootReducer = combineSlices(sessionSlice, lockSlice, jobListSlice, loadedJobsSlice);

interface ThunkExtra {
  services: Services;
  storage: AppStorage;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
  const extraArgument: ThunkExtra = { services, storage: new AppStorage(services) };
  return configureStore({
    reducer: rootReducer,
    // Both development checks walk every job summary on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
