const {isOperationEnabled, OPERATIONS} = require('../contract');
const {listSampleParameters} = require('../sampleParameters');
const {describeResponse} = require('../validateResponse');
const {Violation} = require('../Violation');

const UNAUTHENTICATED_SESSIONS = [
  undefined,
  {role: 'a caller with an invalid token', accessToken: 'dojang-check-invalid'},
];

/** Ids are unknown and bodies are empty, so that an unprotected route changes nothing. */
const sendProbe = (api, operation, session) =>
  api.sendOperation(operation.operationId, {
    session,
    parameters: listSampleParameters(operation)[0],
    body: operation.requestBody?.content['application/json'] && {},
  });

const checkTokenRequired = async ({api, report, discovery}) => {
  const operations = OPERATIONS.filter(
    operation =>
      operation.isProtected && isOperationEnabled(operation, discovery),
  );
  for (const operation of operations) {
    for (const session of UNAUTHENTICATED_SESSIONS) {
      await report.checkRule('token-required', async () => {
        const response = await sendProbe(api, operation, session);
        if (!(operation['x-optional'] && response.status === 404)) {
          api.validateResponse(operation.operationId, response, {
            statuses: [401],
          });
        }
      });
    }
  }
};

/** The app never calls these routes, so another refusal than the contract's is only a warning. */
const checkDisabledModules = async ({api, report, discovery}, session) => {
  const operations = OPERATIONS.filter(
    operation =>
      operation.method === 'GET' && !isOperationEnabled(operation, discovery),
  );
  if (operations.length === 0) {
    report.skipRule('disabled-modules', 'every module is enabled');
  }
  for (const operation of operations) {
    await report.checkRule('disabled-modules', async () => {
      const response = await sendProbe(api, operation, session);
      if (
        response.status !== 403 ||
        response.body?.code !== 'module_disabled'
      ) {
        throw new Violation({
          severity: response.status < 300 ? 'fail' : 'warn',
          request: response.request,
          expected: 'status 403 with code module_disabled',
          actual: describeResponse(response),
        });
      }
    });
  }
};

module.exports = {checkDisabledModules, checkTokenRequired};
