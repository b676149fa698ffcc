import {screen} from '@testing-library/react-native';
import {approve, openDocument, UPS_TITLE} from '../support/approvalSteps';
import {tapLabel} from '../support/calendar';
import {reshapeResponses} from '../support/foreignServer';
import {BASE_URL, setUpApp} from '../support/setUpApp';
import {connectTo, submitCredentials} from '../support/signInSteps';
import {enterPin, tap} from '../support/user';

const app = setUpApp();

const INVALID_RESPONSE_TITLE = 'Unexpected answer from the server';
const PROXY_PAGE = {
  status: 200,
  body: '<html><body>Sign in to the proxy</body></html>',
};
const REDIRECT = {
  status: 302,
  headers: {Location: `${BASE_URL}/sso`},
  body: 'Found',
};

/** Merges `changes` into every object of a response that has the properties of `selector`. */
const changeObjects = (selector, changes) =>
  reshapeResponses(app.server, object =>
    Object.entries(selector).every(([name, value]) => object[name] === value)
      ? {...object, ...changes}
      : object,
  );

const addFault = (route, fault) =>
  app.server.addFault({route, count: Infinity, ...fault});

describe('unknown enum values', () => {
  it('shows an unknown status as sent, and offers no action', async () => {
    changeObjects({id: 'ups'}, {status: 'on_hold'});
    await app.launchSignedIn();

    await app.openLink('dojang://approval/ups');

    await screen.findByText('History');
    expect(screen.getByText('on_hold')).toBeOnTheScreen();
    expect(screen.queryByText('Approve')).toBeNull();
  });

  it('names an unknown step state as sent', async () => {
    changeObjects({approverId: 'taemin.oh'}, {state: 'delegated'});
    await app.launchSignedIn();

    await openDocument();

    expect(
      screen.getByLabelText(/^Taemin Oh, Team lead, delegated/),
    ).toBeOnTheScreen();
  });

  it('shows the value of an unknown field type as text', async () => {
    changeObjects({key: 'amount'}, {type: 'currency'});
    await app.launchSignedIn();

    await openDocument();

    expect(screen.getByText('8400000 KRW')).toBeOnTheScreen();
  });

  it('ignores an unknown module', async () => {
    changeObjects({key: 'ai'}, {key: 'chat'});

    await app.launchSignedIn();

    expect(await screen.findByText(UPS_TITLE)).toBeOnTheScreen();
  });

  it('asks for the code of an unknown two-factor method', async () => {
    app.server.updateSettings({policy: {require2fa: true}});
    changeObjects({method: 'sms'}, {method: 'kakao'});
    await app.storeProfile();
    await app.launch();

    await submitCredentials();

    expect(await screen.findByLabelText('Code')).toBeOnTheScreen();
    expect(screen.queryAllByText(/kakao/).length).toBe(0);
  });

  it("shows the server's message for an unknown error code", async () => {
    addFault('POST /approvals/ups/approve', {
      status: 422,
      body: {code: 'budget_closed', message: 'The budget year is closed.'},
    });
    await app.launchSignedIn();
    await openDocument();

    await approve();

    expect(
      await screen.findByText('The budget year is closed.'),
    ).toBeOnTheScreen();
  });
});

describe('parallel steps', () => {
  const openParallelDocument = async () => {
    app.server.submitDocument({
      id: 'parallel',
      title: 'New badge',
      approverIds: ['taemin.oh', 'haneul.seo', 'jiwoo.kim'],
    });
    Object.assign(app.server.getDocument('parallel').line[1], {
      order: 1,
      state: 'current',
    });
    await app.launchSignedIn('haneul.seo');
    await openDocument('New badge');
  };

  it('keeps the document with the other parallel approver', async () => {
    await openParallelDocument();

    await approve();

    await screen.findByLabelText(/^Haneul Seo, Parallel.*, Approved/);
    expect(
      screen.getByLabelText(/^Taemin Oh, Parallel.*, Now/),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText(/^Jiwoo Kim, Director, Waiting/),
    ).toBeOnTheScreen();
  });
});

