const readline = require('node:readline');
const {checkServer} = require('./checkServer');
const {formatReport} = require('./formatReport');
const {HELP_TEXT, parseOptions, UsageError} = require('./parseOptions');

const EXIT_CODES = {passed: 0, failed: 1, error: 2};

/** Reads standard input only from the first prompt on. Prompts go to standard error, apart from the report. */
const createCodePrompt = () => {
  let reader;
  let lines;
  return {
    promptForCode: async ({userId}) => {
      reader ??= readline.createInterface({input: process.stdin});
      lines ??= reader[Symbol.asyncIterator]();
      process.stderr.write(`Two-factor code for ${userId}: `);
      return (await lines.next()).value ?? '';
    },
    close: () => reader?.close(),
  };
};

/** Resolves to the exit code. */
const runCli = async () => {
  const options = parseOptions(process.argv.slice(2), process.env);
  if (options.shouldPrintHelp) {
    console.log(HELP_TEXT);
    return EXIT_CODES.passed;
  }
  const {promptForCode, close} = createCodePrompt();
  const report = await checkServer({...options, promptForCode}).finally(close);
  console.log(
    options.isJson ? JSON.stringify(report, null, 2) : formatReport(report),
  );
  return report.passed ? EXIT_CODES.passed : EXIT_CODES.failed;
};

runCli().then(
  exitCode => {
    process.exitCode = exitCode;
  },
  error => {
    console.error(
      error instanceof UsageError
        ? `${error.message}\nSee --help for usage.`
        : error.stack,
    );
    process.exitCode = EXIT_CODES.error;
  },
);
