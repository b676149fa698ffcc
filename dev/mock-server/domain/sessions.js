const {randomUUID} = require('node:crypto');
const {HttpError} = require('../HttpError');

const ACCESS_TOKEN_LIFETIME_MS = 30 * 60 * 1000;

/** `grant` is `{memberId, isTwoFactorDone, previousToken?}` and is kept with the refresh token. */
const createSession = (organization, grant) => {
  const accessToken = `access-${randomUUID()}`;
  const refreshToken = `refresh-${randomUUID()}`;
  const expiryTime = Date.now() + ACCESS_TOKEN_LIFETIME_MS;
  organization.accessTokens.set(accessToken, {
    memberId: grant.memberId,
    expiryTime,
  });
  organization.refreshTokens.set(refreshToken, grant);
  return {
    accessToken,
    refreshToken,
    expiresAt: new Date(expiryTime).toISOString(),
    member: organization.members.get(grant.memberId),
    links: organization.settings.links,
  };
};

const refreshSession = (organization, refreshToken) => {
  const grant = organization.refreshTokens.get(refreshToken);
  if (
    !grant ||
    (organization.settings.policy.require2fa && !grant.isTwoFactorDone)
  ) {
    throw new HttpError(401, 'invalid_refresh_token');
  }
  // A rotated token stays valid until its successor is used.
  organization.refreshTokens.delete(grant.previousToken);
  return createSession(organization, {...grant, previousToken: refreshToken});
};

const revokeSession = (organization, refreshToken) => {
  organization.refreshTokens.delete(
    organization.refreshTokens.get(refreshToken)?.previousToken,
  );
  organization.refreshTokens.delete(refreshToken);
};

module.exports = {createSession, refreshSession, revokeSession};