describe('apiVersion', () => {
  it.each([
    ['2.0', 'Not a supported groupware server'],
    ['10.1', 'Not a supported groupware server'],
    ['1.7', 'Is this your organization?'],
  ])('answers %s at setup with "%s"', async (apiVersion, text) => {
    changeObjects({apiVersion: '1.0'}, {apiVersion});
    await app.launch();

    await connectTo('HANUL');

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('keeps the last profile when the major version changes later', async () => {
    await app.storeSession();
    changeObjects({apiVersion: '1.0'}, {apiVersion: '2.0', modules: []});

    await app.launch();
    await enterPin();

    expect(await screen.findByText(UPS_TITLE)).toBeOnTheScreen();
  });
});

describe('a response of the wrong shape', () => {
  // The first event poll would refresh the box without a tap on Retry.
  beforeEach(() => app.server.updateSettings({eventsEnabled: false}));

  it.each([
    ["a proxy's HTML page", PROXY_PAGE],
    ['a redirect', REDIRECT],
    ['a bare array', {status: 200, body: []}],
  ])('loads the box on Retry after %s', async (name, fault) => {
    addFault('GET /approvals$', fault);
    await app.launchSignedIn();
    await screen.findByText(INVALID_RESPONSE_TITLE);

    app.server.clearFaults();
    await tap('Retry');

    expect(await screen.findByText(UPS_TITLE)).toBeOnTheScreen();
  });

  it.each([
    ['GET /approvals/ups', new RegExp(`^${UPS_TITLE},`)],
    ['GET /templates', 'New draft'],
    ['GET /mail', /^Mail/],
    ['GET /boards', 'Board'],
    ['GET /departments', 'Contacts'],
  ])('offers Retry when %s is an HTML page', async (route, label) => {
    addFault(route, PROXY_PAGE);
    await app.launchSignedIn();

    await tapLabel(label);

    expect(await screen.findByText(INVALID_RESPONSE_TITLE)).toBeOnTheScreen();
    expect(screen.getByText('Retry')).toBeOnTheScreen();
  });

  it('does not count an HTML page as an approval', async () => {
    addFault('POST /approvals/ups/approve', PROXY_PAGE);
    await app.launchSignedIn();
    await openDocument();

    await approve();

    expect(await screen.findByText(INVALID_RESPONSE_TITLE)).toBeOnTheScreen();
  });

  it('does not count an HTML page as a deleted draft', async () => {
    addFault('DELETE /approvals', PROXY_PAGE);
    await app.launchSignedIn();
    await app.openLink('dojang://approval/advising-guide');

    await tap('Delete');
    await tap('Delete');

    expect(await screen.findByText(INVALID_RESPONSE_TITLE)).toBeOnTheScreen();
  });

  it('does not save an HTML page as an attachment', async () => {
    addFault('GET /attachments', PROXY_PAGE);
    await app.launchSignedIn();
    await openDocument();

    await tapLabel(/^Three quotes compared/);

    expect(
      await screen.findByText(new RegExp(INVALID_RESPONSE_TITLE)),
    ).toBeOnTheScreen();
    expect(app.platform.fileSystem.openedFiles).toEqual([]);
  });

  it('keeps the session when a refresh is an HTML page', async () => {
    await app.storeSession();
    app.server.expireAccessTokens();
    addFault('POST /auth/refresh', PROXY_PAGE);
    await app.launch();
    await enterPin();
    await screen.findByText(INVALID_RESPONSE_TITLE);

    app.server.clearFaults();
    await tap('Retry');

    expect(await screen.findByText(UPS_TITLE)).toBeOnTheScreen();
  });

  it('refuses a server whose discovery redirects', async () => {
    addFault('GET /discovery', REDIRECT);
    await app.launch();

    await connectTo('HANUL');

    expect(
      await screen.findByText('Not a supported groupware server'),
    ).toBeOnTheScreen();
  });
});
