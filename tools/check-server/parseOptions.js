const {X509Certificate} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const {parseArgs} = require('node:util');

const ROLES = ['drafter', 'approver', 'outsider'];

const HELP_TEXT = `Usage: npm run check-server -- <base URL> [options]

Checks a server against docs/openapi.yaml. It contacts no other host, and prints
no token or password.

Options:
  --ca <file>      Trust this private CA (PEM or DER) instead of the public CAs
  --write          Also create, approve, reject and withdraw test documents
  --template <id>  The template for --write (default: fewest required fields)
  --json           Print the report as JSON (use npm run --silent)
  -h, --help       Print this text

Test accounts, from the environment:
  DOJANG_DRAFTER_ID    DOJANG_DRAFTER_PASSWORD
  DOJANG_APPROVER_ID   DOJANG_APPROVER_PASSWORD
  DOJANG_OUTSIDER_ID   DOJANG_OUTSIDER_PASSWORD

Any one account enables the sign-in and read rules. --write needs all three, and
the outsider must have no right to the other two's documents. Two-factor codes
are read from standard input.

Exit status: 0 when no rule fails, 1 when one does, 2 for a usage error.`;

class UsageError extends Error {}

/** Reads the address as the app does: https is the default scheme, and the path is kept. */
const parseBaseUrl = input => {
  const text = input.normalize('NFKC').trim();
  const url = URL.parse(text.includes('://') ? text : `https://${text}`);
  // The messages omit the input, which can hold a password.
  if (!url) {
    throw new UsageError('The base URL is not a valid URL.');
  }
  if (url.protocol !== 'https:') {
    throw new UsageError(
      'The base URL must use https, because the app refuses any other scheme.',
    );
  }
  if (url.username || url.password) {
    throw new UsageError(
      'The base URL must not contain a user name or password.',
    );
  }
  url.hostname = url.hostname.replace(/\.$/, '');
  return url.origin + url.pathname.replace(/\/+$/, '');
};

/** Returns PEM text, which can hold several certificates. */
const readCa = filePath => {
  try {
    const bytes = fs.readFileSync(filePath);
    const certificate = new X509Certificate(bytes);
    return bytes.includes('-----BEGIN')
      ? bytes.toString()
      : certificate.toString();
  } catch (error) {
    throw new UsageError(
      `--ca ${filePath} is not a readable certificate (${error.code}).`,
    );
  }
};

const readAccounts = environment =>
  ROLES.flatMap(role => {
    const prefix = `DOJANG_${role.toUpperCase()}`;
    const userId = environment[`${prefix}_ID`]?.trim();
    const password = environment[`${prefix}_PASSWORD`];
    if (Boolean(userId) !== Boolean(password)) {
      throw new UsageError(`Set both ${prefix}_ID and ${prefix}_PASSWORD.`);
    }
    return userId ? [{role, userId, password}] : [];
  });

const parseArguments = args => {
  try {
    return parseArgs({
      args,
      allowPositionals: true,
      options: {
        ca: {type: 'string'},
        write: {type: 'boolean', default: false},
        template: {type: 'string'},
        json: {type: 'boolean', default: false},
        help: {type: 'boolean', short: 'h'},
      },
    });
  } catch (error) {
    throw new UsageError(error.message);
  }
};

/** Returns `{shouldPrintHelp}`, or `isJson` and the options of checkServer. Throws a UsageError. */
const parseOptions = (args, environment) => {
  const {values, positionals} = parseArguments(args);
  if (values.help) {
    return {shouldPrintHelp: true};
  }
  if (positionals.length !== 1) {
    throw new UsageError(
      `Expected 1 base URL, but got ${positionals.length} arguments. With npm, put -- before the URL and the options.`,
    );
  }
  const accounts = readAccounts(environment);
  const userIds = new Set(accounts.map(({userId}) => userId.toLowerCase()));
  if (values.write && userIds.size < ROLES.length) {
    throw new UsageError(
      `--write needs three different accounts: ${ROLES.join(', ')}.`,
    );
  }
  return {
    baseUrl: parseBaseUrl(positionals[0]),
    // npm runs a script in the package root, and keeps the user's directory in INIT_CWD.
    ca:
      values.ca && readCa(path.resolve(environment.INIT_CWD ?? '', values.ca)),
    accounts,
    shouldWrite: values.write,
    templateId: values.template,
    isJson: values.json,
  };
};

module.exports = {HELP_TEXT, parseOptions, UsageError};
