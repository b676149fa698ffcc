const {spawn} = require('node:child_process');
const {X509Certificate} = require('node:crypto');
const {once} = require('node:events');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const {text} = require('node:stream/consumers');
const {TEST_PASSWORD} = require('../../dev/mock-server/testAccounts');
const {setUpCheck} = require('./testing/setUpCheck');

const check = setUpCheck();
let caDirectory;

/** Runs the command in a process, and answers each prompt with the current two-factor code. */
const runCli = async (args, environment) => {
  const child = spawn(
    process.execPath,
    [path.join(__dirname, 'cli.js'), ...args],
    {
      env: {INIT_CWD: caDirectory, ...environment},
    },
  );
  let stderr = '';
  child.stderr.on('data', chunk => {
    stderr += chunk;
    if (stderr.endsWith(': ')) {
      child.stdin.write(`${check.server.getStatus().twoFactorCode}\n`);
    }
  });
  const [stdout, [exitCode]] = await Promise.all([
    text(child.stdout),
    once(child, 'close'),
  ]);
  return {stdout, stderr, exitCode};
};

const getBaseUrl = () => `https://127.0.0.1:${check.server.httpsPort}`;

beforeAll(() => {
  const {caCertificate} = check.server;
  caDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'dojang-ca-'));
  fs.writeFileSync(path.join(caDirectory, 'ca.pem'), caCertificate);
  fs.writeFileSync(
    path.join(caDirectory, 'ca.cer'),
    new X509Certificate(caCertificate).raw,
  );
});

afterAll(() => fs.rmSync(caDirectory, {recursive: true}));

it("prints the server's pin and exits with 0", async () => {
  const {stdout, exitCode} = await runCli([getBaseUrl(), '--ca', 'ca.pem']);

  expect(stdout).toContain(`Pin:    ${check.server.keys.A.pin}`);
  expect(exitCode).toBe(0);
});

it('prints the rule, the request and both values of a failure, and exits with 1', async () => {
  check.server.advertiseKeys(['A']);

  const {stdout, exitCode} = await runCli([getBaseUrl(), '--ca', 'ca.pem']);

  expect(stdout).toContain(
    [
      'FAIL  backup-pin           The pins include a backup key',
      '      request:  GET /discovery',
      '      expected: at least 2 distinct pinnedKeyHashes',
      `      actual:   ["${check.server.keys.A.pin}"]`,
    ].join('\n'),
  );
  expect(exitCode).toBe(1);
});

it('keeps the code prompt out of the JSON report', async () => {
  check.server.updateSettings({policy: {require2fa: true}});

  const {stdout, stderr} = await runCli(
    [getBaseUrl(), '--ca', 'ca.cer', '--json'],
    {
      DOJANG_DRAFTER_ID: 'jiwoo.kim',
      DOJANG_DRAFTER_PASSWORD: TEST_PASSWORD,
    },
  );

  expect(stderr).toBe('Two-factor code for jiwoo.kim: ');
  expect(JSON.parse(stdout).results).toContainEqual(
    expect.objectContaining({rule: 'two-factor', status: 'pass'}),
  );
});

it('validates the certificate despite NODE_TLS_REJECT_UNAUTHORIZED', async () => {
  const {stdout} = await runCli([getBaseUrl()], {
    NODE_TLS_REJECT_UNAUTHORIZED: '0',
  });

  expect(stdout).toContain('FAIL  tls');
});

it('prints its usage for --help', async () => {
  expect(await runCli(['--help'])).toMatchObject({
    stdout: expect.stringContaining('DOJANG_DRAFTER_ID'),
    exitCode: 0,
  });
});

it('exits with 2 for a usage error', async () => {
  expect(await runCli([])).toMatchObject({
    stderr: expect.stringContaining('Expected 1 base URL'),
    exitCode: 2,
  });
});
