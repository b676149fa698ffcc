/* eslint-env jest */
const {randomUUID} = require('node:crypto');
const {startMockServer} = require('../startMockServer');
const {TEST_PASSWORD} = require('../testAccounts');

/** Registers the hooks that give each test a reset server (`api.server`), and returns the ways to call it. */
const setUpServer = () => {
  const api = {
    /** `route` is "METHOD /path". Resolves to `{status, body}`. */
    sendRequest: async (route, {session, body, headers} = {}) => {
      const [method, path] = route.split(' ');
      const isForm = body instanceof FormData;
      const response = await fetch(
        `http://127.0.0.1:${api.server.httpPort}${path}`,
        {
          method,
          headers: {
            ...(body && !isForm && {'Content-Type': 'application/json'}),
            ...(session && {Authorization: `Bearer ${session.accessToken}`}),
            ...(session &&
              method !== 'GET' && {'Idempotency-Key': randomUUID()}),
            ...headers,
          },
          body: isForm ? body : JSON.stringify(body),
        },
      );
      const isJson = response.headers.get('Content-Type')?.includes('json');
      return {
        status: response.status,
        body: await (isJson ? response.json() : response.text()),
      };
    },

    /** Resolves to a session, or to a challenge. */
    signIn: async userId =>
      (
        await api.sendRequest('POST /auth/login', {
          body: {userId, password: TEST_PASSWORD},
        })
      ).body,

    sendAs: async (userId, route, body) =>
      api.sendRequest(route, {session: await api.signIn(userId), body}),
  };

  beforeAll(async () => {
    api.server = await startMockServer();
  });
  beforeEach(() => api.server.reset());
  afterEach(() => jest.restoreAllMocks());
  afterAll(() => api.server.close());

  return api;
};

/** Makes Date.now() return a time `durationMs` later until the test ends. */
const advanceTime = durationMs => {
  const time = Date.now() + durationMs;
  jest.spyOn(Date, 'now').mockReturnValue(time);
};

module.exports = {advanceTime, setUpServer};
