const {
  ACCOUNTS,
  getResult,
  listRules,
  OPTIONAL_MODULES_OFF,
  setUpCheck,
} = require('./testing/setUpCheck');

const check = setUpCheck();
const [, ACCOUNT] = ACCOUNTS;

const listFailedRules = async options =>
  listRules(await check.runWithAccount(options), 'fail');
const requireTwoFactor = () =>
  check.server.updateSettings({policy: {require2fa: true}});

beforeEach(() => check.server.updateSettings({modules: OPTIONAL_MODULES_OFF}));

describe('sign-in', () => {
  it('fails a session without expiresAt', async () => {
    check.changeBody('/auth/login', () => ({expiresAt: undefined}));

    expect(await listFailedRules()).toEqual(['sign-in']);
  });

  it('uses only one attempt of an account whose password is mistyped', async () => {
    const failedRules = await listFailedRules({
      accounts: [{...ACCOUNT, password: 'mistyped'}],
    });

    expect(failedRules).toEqual(['sign-in']);
    expect(check.server.listRequests('/auth/login')).toHaveLength(1);
  });
});

describe('two-factor', () => {
  it('fails a session that skips the required factor', async () => {
    check.changeBody('/discovery', ({policy}) => ({
      policy: {...policy, require2fa: true},
    }));

    expect(await listFailedRules()).toEqual(['two-factor']);
  });

  it('fails a wrong code that is accepted', async () => {
    requireTwoFactor();
    check.changeResponse('/auth/2fa', 401, () => ({status: 200}));

    expect(await listFailedRules()).toEqual(['two-factor']);
  });

  it('accepts a code typed with a space', async () => {
    requireTwoFactor();
    const promptForCode = async () =>
      check.server.getStatus().twoFactorCode.replace(/.../, '$& ');

    expect(await listFailedRules({promptForCode})).toEqual([]);
  });

  it('sends no code when the input is empty', async () => {
    requireTwoFactor();

    expect(await listFailedRules({promptForCode: async () => ''})).toEqual([
      'sign-in',
    ]);
    expect(check.server.listRequests('/auth/2fa')).toEqual([]);
  });
});

describe('wrong-password', () => {
  it('fails a server that accepts any password', async () => {
    check.intercept('/auth/login', ({body}, forward) =>
      forward({body: {...body, password: ACCOUNT.password}}),
    );

    expect(await listFailedRules()).toEqual(['wrong-password']);
  });

  it('fails a refusal without remainingAttempts', async () => {
    check.changeResponse('/auth/login', 401, ({body}) => ({
      body: {...body, remainingAttempts: undefined},
    }));

    expect(await listFailedRules()).toEqual(['wrong-password']);
  });
});

it('fails refresh when the new access token does not work', async () => {
  check.changeBody('/auth/refresh', () => ({accessToken: 'unusable'}));

  expect(await listFailedRules()).toEqual(['refresh']);
});

it('fails token-rotation when a refresh token works only once', async () => {
  check.changeBody('/auth/refresh', (body, request) => {
    check.server
      .getOrganization()
      .refreshTokens.delete(request.body.refreshToken);
  });

  expect(await listFailedRules()).toEqual(['token-rotation']);
});

describe('read-routes', () => {
  it.each([
    ['GET /templates', {items: [{id: 'leave'}]}],
    ['GET /approvals/', {createdAt: '2027-01-11 09:30:00'}],
    ['GET /events', {cursor: 7}],
  ])('fails %s with %j', async (route, changes) => {
    check.changeBody(route, () => changes);

    expect(await listFailedRules()).toEqual(['read-routes']);
  });

  it('reads the routes of a module once it is enabled', async () => {
    check.server.updateSettings({modules: {board: true}});
    check.changeBody('GET /boards/.+/posts/', () => ({bodyHtml: undefined}));

    expect(await listFailedRules()).toEqual(['read-routes']);
  });

  it('warns about a route for which the account has no item', async () => {
    const report = await check.runWithAccount({accounts: [ACCOUNTS[2]]});

    expect(getResult(report, 'read-routes').findings).toMatchObject([
      {severity: 'warn', request: 'GET /approvals/{id}'},
      {severity: 'warn', request: 'GET /attachments/{id}'},
    ]);
  });
});

describe('paging', () => {
  it('fails a second page that repeats the first', async () => {
    check.intercept('GET /members.*page=2&', async ({url}, forward) => {
      const response = await forward({url: url.replace('page=2', 'page=1')});
      return {...response, body: {...response.body, page: 2}};
    });

    expect(await listFailedRules()).toEqual(['paging']);
  });

  it('fails a totalCount that counts only the page', async () => {
    check.changeBody('GET /members', ({items}) => ({totalCount: items.length}));

    expect(await listFailedRules()).toEqual(['paging']);
  });
});

it("fails box-contents for another member's document in drafted", async () => {
  check.changeBody('box=drafted', ({items}) => ({
    items: items.map(item => ({...item, drafterId: 'taemin.oh'})),
  }));

  expect(await listFailedRules()).toEqual(['box-contents']);
});

it('fails box-order for urgent documents that come last', async () => {
  check.changeBody('box=pending', ({items}) => ({
    items: items.map(item => ({...item, urgent: !item.urgent})),
  }));

  expect(await listFailedRules()).toEqual(['box-order']);
});

describe('disabled-modules', () => {
  it('fails a disabled module that serves data', async () => {
    check.changeResponse('GET /boards$', 403, () => ({
      status: 200,
      body: {items: []},
    }));

    expect(await listFailedRules()).toEqual(['disabled-modules']);
  });

  it('only warns about a disabled module that answers 404', async () => {
    check.changeResponse('GET /boards', 403, () => ({status: 404}));

    expect(
      getResult(await check.runWithAccount(), 'disabled-modules').status,
    ).toBe('warn');
  });
});

describe('sign-out', () => {
  it('fails when the refresh token stays valid', async () => {
    check.intercept('/auth/logout', (request, forward) =>
      forward({body: {refreshToken: 'other'}}),
    );

    expect(await listFailedRules()).toEqual(['sign-out']);
  });

  it('passes a server without the optional route', async () => {
    check.intercept('/auth/logout', () => ({
      status: 404,
      body: Buffer.alloc(0),
    }));

    expect(await listFailedRules()).toEqual([]);
  });
});

describe('secrets', () => {
  it('redacts a password that the server echoes', async () => {
    const password = 'pa"ss\\word 암호';
    check.changeResponse('/auth/login', 401, (response, {body}) => ({
      status: 500,
      body: {code: 'internal_error', message: `Cannot verify ${body.password}`},
    }));

    const report = await check.runWithAccount({
      accounts: [{...ACCOUNT, password}],
    });

    expect(getResult(report, 'sign-in').findings[0].actual).toContain(
      '"Cannot verify [redacted]"',
    );
  });

  it('redacts a token that the server echoes', async () => {
    check.changeResponse('GET /templates', 200, (response, {headers}) => ({
      status: 500,
      body: {code: 'internal_error', message: headers.authorization},
    }));

    const report = await check.runWithAccount();

    expect(getResult(report, 'read-routes').findings[0].actual).toContain(
      '"Bearer [redacted]"',
    );
  });

  it('prints no part of a token that has the wrong type', async () => {
    check.changeBody('/auth/login', ({accessToken}) => ({
      accessToken: {value: accessToken},
    }));

    const report = await check.runWithAccount();

    expect(listRules(report, 'fail')).toEqual(['sign-in']);
    expect(JSON.stringify(report)).not.toMatch(/access-|refresh-/);
  });
});
