const fs = require('node:fs');
const path = require('node:path');
const {parseArgs} = require('node:util');
const {printAccounts} = require('./mock-server/printAccounts');
const {startMockServer} = require('./mock-server/startMockServer');

const DEFAULT_PORT = 8443;
const CA_PATH = path.join(__dirname, '../output/mock-ca.pem');

/** Serves the first mock organization over TLS, for the server check and for curl. */
const serveOverTls = async () => {
  const {values} = parseArgs({options: {'2fa': {type: 'boolean'}}});
  const server = await startMockServer({
    httpsPort: Number(process.env.PORT ?? DEFAULT_PORT),
    onTwoFactorCode: ({memberId, code}) =>
      console.log(`Two-factor code for ${memberId}: ${code}`),
  });
  server.updateSettings({policy: {require2fa: values['2fa'] ?? false}});
  fs.mkdirSync(path.dirname(CA_PATH), {recursive: true});
  fs.writeFileSync(CA_PATH, server.caCertificate);
  console.log(`Mock server: https://localhost:${server.httpsPort}`);
  console.log(`Its CA:      ${path.relative(process.cwd(), CA_PATH)}`);
  printAccounts();
};

serveOverTls().catch(error => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${error.port} is in use. Set PORT to another one.`
      : error.message,
  );
  process.exit(1);
});
