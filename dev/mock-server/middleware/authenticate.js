const {HttpError} = require('../HttpError');

const PUBLIC_PATHS = [
  '/discovery',
  '/logo.png',
  '/auth/login',
  '/auth/2fa',
  '/auth/2fa/resend',
  '/auth/refresh',
];

/** Sets `request.memberId` from the bearer token. */
const authenticate = (request, response, next) => {
  if (!PUBLIC_PATHS.includes(request.path)) {
    const accessToken = request.get('Authorization')?.replace(/^Bearer /, '');
    const grant = request.organization.accessTokens.get(accessToken);
    if (!grant || grant.expiryTime < Date.now()) {
      throw new HttpError(401, 'unauthorized');
    }
    request.memberId = grant.memberId;
  }
  next();
};

module.exports = {authenticate};
