import * as v from 'valibot';
import {createAuthorizationHeader} from './authenticatedSender';
import {optionalText, sessionSchema} from './schemas';

// These are plain functions, because RTK Query would keep passwords and tokens in the store.

const challengeSchema = v.object({
  twoFactorRequired: v.literal(true),
  challengeId: v.string(),
  method: v.string(),
  destination: optionalText,
});

const postPublic = (apiClient, path, options) =>
  apiClient.request({method: 'post', path, isPublic: true, ...options});

export const postCredentials = (apiClient, data) =>
  postPublic(apiClient, '/auth/login', {
    data,
    schema: v.union([challengeSchema, sessionSchema]),
  });

export const postTwoFactorCode = (apiClient, data) =>
  postPublic(apiClient, '/auth/2fa', {data, schema: sessionSchema});

export const requestNewCode = (apiClient, challengeId) =>
  postPublic(apiClient, '/auth/2fa/resend', {data: {challengeId}});

export const revokeSession = (apiClient, {accessToken, refreshToken}) =>
  postPublic(apiClient, '/auth/logout', {
    data: {refreshToken},
    headers: createAuthorizationHeader(accessToken),
    isBackground: true,
  });
