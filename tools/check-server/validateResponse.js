const {
  findSchemaErrors,
  getJsonContent,
  listErrorCodes,
} = require('./contract');
const {assertEqual, formatValue, Violation} = require('./Violation');

const MAX_LISTED_ERROR_COUNT = 3;

/** Names the status, and the API error if the body is one. It never includes a successful body. */
const describeResponse = ({status, body}) =>
  status >= 400 && body?.code
    ? `status ${status} ${formatValue({code: body.code, message: body.message, fieldErrors: body.fieldErrors})}`
    : `status ${status}`;

const describeExpectation = ({instancePath, message, params}) =>
  `body${instancePath} ${message} ${params.allowedValues?.join(', ') ?? ''}`.trim();

/** An object or array is named by its type alone, because it can hold a token. */
const describeInvalidValue = ({keyword, data}) => {
  if (keyword === 'required') {
    return 'absent';
  }
  if (Array.isArray(data)) {
    return `an array of ${data.length}`;
  }
  return data && typeof data === 'object' ? 'an object' : formatValue(data);
};

const describeSchemaErrors = ({request}, errors) => {
  const listedErrors = errors.slice(0, MAX_LISTED_ERROR_COUNT);
  return {
    request,
    expected: listedErrors.map(describeExpectation).join('; '),
    actual: listedErrors.map(describeInvalidValue).join('; '),
  };
};

const removeNullProperties = value =>
  JSON.parse(JSON.stringify(value), function (key, item) {
    return item === null && key !== '' && !Array.isArray(this)
      ? undefined
      : item;
  });

const assertStatus = (response, expectedStatuses) => {
  if (!expectedStatuses.includes(response.status)) {
    throw new Violation({
      request: response.request,
      expected: `status ${expectedStatuses.join(' or ')}`,
      actual: describeResponse(response),
    });
  }
};

const assertErrorCode = (response, expectedCodes) => {
  if (!expectedCodes.includes(response.body.code)) {
    throw new Violation({
      request: response.request,
      expected: `code ${expectedCodes.join(' or ')}`,
      actual: formatValue(response.body.code),
    });
  }
};

/**
 * Throws a Violation unless the body matches the contract for its status. Returns the
 * `body` without null properties, as the app reads it, and a warning if it had any.
 */
const validateBody = (operation, response) => {
  const content = getJsonContent(operation, response.status);
  if (!content) {
    return {body: undefined, warnings: []};
  }
  assertEqual(response, 'Content-Type', {
    expected: 'application/json',
    actual: response.headers['content-type']
      ?.split(';')[0]
      .trim()
      .toLowerCase(),
  });
  if (response.body === undefined) {
    throw new Violation({
      request: response.request,
      expected: 'JSON in UTF-8',
      actual: `${response.bytes.length} bytes that do not parse`,
    });
  }
  const body = removeNullProperties(response.body);
  const errors = findSchemaErrors(content.schema, body);
  if (errors.length > 0) {
    throw new Violation(describeSchemaErrors(response, errors));
  }
  if (response.status >= 400) {
    assertErrorCode(response, listErrorCodes(operation, response.status));
  }
  const nullErrors = findSchemaErrors(content.schema, response.body).filter(
    ({data}) => data === null,
  );
  const warning = {
    ...describeSchemaErrors(response, nullErrors),
    severity: 'warn',
  };
  return {body, warnings: nullErrors.length > 0 ? [warning] : []};
};

module.exports = {
  assertErrorCode,
  assertStatus,
  describeResponse,
  validateBody,
};
