const {randomInt, randomUUID} = require('node:crypto');
const {Router} = require('express');
const {
  createSession,
  refreshSession,
  revokeSession,
} = require('../domain/sessions');
const {HttpError} = require('../HttpError');
const {TEST_ACCOUNTS, TEST_PASSWORD} = require('../testAccounts');

const MAX_ATTEMPT_COUNT = 5;
const RESEND_COOLDOWN_MS = 60 * 1000;

const router = Router();

const sendCode = (request, challenge) => {
  challenge.code = String(randomInt(1000000)).padStart(6, '0');
  challenge.sentTime = Date.now();
  request.app.emit('twoFactorCode', challenge);
};

const findChallenge = ({organization, body}) => {
  const challenge = organization.challenges.get(body.challengeId);
  if (!challenge || challenge.remainingAttempts === 0) {
    throw new HttpError(410, 'challenge_expired');
  }
  return challenge;
};

const verifyCredentials = (
  {members, failedSignInCounts},
  {userId, password},
) => {
  const member = members.get(userId.toLowerCase());
  const isCorrect = Boolean(member) && password === TEST_PASSWORD;
  const failedCount =
    (failedSignInCounts.get(userId.toLowerCase()) ?? 0) + (isCorrect ? 0 : 1);
  failedSignInCounts.set(userId.toLowerCase(), failedCount);
  if (failedCount >= MAX_ATTEMPT_COUNT) {
    throw new HttpError(423, 'account_locked');
  }
  if (!isCorrect) {
    throw new HttpError(401, 'invalid_credentials', {
      remainingAttempts: MAX_ATTEMPT_COUNT - failedCount,
    });
  }
  if (
    TEST_ACCOUNTS.some(
      account => account.userId === member.id && account.isPasswordExpired,
    )
  ) {
    throw new HttpError(403, 'password_expired');
  }
  failedSignInCounts.delete(member.id);
  return member;
};

router.post('/auth/login', (request, response) => {
  const {organization} = request;
  const member = verifyCredentials(organization, request.body);
  if (!organization.settings.policy.require2fa) {
    response.reply(
      createSession(organization, {
        memberId: member.id,
        isTwoFactorDone: false,
      }),
    );
    return;
  }
  const challengeId = randomUUID();
  const challenge = {memberId: member.id, remainingAttempts: MAX_ATTEMPT_COUNT};
  organization.challenges.set(challengeId, challenge);
  sendCode(request, challenge);
  response.reply({
    twoFactorRequired: true,
    challengeId,
    method: member.phone ? 'sms' : 'authenticator',
    destination: member.phone?.replace(/-\d{4}-/, '-****-'),
  });
});

router.post('/auth/2fa', (request, response) => {
  const challenge = findChallenge(request);
  if (request.body.code !== challenge.code) {
    challenge.remainingAttempts -= 1;
    throw new HttpError(401, 'invalid_code', {
      remainingAttempts: challenge.remainingAttempts,
    });
  }
  request.organization.challenges.delete(request.body.challengeId);
  response.reply(
    createSession(request.organization, {
      memberId: challenge.memberId,
      isTwoFactorDone: true,
    }),
  );
});

router.post('/auth/2fa/resend', (request, response) => {
  const challenge = findChallenge(request);
  if (Date.now() - challenge.sentTime < RESEND_COOLDOWN_MS) {
    throw new HttpError(429, 'resend_too_soon');
  }
  sendCode(request, challenge);
  response.reply();
});

router.post('/auth/refresh', (request, response) =>
  response.reply(
    refreshSession(request.organization, request.body.refreshToken),
  ),
);

router.post('/auth/logout', (request, response) => {
  revokeSession(request.organization, request.body.refreshToken);
  response.reply();
});

module.exports = router;
