/* eslint-env jest */
const {once} = require('node:events');
const {startMockServer} = require('../../../dev/mock-server/startMockServer');
const {TEST_PASSWORD} = require('../../../dev/mock-server/testAccounts');
const {checkServer} = require('../checkServer');
const {startProxy} = require('./startProxy');

const ACCOUNTS = [
  {role: 'drafter', userId: 'seoyeon.lee', password: TEST_PASSWORD},
  {role: 'approver', userId: 'jiwoo.kim', password: TEST_PASSWORD},
  {role: 'outsider', userId: 'haneul.seo', password: TEST_PASSWORD},
];
const OPTIONAL_MODULES_OFF = {
  mail: false,
  calendar: false,
  board: false,
  ai: false,
};

const getResult = (report, ruleId) =>
  report.results.find(({rule}) => rule === ruleId);

const listRules = (report, status) =>
  report.results
    .filter(result => result.status === status)
    .map(({rule}) => rule);

/** Registers the hooks that give each test a reset mock server, and returns the ways to break and check it. */
const setUpCheck = () => {
  let interceptors = [];

  const handleRequest = (request, forward) => {
    const interceptor = interceptors.find(({route}) =>
      new RegExp(route).test(`${request.method} ${request.url}`),
    );
    return interceptor ? interceptor.handle(request, forward) : forward();
  };

  const check = {
    /** Answers each request whose "METHOD /path?query" matches `route` with `handle(request, forward)`. */
    intercept: (route, handle) => interceptors.push({route, handle}),

    /** Merges `createChanges(response, request)` into the responses to `route` that have `status`. */
    changeResponse: (route, status, createChanges) =>
      check.intercept(route, async (request, forward) => {
        const response = await forward();
        return response.status === status
          ? {...response, ...createChanges(response, request)}
          : response;
      }),

    /** Merges `createChanges(body, request)` into the successful bodies of `route`. */
    changeBody: (route, createChanges) =>
      check.changeResponse(route, 200, ({body}, request) => ({
        body: {...body, ...createChanges(body, request)},
      })),

    /** Checks without an account, through the proxy when the test has an interceptor. */
    run: options =>
      checkServer({
        baseUrl: `https://127.0.0.1:${interceptors.length > 0 ? check.proxy.address().port : check.server.httpsPort}`,
        ca: check.server.caCertificate,
        accounts: [],
        promptForCode: async () => check.server.getStatus().twoFactorCode,
        ...options,
      }),

    runWithAccount: options => check.run({accounts: [ACCOUNTS[1]], ...options}),

    runWithWrites: options =>
      check.run({accounts: ACCOUNTS, shouldWrite: true, ...options}),
  };

  beforeAll(async () => {
    check.server = await startMockServer();
    check.proxy = await startProxy(check.server, handleRequest);
  });

  beforeEach(() => {
    interceptors = [];
    check.server.reset();
    check.proxy.setSecureContext(check.server.keys.A);
  });

  afterAll(() =>
    Promise.all([check.server.close(), once(check.proxy.close(), 'close')]),
  );

  return check;
};

module.exports = {
  ACCOUNTS,
  getResult,
  listRules,
  OPTIONAL_MODULES_OFF,
  setUpCheck,
};
