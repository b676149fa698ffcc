const {spawn} = require('node:child_process');
const {printAccounts} = require('./mock-server/printAccounts');
const {startMockServer} = require('./mock-server/startMockServer');
const {MOCK_SERVER_PORT} = require('./mockServerPort');

const startMetro = async () => {
  await startMockServer({
    httpPort: MOCK_SERVER_PORT,
    onTwoFactorCode: ({memberId, code}) =>
      console.log(`Two-factor code for ${memberId}: ${code}`),
  });
  printAccounts();
  const cliPath = require.resolve('@react-native-community/cli/build/bin.js');
  const metro = spawn(
    process.execPath,
    [cliPath, 'start', ...process.argv.slice(2)],
    {stdio: 'inherit'},
  );
  metro.on('exit', exitCode => process.exit(exitCode ?? 1));
};

startMetro();
