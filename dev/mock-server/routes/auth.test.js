const {TEST_PASSWORD} = require('../testAccounts');
const {advanceTime, setUpServer} = require('../testing/setUpServer');

const api = setUpServer();

const sendPassword = (password, userId = 'jiwoo.kim') =>
  api.sendRequest('POST /auth/login', {body: {userId, password}});
const sendRefreshToken = ({refreshToken}) =>
  api.sendRequest('POST /auth/refresh', {body: {refreshToken}});
const repeatRequest = (count, sendRequest) =>
  Promise.all(Array.from({length: count}, sendRequest));

describe('sign-in', () => {
  it('locks the account after five wrong passwords', async () => {
    await repeatRequest(5, () => sendPassword('wrong'));

    expect(await sendPassword(TEST_PASSWORD)).toMatchObject({status: 423});
  });

  it('resets the attempts after a success', async () => {
    await repeatRequest(4, () => sendPassword('wrong'));
    await sendPassword(TEST_PASSWORD);

    expect((await sendPassword('wrong')).body.remainingAttempts).toBe(4);
  });

  it('answers an unknown user as it answers a wrong password', async () => {
    expect(await sendPassword('wrong', 'unknown')).toEqual(
      await sendPassword('wrong'),
    );
  });

  it('refuses an expired password', async () => {
    expect((await sendPassword(TEST_PASSWORD, 'eunwoo.bae')).body.code).toBe(
      'password_expired',
    );
  });
});

describe('two-factor', () => {
  let challengeId;
  const sendCode = (code = api.server.getStatus().twoFactorCode) =>
    api.sendRequest('POST /auth/2fa', {body: {challengeId, code}});
  const requestNewCode = () =>
    api.sendRequest('POST /auth/2fa/resend', {body: {challengeId}});

  beforeEach(async () => {
    api.server.updateSettings({policy: {require2fa: true}});
    ({challengeId} = await api.signIn('jiwoo.kim'));
  });

  it('ends the challenge after five wrong codes', async () => {
    await repeatRequest(5, () => sendCode('wrong'));

    expect(await sendCode()).toMatchObject({status: 410});
  });

  it('gives one session for one challenge', async () => {
    await sendCode();

    expect(await sendCode()).toMatchObject({status: 410});
  });

  it('refuses a resend within 60 seconds', async () => {
    expect(await requestNewCode()).toMatchObject({status: 429});
  });

  it('keeps the attempts after a resend', async () => {
    await sendCode('wrong');
    advanceTime(60 * 1000);

    expect(await requestNewCode()).toMatchObject({status: 204});
    expect((await sendCode('wrong')).body.remainingAttempts).toBe(3);
  });
});

describe('tokens', () => {
  it('expires an access token after 30 minutes', async () => {
    const session = await api.signIn('jiwoo.kim');
    advanceTime(31 * 60 * 1000);

    expect(await api.sendRequest('GET /templates', {session})).toMatchObject({
      status: 401,
    });
  });

  it('revokes a rotated token once its successor is used', async () => {
    const session = await api.signIn('jiwoo.kim');
    await sendRefreshToken((await sendRefreshToken(session)).body);

    expect(await sendRefreshToken(session)).toMatchObject({status: 401});
  });

  it('revokes the rotated token too on sign-out', async () => {
    const firstSession = await api.signIn('jiwoo.kim');
    const {body: session} = await sendRefreshToken(firstSession);
    await api.sendRequest('POST /auth/logout', {
      session,
      body: {refreshToken: session.refreshToken},
    });

    expect(await sendRefreshToken(firstSession)).toMatchObject({status: 401});
  });

  it('refuses a refresh once the policy requires a second factor', async () => {
    const session = await api.signIn('jiwoo.kim');
    api.server.updateSettings({policy: {require2fa: true}});

    expect(await sendRefreshToken(session)).toMatchObject({status: 401});
  });

  it("refuses another organization's token", async () => {
    const session = await api.signIn('jiwoo.kim');
    const headers = {'X-Forwarded-Host': 'gw.saebom.example'};

    expect(
      await api.sendRequest('GET /templates', {session, headers}),
    ).toMatchObject({status: 401});
  });
});
