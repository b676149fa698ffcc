import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
} from '@reduxjs/toolkit';
import {persistReducer} from 'redux-persist';
import {sessionRejected} from '../api/apiActions';
import {baseApi} from '../api/baseApi';
import {PERSIST_KEYS} from '../services/deviceStorage';
import {createDraftFiles} from '../services/draftFiles';
import {createReportingStorage} from '../services/reportingStorage';
import {createTransferQueue} from '../utils/createTransferQueue';
import connectionSlice from './connectionSlice';
import draftActivitySlice, {draftWriteFinished} from './draftActivitySlice';
import {createDraftsTransform} from './draftsTransform';
import {startCacheListeners} from './listeners/cacheListeners';
import {startConnectionListeners} from './listeners/connectionListeners';
import localDraftsSlice from './localDraftsSlice';
import lockSlice from './lockSlice';
import notificationSlice from './notificationSlice';
import serverProfileSlice from './serverProfileSlice';
import sessionSlice from './sessionSlice';
import {endSession} from './sessionThunks';

// With a timeout, redux-persist would treat a slow read as empty state.
const PERSIST_OPTIONS = {version: 1, keyPrefix: '', timeout: 0};

/** Thunks, endpoints and listeners get `services`, `draftFiles` and `uploadQueue` as their extra argument. */
export const createAppStore = (services, {profileStorage, draftStorage}) => {
  const extraArgument = {
    ...services,
    draftFiles: createDraftFiles(services.platform),
    uploadQueue: createTransferQueue(),
  };
  const draftsTransform = createDraftsTransform();
  const reportDraftWrite = hasFailed =>
    store.dispatch(
      draftWriteFinished({
        hasFailed,
        oversizedIds: draftsTransform.getOversizedIds(),
      }),
    );
  const listeners = createListenerMiddleware({extra: extraArgument});
  const store = configureStore({
    reducer: combineReducers({
      [baseApi.reducerPath]: baseApi.reducer,
      connection: connectionSlice.reducer,
      draftActivity: draftActivitySlice.reducer,
      lock: lockSlice.reducer,
      notification: notificationSlice.reducer,
      session: sessionSlice.reducer,
      serverProfile: persistReducer(
        {
          ...PERSIST_OPTIONS,
          key: PERSIST_KEYS.profile,
          storage: profileStorage,
        },
        serverProfileSlice.reducer,
      ),
      localDrafts: persistReducer(
        {
          ...PERSIST_OPTIONS,
          key: PERSIST_KEYS.drafts,
          storage: createReportingStorage(draftStorage, reportDraftWrite),
          transforms: [draftsTransform.transform],
        },
        localDraftsSlice.reducer,
      ),
    }),
    // The two checks walk the whole state on every action, which stalls a debug build with long lists.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument},
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
    devTools: false,
  });

  listeners.startListening({
    actionCreator: sessionRejected,
    effect: () => store.dispatch(endSession('expired')),
  });
  startConnectionListeners(listeners.startListening, store.dispatch);
  startCacheListeners(listeners.startListening);

  return {store, stopListeners: listeners.clearListeners};
};
