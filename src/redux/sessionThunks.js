import {ApiError} from '../api/ApiError';
import {
  postCredentials,
  postTwoFactorCode,
  revokeSession,
} from '../api/authApi';
import {baseApi} from '../api/baseApi';
import {loadBiometricStatus} from './biometricThunks';
import {selectProfile, serverRemoved} from './serverProfileSlice';
import {refreshProfile} from './serverThunks';
import {
  selectSessionStatus,
  sessionEnded,
  sessionEnding,
  sessionRestored,
  sessionStarted,
  signedOut,
} from './sessionSlice';

const EXPIRY_MARGIN_MS = 60 * 1000;

const startSession =
  session =>
  async (dispatch, getState, {tokenStore, wipeSession}) => {
    // Removes whatever an interrupted wipe left of the previous member.
    await wipeSession();
    try {
      await tokenStore.set({
        ...session,
        baseUrl: selectProfile(getState()).baseUrl,
      });
    } catch {
      await wipeSession();
      throw new ApiError('storage_failed');
    }
    await dispatch(loadBiometricStatus());
    dispatch(sessionStarted({member: session.member, links: session.links}));
    dispatch(refreshProfile());
  };

/** Resolves to the two-factor challenge, or to null once the session has started. */
export const signIn =
  credentials =>
  async (dispatch, getState, {apiClient}) => {
    const result = await postCredentials(apiClient, credentials);
    if (result.twoFactorRequired) {
      return result;
    }
    await dispatch(startSession(result));
    return null;
  };

export const verifyTwoFactorCode =
  (challengeId, code) =>
  async (dispatch, getState, {apiClient}) =>
    dispatch(
      startSession(await postTwoFactorCode(apiClient, {challengeId, code})),
    );

/** Wipes the session, runs `runAdditionalWipe`, and only then lets Sign-in show. */
const closeSession =
  (reason, runAdditionalWipe) =>
  async (dispatch, getState, {apiClient, tokenStore, wipeSession}) => {
    if (selectSessionStatus(getState()) === 'ending') {
      return;
    }
    const session = tokenStore.get();
    apiClient.cancelAll();
    dispatch(sessionEnding());
    if (session && session.baseUrl === selectProfile(getState())?.baseUrl) {
      // The route is optional, and the wipe does not wait for the network.
      revokeSession(apiClient, session).catch(() => {});
    }
    await wipeSession();
    await runAdditionalWipe?.();
    dispatch(baseApi.util.resetApiState());
    dispatch(sessionEnded(reason));
  };

/** Keeps the server profile and the local drafts. `reason` is a key of `auth.endReasons`. */
export const endSession = reason => closeSession(reason);

export const changeServer =
  () =>
  (dispatch, getState, {flushState}) =>
    dispatch(
      closeSession(null, () => {
        dispatch(serverRemoved());
        return flushState();
      }),
    );

export const signOut =
  () =>
  (dispatch, getState, {flushState, wipeProfileAndDrafts}) =>
    dispatch(
      closeSession(null, async () => {
        dispatch(signedOut());
        await flushState();
        await wipeProfileAndDrafts();
      }),
    );

/** Renews the token before a request has to fail for it, while the lock screen is still up. */
export const refreshExpiredToken =
  () =>
  (dispatch, getState, {apiClient, tokenStore, platform}) => {
    const session = tokenStore.get();
    if (
      session &&
      Date.parse(session.expiresAt) - EXPIRY_MARGIN_MS < platform.clock.now()
    ) {
      // The client reports a rejected session or a lost connection itself.
      apiClient.refreshSession().catch(() => {});
    }
  };

/** Continues the stored session behind the lock, or ends one that cannot be locked. */
export const restoreSession =
  () =>
  async (dispatch, getState, {apiClient, tokenStore, pinLock}) => {
    const profile = selectProfile(getState());
    const session = tokenStore.get();
    if (profile) {
      apiClient.setServer(profile);
    }
    if (session) {
      if (session.baseUrl !== profile?.baseUrl || !pinLock.hasPin()) {
        await dispatch(endSession('lockSetup'));
      } else if (pinLock.getFailedAttempts() >= profile.policy.maxPinAttempts) {
        await dispatch(endSession('pinAttempts'));
      } else {
        await dispatch(loadBiometricStatus());
        dispatch(
          sessionRestored({member: session.member, links: session.links}),
        );
        dispatch(refreshExpiredToken());
      }
    }
    dispatch(refreshProfile());
  };
