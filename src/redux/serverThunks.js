import {discoverServer, fetchDiscovery, fetchLogo} from '../api/discoveryApi';
import {applyBiometricPolicy} from './biometricThunks';
import {
  languageSelected,
  profileRefreshed,
  selectProfile,
  serverTrusted,
} from './serverProfileSlice';

/** Resolves to the profile that the user is asked to confirm. It stores nothing. */
export const connectToServer = baseUrl => (dispatch, getState, services) =>
  discoverServer(services, baseUrl, services.getLanguage());

export const trustServer =
  profile =>
  async (dispatch, getState, {flushState}) => {
    dispatch(serverTrusted(profile));
    await flushState();
  };

/** Reads policy, modules and pins again through the pinned connection. It never rejects. */
export const refreshProfile = () => async (dispatch, getState, services) => {
  const profile = selectProfile(getState());
  if (!profile) {
    return;
  }
  const {baseUrl} = profile;
  // The last known profile stays in force when this fails.
  const discovery = await fetchDiscovery(services.apiClient, {
    isBackground: true,
  }).catch(() => null);
  if (!discovery || selectProfile(getState())?.baseUrl !== baseUrl) {
    return;
  }
  if (discovery.pinnedKeyHashes.join() !== profile.pinnedKeyHashes.join()) {
    services.apiClient.setServer({
      baseUrl,
      pinnedKeyHashes: discovery.pinnedKeyHashes,
    });
  }
  dispatch(profileRefreshed({...discovery, baseUrl}));
  await dispatch(applyBiometricPolicy());
  if (discovery.logoUrl !== profile.logoUrl) {
    dispatch(
      profileRefreshed({
        baseUrl,
        logoDataUri: await fetchLogo(services, {...discovery, baseUrl}),
      }),
    );
  }
};

/** The server localizes the organization's and the member's names, so both are read again. */
export const changeLanguage =
  languageSetting =>
  (dispatch, getState, {apiClient}) => {
    dispatch(languageSelected(languageSetting));
    dispatch(refreshProfile());
    // Offline, the names stay in the previous language until the next refresh.
    apiClient.refreshSession().catch(() => {});
  };
