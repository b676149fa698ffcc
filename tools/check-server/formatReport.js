const MAX_PRINTED_FINDING_COUNT = 5;
const RULE_COLUMN_WIDTH = 21;
const GROUP_TITLES = {
  public: 'Without an account',
  account: 'With test accounts',
  write: 'With --write',
};

const formatFinding = ({request, expected, actual}) =>
  [
    `      request:  ${request}`,
    `      expected: ${expected}`,
    `      actual:   ${actual}`,
    '',
  ].join('\n');

const formatResult = ({rule, status, description, reason, findings}) => {
  const omittedCount = findings.length - MAX_PRINTED_FINDING_COUNT;
  return [
    `${status.toUpperCase()}  ${rule.padEnd(RULE_COLUMN_WIDTH)}${reason ?? description}`,
    ...findings.slice(0, MAX_PRINTED_FINDING_COUNT).map(formatFinding),
    ...(omittedCount > 0 ? [`      ${omittedCount} more in --json\n`] : []),
  ];
};

const formatGroup = results => {
  const [{reason}] = results;
  return reason && results.every(result => result.reason === reason)
    ? [`SKIP  ${results.length} rules: ${reason}`]
    : results.flatMap(formatResult);
};

/** Renders the result of checkServer for a terminal. */
const formatReport = ({baseUrl, pin, counts, results}) =>
  [
    `Server: ${baseUrl}`,
    `Pin:    ${pin ?? 'unknown'}`,
    ...Object.entries(GROUP_TITLES).flatMap(([group, title]) => [
      `\n${title}`,
      ...formatGroup(results.filter(result => result.group === group)),
    ]),
    `\n${counts.pass} passed, ${counts.fail} failed, ${counts.warn} warned, ${counts.skip} skipped`,
  ].join('\n');

module.exports = {formatReport};
