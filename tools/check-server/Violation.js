const {isDeepStrictEqual} = require('node:util');

/** A broken rule. `severity` is fail or warn, and the other properties are text for the report. */
class Violation extends Error {
  constructor({request, expected, actual, severity = 'fail'}) {
    super(`${request}: expected ${expected}, actual ${actual}`);
    this.finding = {severity, request, expected, actual};
  }
}

/** JSON also escapes the control characters that a terminal would interpret. */
const formatValue = value => JSON.stringify(value) ?? 'absent';

/** Throws a Violation for the request of `response` unless the values are deeply equal. */
const assertEqual = (response, name, {expected, actual}) => {
  if (!isDeepStrictEqual(actual, expected)) {
    throw new Violation({
      request: response.request,
      expected: `${name} = ${formatValue(expected)}`,
      actual: formatValue(actual),
    });
  }
};

/** Applies assertEqual to each property of the JSON body that `expectedValues` has. */
const assertBody = (response, expectedValues) => {
  for (const [name, expected] of Object.entries(expectedValues)) {
    assertEqual(response, name, {expected, actual: response.body[name]});
  }
};

module.exports = {assertBody, assertEqual, formatValue, Violation};
