import {sessionRefreshed, sessionRejected} from './apiActions';
import {ApiError, parseResponse} from './ApiError';
import {sessionSchema} from './schemas';

export const createAuthorizationHeader = accessToken => ({
  Authorization: `Bearer ${accessToken}`,
});

/** Adds the access token to requests, and renews it once for all of them after a 401. */
export const createAuthenticatedSender = ({
  transport,
  tokenStore,
  dispatch,
}) => {
  let activeRefresh = null;

  const getSession = () => {
    if (!tokenStore.get()) {
      throw new ApiError('cancelled');
    }
    return tokenStore.get();
  };

  const endSessionOn401 = error => {
    if (error.status === 401) {
      dispatch(sessionRejected());
      throw new ApiError('cancelled');
    }
    throw error;
  };

  const renewTokens = async () => {
    const data = await transport
      .send({
        method: 'post',
        path: '/auth/refresh',
        data: {refreshToken: getSession().refreshToken},
      })
      .catch(endSessionOn401);
    const session = {...getSession(), ...parseResponse(sessionSchema, data)};
    dispatch(sessionRefreshed({member: session.member, links: session.links}));
    // After a failed write the tokens are still in memory, and the next refresh writes again.
    await tokenStore.set(session).catch(() => {});
  };

  const refreshSession = () => {
    activeRefresh ??= renewTokens().finally(() => {
      activeRefresh = null;
    });
    return activeRefresh;
  };

  const sendWithToken = (options, accessToken) =>
    transport.send({
      ...options,
      headers: {...options.headers, ...createAuthorizationHeader(accessToken)},
    });

  const send = async options => {
    await activeRefresh;
    const {accessToken} = getSession();
    try {
      return await sendWithToken(options, accessToken);
    } catch (error) {
      if (error.status !== 401) {
        throw error;
      }
      // A late 401 for a token that was already replaced needs no second refresh.
      if (getSession().accessToken === accessToken) {
        await refreshSession();
      }
      return sendWithToken(options, getSession().accessToken).catch(
        endSessionOn401,
      );
    }
  };

  return {send, refreshSession};
};
