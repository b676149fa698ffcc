const selfsigned = require('selfsigned');
const {getResult, listRules, setUpCheck} = require('./testing/setUpCheck');

const check = setUpCheck();

/** Serves a self-signed certificate from the proxy, and returns it to be trusted. */
const serveCertificate = async ({
  curve = 'P-256',
  ip = '127.0.0.1',
  ...options
}) => {
  const {private: key, cert} = await selfsigned.generate(
    [{name: 'commonName', value: 'Test'}],
    {
      keyType: 'ec',
      curve,
      algorithm: 'sha256',
      extensions: [{name: 'subjectAltName', altNames: [{type: 7, ip}]}],
      ...options,
    },
  );
  check.proxy.setSecureContext({key, cert});
  check.intercept('', (request, forward) => forward());
  return cert;
};

describe('tls', () => {
  it('fails a chain that does not validate, and sends no request', async () => {
    check.server.serveKey('selfSigned');

    const report = await check.runWithAccount();

    expect(listRules(report, 'fail')).toEqual(['tls']);
    expect(check.server.listRequests()).toEqual([]);
  });

  it('suggests --ca for an unknown issuer', async () => {
    const report = await check.run({ca: undefined});

    expect(getResult(report, 'tls').findings[0].actual).toContain('--ca');
  });

  it('fails a certificate of another host', async () => {
    const ca = await serveCertificate({ip: '127.0.0.2'});

    const report = await check.run({ca});

    expect(getResult(report, 'tls').findings[0].actual).toContain(
      'does not match',
    );
  });

  it('fails a port that serves plain HTTP', async () => {
    const report = await check.run({
      baseUrl: `https://127.0.0.1:${check.server.httpPort}`,
    });

    expect(listRules(report, 'fail')).toEqual(['tls']);
  });
});

it('fails key-type for a P-521 key', async () => {
  const ca = await serveCertificate({curve: 'P-521'});

  const report = await check.run({ca});

  expect(getResult(report, 'key-type').findings).toMatchObject([
    {severity: 'fail', actual: 'ec secp521r1 in "Test"'},
  ]);
});

describe('discovery', () => {
  it('names the request and the expected and actual values', async () => {
    check.changeBody('/discovery', ({policy}) => ({
      policy: {...policy, lockTimeoutSec: '300'},
    }));

    const report = await check.run();

    expect(getResult(report, 'discovery').findings).toEqual([
      {
        severity: 'fail',
        request: 'GET /discovery',
        expected: 'body/policy/lockTimeoutSec must be integer',
        actual: '"300"',
      },
    ]);
  });

  it.each([
    ['another major version', {apiVersion: '2.0'}],
    ['a required property that is null', {orgName: null}],
    ['a pin with a prefix', {pinnedKeyHashes: [`sha256/${'A'.repeat(43)}=`]}],
    ['an unknown module', {modules: [{key: 'chat', enabled: true}]}],
  ])('fails %s', async (name, changes) => {
    check.changeBody('/discovery', () => changes);

    expect(listRules(await check.run(), 'fail')).toEqual(['discovery']);
  });

  it.each([
    ['an HTML page', 'text/html', Buffer.from('<html>')],
    [
      'JSON in EUC-KR',
      'application/json',
      Buffer.from([0x22, 0xc7, 0xd1, 0x22]),
    ],
    ['the JSON value null', 'application/json', Buffer.from('null')],
  ])('fails %s', async (name, contentType, body) => {
    check.changeResponse('/discovery', 200, ({headers}) => ({
      headers: {...headers, 'content-type': contentType},
      body,
    }));

    expect(listRules(await check.run(), 'fail')).toEqual(['discovery']);
  });

  it('fails after the timeout when no response arrives', async () => {
    check.server.addFault({
      route: '/discovery',
      holdRequestUntil: new Promise(() => {}),
    });

    const report = await check.run({timeoutMs: 1500});

    expect(getResult(report, 'discovery').findings[0].actual).toBe(
      'timeout after 1500 ms',
    );
  });

  it('accepts an additional property', async () => {
    check.changeBody('/discovery', () => ({vendor: null}));

    expect(listRules(await check.run(), 'warn')).toEqual(['pinnable-host']);
  });
});

it('fails served-key for a key outside the pins, and sends no password', async () => {
  check.server.serveKey('C');

  const report = await check.runWithAccount();

  expect(listRules(report, 'fail')).toEqual(['served-key']);
  expect(check.server.listRequests('/auth/login')).toEqual([]);
});

it('only warns about a served key that is the second pin', async () => {
  check.server.serveKey('B');

  const report = await check.run();

  expect(getResult(report, 'served-key').status).toBe('warn');
  expect(getResult(report, 'token-required').status).toBe('pass');
});

it.each([[['A']], [['A', 'A']]])(
  'fails backup-pin for the keys %j',
  async keyNames => {
    check.server.advertiseKeys(keyNames);

    expect(listRules(await check.run(), 'fail')).toEqual(['backup-pin']);
  },
);

describe('logo', () => {
  it('fails a logo on another origin without fetching it', async () => {
    const logoUrl = `https://127.0.0.1:${check.server.httpsPort}/logo.png`;
    check.changeBody('/discovery', () => ({logoUrl}));

    expect(listRules(await check.run(), 'fail')).toEqual(['logo']);
    expect(check.server.listRequests('/logo.png')).toEqual([]);
  });

  it('fails an SVG', async () => {
    check.changeResponse('/logo.png', 200, () => ({
      body: Buffer.from('<svg/>'),
    }));

    expect(listRules(await check.run(), 'fail')).toEqual(['logo']);
  });
});

describe('token-required', () => {
  it('fails a route that answers without a token', async () => {
    check.changeResponse('GET /departments', 401, () => ({
      status: 200,
      body: {items: []},
    }));

    expect(listRules(await check.run(), 'fail')).toEqual(['token-required']);
  });

  it('fails a route that accepts any token', async () => {
    check.changeResponse('/approve', 401, (response, {headers}) => ({
      status: headers.authorization ? 404 : 401,
    }));

    expect(listRules(await check.run(), 'fail')).toEqual(['token-required']);
  });

  it("fails an error code that is not the contract's", async () => {
    check.changeResponse('GET /members', 401, () => ({
      body: {code: 'E401', message: 'No.'},
    }));

    expect(
      getResult(await check.run(), 'token-required').findings[0],
    ).toMatchObject({
      expected: 'code unauthorized',
      actual: '"E401"',
    });
  });
});

it('fails no-redirects without following the redirect', async () => {
  const location = `https://127.0.0.1:${check.server.httpsPort}/sso`;
  check.changeResponse('GET /members', 401, () => ({
    status: 302,
    headers: {location: `${location}?ticket=1`},
  }));

  const report = await check.run();

  expect(getResult(report, 'no-redirects').findings[0]).toMatchObject({
    severity: 'fail',
    actual: `status 302 to "${location}"`,
  });
  expect(check.server.listRequests('/sso')).toEqual([]);
});

it('fails no-store for a cacheable response', async () => {
  check.changeResponse('/discovery', 200, ({headers}) => ({
    headers: {...headers, 'cache-control': 'max-age=60'},
  }));

  expect(listRules(await check.run(), 'fail')).toEqual(['no-store']);
});

it('only warns about an optional property that is null', async () => {
  check.changeBody('/discovery', () => ({limits: null}));

  const report = await check.run();

  expect(getResult(report, 'no-nulls').status).toBe('warn');
  expect(report.passed).toBe(true);
});
