import {persistStore} from 'redux-persist';
import {createApiClient} from '../api/apiClient';
import {baseApi} from '../api/baseApi';
import {resolveLanguage} from '../i18n/languages';
import {createDeviceStorage} from '../services/deviceStorage';
import {createGuardedStorage} from '../services/guardedStorage';
import {parseDocumentLink} from '../utils/links';
import {connectionLost, selectIsOnline} from './connectionSlice';
import {createAppStore} from './createAppStore';
import {handleAppState} from './lockThunks';
import {openRequested} from './notificationSlice';
import {selectLanguageSetting} from './serverProfileSlice';
import {refreshProfile} from './serverThunks';
import {restoreSession} from './sessionThunks';

/** Turns the device's events into actions, and returns the functions that unsubscribe. */
const subscribeToDevice = (
  {appState, networkStatus, linking},
  {dispatch, getState},
) => {
  const handleUrl = url => {
    const id = parseDocumentLink(url);
    if (id) {
      dispatch(openRequested({type: 'approval', id}));
    }
  };
  const handleConnectivity = isConnected => {
    if (!isConnected) {
      dispatch(connectionLost());
    } else if (!selectIsOnline(getState())) {
      dispatch(refreshProfile());
    }
  };
  linking.getInitialUrl().then(handleUrl, () => {});
  dispatch(handleAppState(appState.getState()));
  return [
    appState.subscribe(state => dispatch(handleAppState(state))),
    networkStatus.subscribe(handleConnectivity),
    linking.subscribe(handleUrl),
  ];
};

/**
 * Opens the device's storage and builds the store and the services around it.
 * It rejects, with nothing overwritten, when a store cannot be read.
 */
export const startRuntime = async platform => {
  const deviceStorage = createDeviceStorage(platform);
  await deviceStorage.openStorage();

  const getLanguage = () =>
    resolveLanguage(
      selectLanguageSetting(store.getState()),
      platform.locale.getLanguageTag(),
    );
  const services = {
    ...deviceStorage,
    platform,
    getLanguage,
    flushState: () => persistor.flush(),
    apiClient: createApiClient({
      platform,
      tokenStore: deviceStorage.tokenStore,
      dispatch: action => store.dispatch(action),
      getLanguage,
    }),
  };
  const profileStorage = createGuardedStorage(platform.keyValueStore);
  const draftStorage = createGuardedStorage(deviceStorage.draftStorage);
  const {store, stopListeners} = createAppStore(services, {
    profileStorage,
    draftStorage,
  });

  let persistor;
  await new Promise(resolve => {
    persistor = persistStore(store, null, resolve);
  });
  const readError =
    profileStorage.getReadError() ?? draftStorage.getReadError();
  if (readError) {
    persistor.pause();
    throw readError;
  }

  await store.dispatch(restoreSession());
  const unsubscribers = subscribeToDevice(platform, store);

  const stop = () => {
    unsubscribers.forEach(unsubscribe => unsubscribe());
    stopListeners();
    persistor.pause();
    services.apiClient.cancelAll();
    store.dispatch(baseApi.util.resetApiState());
  };
  return {store, services, stop};
};
