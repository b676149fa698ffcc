const {OPERATIONS} = require('./contract');
const {listRules, setUpCheck} = require('./testing/setUpCheck');

const check = setUpCheck();

it.each([
  [false, ['two-factor', 'disabled-modules']],
  [true, ['disabled-modules']],
])(
  'passes the mock server with every module and require2fa %s',
  async (require2fa, skippedRules) => {
    check.server.updateSettings({policy: {require2fa}});

    const report = await check.runWithWrites();

    expect(listRules(report, 'fail')).toEqual([]);
    expect(listRules(report, 'warn')).toEqual(['pinnable-host']);
    expect(listRules(report, 'skip')).toEqual(skippedRules);
  },
);

it('calls every GET operation of the contract with a valid token', async () => {
  await check.runWithAccount();

  const routes = check.server
    .listRequests()
    .filter(({headers}) => headers.authorization?.startsWith('Bearer access-'))
    .map(({route}) => route);
  const uncalledOperations = OPERATIONS.filter(
    ({method, path, isProtected}) =>
      method === 'GET' &&
      isProtected &&
      !routes.some(route =>
        new RegExp(`^GET ${path.replace(/\{\w+\}/g, '[^/]+')}$`).test(route),
      ),
  );
  expect(uncalledOperations).toEqual([]);
});

it('keeps the path of the base URL', async () => {
  check.server.updateSettings({basePath: '/Mobile/api'});

  const report = await check.runWithWrites({
    baseUrl: `https://127.0.0.1:${check.server.httpsPort}/Mobile/api`,
  });

  expect(listRules(report, 'fail')).toEqual([]);
});

it('passes a server without a logo, events, attachments or contentVersion', async () => {
  check.server.updateSettings({
    hasLogo: false,
    eventsEnabled: undefined,
    limits: {maxAttachmentCount: 0, maxAttachmentBytes: 0},
  });
  check.changeBody('POST /approvals', () => ({contentVersion: undefined}));

  const report = await check.runWithWrites();

  expect(listRules(report, 'fail')).toEqual([]);
  expect(listRules(report, 'skip')).toEqual([
    'logo',
    'two-factor',
    'attachment-name',
    'attachment-bytes',
    'events',
    'outsider-attachment',
    'content-version',
  ]);
});
