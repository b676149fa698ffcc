const {buildRequest} = require('./buildRequest');
const {getOperation, getSuccessStatus} = require('./contract');
const {
  assertErrorCode,
  assertStatus,
  validateBody,
} = require('./validateResponse');
const {formatValue, Violation} = require('./Violation');

const SECRET_PROPERTY_NAMES = ['accessToken', 'refreshToken', 'challengeId'];

const findRedirects = ({request, status, headers}) =>
  status >= 300 && status < 400
    ? [
        {
          severity: 'fail',
          request,
          expected: 'no redirect',
          // The query of a single sign-on redirect can hold a ticket.
          actual: `status ${status} to ${formatValue(headers.location?.split(/[?#;]/)[0])}`,
        },
      ]
    : [];

const findCacheableResponses = ({request, headers}) =>
  /\bno-store\b/i.test(headers['cache-control'])
    ? []
    : [
        {
          severity: 'fail',
          request,
          expected: 'Cache-Control: no-store',
          actual: formatValue(headers['cache-control']),
        },
      ];

/** Calls the contract's operations, and checks the rules that apply to every response. */
const createApiClient = ({baseUrl, httpClient, report}) => {
  const basePath = new URL(baseUrl).pathname.replace(/\/$/, '');

  /** Returns undefined unless `bytes` are JSON in UTF-8. Registers each token as a secret. */
  const parseBody = bytes => {
    try {
      const text = new TextDecoder('utf-8', {fatal: true}).decode(bytes);
      return JSON.parse(text, (key, value) => {
        if (SECRET_PROPERTY_NAMES.includes(key) && value !== null) {
          report.addSecret(String(value));
        }
        return value;
      });
    } catch {
      return undefined;
    }
  };

  /** `path` starts at the origin. `caller` is text for the report. */
  const sendRequest = async (options, caller) => {
    const request = `${options.method} ${options.path}${caller ? ` as ${caller}` : ''}`;
    const result = await httpClient.sendRequest(options).catch(error => {
      throw new Violation({
        request,
        expected: 'a response',
        actual: error.message,
      });
    });
    const response = {...result, request, body: parseBody(result.bytes)};
    report.addFindings('no-redirects', findRedirects(response));
    return response;
  };

  /** Resolves to the response, whatever its status. `options` are `caller` and those of buildRequest. */
  const sendOperation = async (operationId, options = {}) => {
    const request = await buildRequest(getOperation(operationId), options);
    return sendRequest(
      {...request, path: basePath + request.path},
      options.caller ?? options.session?.role,
    );
  };

  /** Requires one of `statuses` (by default the successful one), the contract's body and any `code`. */
  const validateResponse = (operationId, response, {statuses, code} = {}) => {
    const operation = getOperation(operationId);
    assertStatus(response, statuses ?? [getSuccessStatus(operation)]);
    report.addFindings('no-store', findCacheableResponses(response));
    const {body, warnings} = validateBody(operation, response);
    report.addFindings('no-nulls', warnings);
    if (code) {
      assertErrorCode(response, [code]);
    }
    return {...response, body};
  };

  return {
    sendRequest,
    sendOperation,
    validateResponse,

    /** sendOperation and then validateResponse, with the options of both. */
    callOperation: async (operationId, options) =>
      validateResponse(
        operationId,
        await sendOperation(operationId, options),
        options,
      ),
  };
};

module.exports = {createApiClient};
