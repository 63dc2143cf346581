import {
  combineReducers,
  configureStore,
  type Reducer,
} from '@reduxjs/toolkit';
import { PERSIST, persistReducer, persistStore } from 'redux-persist';
import type { KeyValueStore } from '../platform/storage';
import type { AuthService } from '../services/auth/auth-service';
import { STORAGE_FORMAT_VERSION } from '../services/storage/storage-format';
import { serverQueries } from './server-queries';
import { accountSlice } from './slices/account-slice';
import { activeSessionSlice } from './slices/active-session-slice';
import { dashboardSlice } from './slices/dashboard-slice';
import { noticesSlice } from './slices/notices-slice';
import { settingsSlice } from './slices/settings-slice';
import { syncSlice } from './slices/sync-slice';

/** The default of 32 ms gives false warnings on a slow debug build. */
const DEV_CHECK_WARNING_MS = 500;

/** Stores the slice under its own key, so that a change rewrites no other slice. */
function persistSlice<State>(
  slice: { name: string; reducer: Reducer<State> },
  stateStore: KeyValueStore,
) {
  const storage = {
    getItem: async (key: string) => stateStore.getString(key),
    setItem: async (key: string, value: string) =>
      stateStore.setString(key, value),
    removeItem: async (key: string) => stateStore.removeKey(key),
  };
  return persistReducer(
    { key: slice.name, version: STORAGE_FORMAT_VERSION, storage, timeout: 0 },
    slice.reducer,
  );
}

/** Resolves once the persisted slices are restored from stateStore. */
export async function createStore(
  stateStore: KeyValueStore,
  authService: AuthService,
) {
  const reducer = combineReducers({
    account: persistSlice(accountSlice, stateStore),
    activeSession: persistSlice(activeSessionSlice, stateStore),
    dashboard: persistSlice(dashboardSlice, stateStore),
    settings: persistSlice(settingsSlice, stateStore),
    sync: persistSlice(syncSlice, stateStore),
    notices: noticesSlice.reducer,
    serverQueries: serverQueries.reducer,
  });
  const store = configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: authService },
        immutableCheck: { warnAfter: DEV_CHECK_WARNING_MS },
        serializableCheck: {
          ignoredActions: [PERSIST],
          warnAfter: DEV_CHECK_WARNING_MS,
        },
      }).concat(serverQueries.middleware),
    devTools: __DEV__,
  });
  await new Promise<void>(resolve => persistStore(store, null, resolve));
  return store;
}

export type AppStore = Awaited<ReturnType<typeof createStore>>;
export type AppState = ReturnType<AppStore['getState']>;
