const {createApiClient} = require('./apiClient');
const {checkDisabledModules, checkTokenRequired} = require('./checks/access');
const {checkDiscovery} = require('./checks/discovery');
const {checkHost} = require('./checks/host');
const {checkReadRoutes} = require('./checks/readRoutes');
const {checkSignIn, checkWrongPassword} = require('./checks/signIn');
const {checkTls} = require('./checks/tls');
const {checkRefresh, checkSignOut} = require('./checks/tokens');
const {checkWrites} = require('./checks/writes');
const {isModuleEnabled} = require('./contract');
const {createHttpClient} = require('./httpClient');
const {createReport} = require('./report');

const STATUSES = ['pass', 'fail', 'warn', 'skip'];

/** Resolves to the sessions of the accounts that could sign in. */
const signInAccounts = async context => {
  const sessions = [];
  for (const account of context.accounts) {
    const session = await checkSignIn(context, account);
    if (session && sessions.length === 0) {
      await checkWrongPassword(context, account);
      sessions.push(await checkRefresh(context, session));
    } else if (session) {
      sessions.push(session);
    }
  }
  return sessions;
};

const checkWithAccounts = async context => {
  const {accounts, discovery, report, shouldWrite} = context;
  const sessions = await signInAccounts(context);
  if (sessions.length === 0) {
    return;
  }
  // Writes come first, so that the read routes of a new server have documents to return.
  if (shouldWrite && !isModuleEnabled(discovery, 'approval')) {
    report.skipGroup('write', 'the approval module is disabled');
  } else if (shouldWrite && sessions.length === accounts.length) {
    const sessionsByRole = Object.fromEntries(
      sessions.map(session => [session.role, session]),
    );
    await checkWrites({...context, ...sessionsByRole});
  }
  await checkReadRoutes(context, sessions);
  await checkDisabledModules(context, sessions[0]);
  for (const session of sessions) {
    await checkSignOut(context, session);
  }
};

/** Resolves to the pin of the served key, or to undefined. */
const runChecks = async context => {
  context.report.addFindings(
    'pinnable-host',
    checkHost(new URL(context.baseUrl).hostname),
  );
  const pin = await checkTls(context);
  const discovery = pin && (await checkDiscovery(context, pin));
  if (discovery) {
    await checkTokenRequired({...context, discovery});
    await checkWithAccounts({...context, discovery});
  }
  return pin;
};

/**
 * Checks the server at `baseUrl` against docs/openapi.yaml. Other options:
 * - `accounts`: `{role, userId, password}` for any of drafter, approver and outsider
 * - `promptForCode(account)`: resolves to the two-factor code as typed
 * - `shouldWrite` and `templateId`: create documents, which needs all three accounts
 * - `ca` and `timeoutMs`: options of the HTTP client
 */
const checkServer = async options => {
  const {baseUrl, accounts, shouldWrite} = options;
  const report = createReport();
  accounts.forEach(({password}) => report.addSecret(password));
  if (accounts.length === 0) {
    report.skipGroup('account', 'no test account is set (see --help)');
  }
  if (!shouldWrite) {
    report.skipGroup('write', '--write is not set');
  }
  const httpClient = createHttpClient(options);
  const api = createApiClient({baseUrl, httpClient, report});
  const pin = await runChecks({...options, api, httpClient, report}).finally(
    httpClient.close,
  );
  const results = report.listResults();
  const counts = Object.fromEntries(
    STATUSES.map(status => [
      status,
      results.filter(result => result.status === status).length,
    ]),
  );
  return {
    baseUrl,
    pin: pin ?? null,
    passed: counts.fail === 0,
    counts,
    results,
  };
};

module.exports = {checkServer};
