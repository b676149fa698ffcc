const {randomUUID} = require('node:crypto');
const {assertEqual, Violation} = require('../Violation');

const createWrongCode = code => `${(Number(code[0]) + 1) % 10}${code.slice(1)}`;

/** Sends one wrong code, and then the code that the user typed. */
const completeChallenge = async (
  {api, report, promptForCode},
  account,
  response,
) => {
  const {challengeId} = response.body;
  const input = await promptForCode(account);
  const code = input.normalize('NFKC').replace(/[\s-]/g, '');
  if (!/^\d{6}$/.test(code)) {
    throw new Violation({
      request: response.request,
      expected: `a 6-digit code for ${account.userId} on standard input`,
      actual: `${code.length} characters that are not one`,
    });
  }
  report.addSecret(code);
  await report.checkRule('two-factor', () =>
    api.callOperation('verifyCode', {
      body: {challengeId, code: createWrongCode(code)},
      statuses: [401],
    }),
  );
  return api.callOperation('verifyCode', {body: {challengeId, code}});
};

/** Resolves to the session with the account's `role`, or to undefined. */
const checkSignIn = (context, account) => {
  const {api, report, discovery} = context;
  const {role, userId, password} = account;
  return report.checkRule('sign-in', async () => {
    const response = await api.callOperation('signIn', {
      caller: role,
      body: {userId, password},
    });
    const {twoFactorRequired} = response.body;
    if (discovery.policy.require2fa) {
      await report.checkRule('two-factor', () =>
        assertEqual(response, 'twoFactorRequired', {
          expected: true,
          actual: twoFactorRequired,
        }),
      );
    } else {
      report.skipRule('two-factor', 'the policy does not require it');
    }
    const {body: session} = twoFactorRequired
      ? await completeChallenge(context, account, response)
      : response;
    return {...session, role};
  });
};

/** Uses one attempt of the account, so it runs only after a successful sign-in. */
const checkWrongPassword = ({api, report}, {role, userId}) =>
  report.checkRule('wrong-password', () =>
    api.callOperation('signIn', {
      caller: role,
      body: {userId, password: randomUUID()},
      statuses: [401],
    }),
  );

module.exports = {checkSignIn, checkWrongPassword};
