const {printAccounts} = require('./mock-server/printAccounts');
const {startPreviewServer} = require('./preview/startPreviewServer');

const DEFAULT_PORT = 8090;

const startPreview = async () => {
  const {url} = await startPreviewServer({
    port: Number(process.env.PORT ?? DEFAULT_PORT),
    onTwoFactorCode: ({memberId, code}) =>
      console.log(`Two-factor code for ${memberId}: ${code}`),
  });
  console.log('Building the preview...');
  await (await fetch(`${url}/app.js`)).text();
  console.log(`\nDojang preview: ${url}`);
  printAccounts();
};

startPreview().catch(error => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${error.port} is in use. Set PORT to another one.`
      : error,
  );
  process.exit(1);
});
