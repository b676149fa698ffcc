const {RULE_GROUPS} = require('./rules');
const {Violation} = require('./Violation');

const MAX_TEXT_LENGTH = 400;

/** The forms in which a server can echo `secret`. */
const listEncodings = secret => [
  secret,
  JSON.stringify(secret).slice(1, -1),
  encodeURIComponent(secret.toWellFormed()),
];

const getRuleStatus = findings =>
  ['fail', 'warn'].find(status =>
    findings.some(({severity}) => severity === status),
  ) ?? 'pass';

/** Collects the findings of each rule, and removes every known secret from them. */
const createReport = () => {
  const findingsByRule = new Map();
  const skipReasons = new Map();
  const secrets = new Set();

  const addFindings = (ruleId, findings) =>
    findingsByRule.set(ruleId, [
      ...(findingsByRule.get(ruleId) ?? []),
      ...findings,
    ]);

  // Truncation comes last, because it could leave a part of a secret that no longer matches.
  const redactText = text =>
    [...secrets]
      .sort((first, second) => second.length - first.length)
      .reduce((result, secret) => result.replaceAll(secret, '[redacted]'), text)
      .slice(0, MAX_TEXT_LENGTH);

  const listFindings = ruleId => {
    const findings = findingsByRule
      .get(ruleId)
      .map(({severity, request, expected, actual}) => ({
        severity,
        request: redactText(request),
        expected: redactText(expected),
        actual: redactText(actual),
      }));
    return [
      ...new Map(findings.map(item => [JSON.stringify(item), item])).values(),
    ];
  };

  const getResult = ruleId => {
    if (!findingsByRule.has(ruleId)) {
      const reason = skipReasons.get(ruleId) ?? 'an earlier rule failed';
      return {status: 'skip', reason, findings: []};
    }
    const findings = listFindings(ruleId);
    return {status: getRuleStatus(findings), findings};
  };

  return {
    addFindings,

    addSecret: secret => {
      if (typeof secret === 'string' && secret) {
        listEncodings(secret).forEach(encoding => secrets.add(encoding));
      }
    },

    /** Resolves to the result of `task`, or to undefined after it records a Violation. */
    checkRule: async (ruleId, task) => {
      try {
        const result = await task();
        addFindings(ruleId, []);
        return result;
      } catch (error) {
        if (!(error instanceof Violation)) {
          throw error;
        }
        addFindings(ruleId, [error.finding]);
        return undefined;
      }
    },

    skipRule: (ruleId, reason) => skipReasons.set(ruleId, reason),

    skipGroup: (groupName, reason) =>
      Object.keys(RULE_GROUPS[groupName]).forEach(ruleId =>
        skipReasons.set(ruleId, reason),
      ),

    listResults: () =>
      Object.entries(RULE_GROUPS).flatMap(([group, descriptions]) =>
        Object.entries(descriptions).map(([rule, description]) => ({
          rule,
          group,
          description,
          ...getResult(rule),
        })),
      ),
  };
};

module.exports = {createReport};
