const {randomUUID} = require('node:crypto');
const {assertEqual, Violation} = require('../Violation');

const sendRefreshToken = (api, {role, refreshToken}, statuses) =>
  api.callOperation('refreshSession', {
    caller: role,
    body: {refreshToken},
    statuses,
  });

const renewSession = async (api, session) => {
  const response = await sendRefreshToken(api, session);
  assertEqual(response, 'member.id', {
    expected: session.member.id,
    actual: response.body.member.id,
  });
  const renewedSession = {...response.body, role: session.role};
  await api.callOperation('listDepartments', {session: renewedSession});
  return renewedSession;
};

/** Resolves to the newest session, since a refresh may revoke the earlier access token. */
const checkRefresh = async ({api, report}, session) => {
  await report.checkRule('refresh', () =>
    sendRefreshToken(
      api,
      {role: 'a caller with an invalid token', refreshToken: randomUUID()},
      [401],
    ),
  );
  const renewedSession = await report.checkRule('refresh', () =>
    renewSession(api, session),
  );
  if (!renewedSession) {
    return session;
  }
  // The app sends the same token again when the first response was lost.
  const repeatedSession = await report.checkRule('token-rotation', () =>
    renewSession(api, session),
  );
  return repeatedSession ?? renewedSession;
};

const checkSignOut = ({api, report}, session) =>
  report.checkRule('sign-out', async () => {
    const response = await api.sendOperation('signOut', {
      session,
      body: {refreshToken: session.refreshToken},
    });
    if (response.status === 404) {
      throw new Violation({
        severity: 'warn',
        request: response.request,
        expected: 'status 204, although the route is optional',
        actual: 'status 404',
      });
    }
    api.validateResponse('signOut', response);
    await sendRefreshToken(api, session, [401]);
  });

module.exports = {checkRefresh, checkSignOut};
