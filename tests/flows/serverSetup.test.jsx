import {screen, waitFor} from '@testing-library/react-native';
import {openDocument, UPS_TITLE} from '../support/approvalSteps';
import {setUpApp} from '../support/setUpApp';
import {connectTo, submitCredentials} from '../support/signInSteps';
import {enterPin, pullToRefresh, tap} from '../support/user';

const app = setUpApp();

describe('connecting', () => {
  beforeEach(() => app.launch());

  it('shows the key that it will pin', async () => {
    await connectTo('Https://GW.Example.com/');

    expect(
      await screen.findByText(app.server.keys.A.pin.match(/.{4}/g).join(' ')),
    ).toBeOnTheScreen();
  });

  it('refuses plain HTTP without a request', async () => {
    await connectTo('HTTP://gw.example.com');

    expect(await screen.findByText('HTTP is not secure')).toBeOnTheScreen();
    expect(app.platform.transportLog).toEqual([]);
  });

  it('reports a chain that does not validate as a certificate error', async () => {
    app.server.serveKey('selfSigned');

    await connectTo('HANUL');

    expect(
      await screen.findByText('Certificate not trusted'),
    ).toBeOnTheScreen();
  });

  it('reports a web server that is not a groupware', async () => {
    app.server.addFault({
      route: '/discovery',
      status: 200,
      body: '<html>Welcome</html>',
    });

    await connectTo('HANUL');

    expect(
      await screen.findByText('Not a supported groupware server'),
    ).toBeOnTheScreen();
  });

  it('offers Retry when the server is unreachable', async () => {
    app.server.addFault({route: '/discovery', disconnect: true});
    await connectTo('HANUL');
    await screen.findByText('Server unreachable');

    await tap('Retry');

    expect(await screen.findByText('Hanul University')).toBeOnTheScreen();
  });

  it('explains a host that the phone cannot pin', async () => {
    app.platform.certificatePinning.applyPins = () =>
      Promise.reject(new Error('Invalid domain'));

    await connectTo('HANUL');

    expect(
      await screen.findByText('This address can’t be secured'),
    ).toBeOnTheScreen();
  });

  it('asks for a restart when new pins would not be checked', async () => {
    app.platform.certificatePinning.requiresRestart = () => true;

    await connectTo('HANUL');

    expect(await screen.findByText('Restart Dojang')).toBeOnTheScreen();
  });

  it('does not fetch a logo from another origin', async () => {
    app.server.addFault({
      route: '/discovery',
      count: 2,
      rewriteBody: body => ({
        ...body,
        logoUrl: 'https://gw.example.com/logo.png',
      }),
    });

    await connectTo('HANUL');
    await screen.findByText('Hanul University');

    expect(app.server.listRequests('logo')).toEqual([]);
  });

  it('stores no server before the user trusts it', async () => {
    await connectTo('HANUL');
    await screen.findByText('Hanul University');

    await app.relaunch();

    expect(screen.getByText('Connect to your organization')).toBeOnTheScreen();
  });
});

it('keeps the path of the base URL in every call, refresh and download included', async () => {
  app.server.updateSettings({basePath: '/Mobile/api'});
  await app.launchSignedIn('jiwoo.kim', {
    baseUrl: 'https://gw.example.com/Mobile/api',
  });
  await openDocument();
  app.server.expireAccessTokens();

  await tap(/^Specification.pdf/);
  await waitFor(() =>
    expect(app.platform.fileSystem.openedFiles).toHaveLength(1),
  );

  expect(
    app.server.listRequests('^POST /Mobile/api/auth/refresh'),
  ).toHaveLength(1);
  expect(app.server.listRequests('^\\w+ (?!/Mobile/api/)')).toEqual([]);
});

describe('pins', () => {
  it('applies them before the first request of a launch', async () => {
    await app.storeSession();
    app.platform.transportLog.length = 0;

    await app.launch();

    expect(app.platform.transportLog[0]).toBe('pin groupware.hanul.example');
  });

  it('connects silently when the server moves to its backup key', async () => {
    await app.storeSession();
    app.server.serveKey('B');

    await app.launch();
    await enterPin();

    expect(await screen.findByText(UPS_TITLE)).toBeOnTheScreen();
  });

  it('learns the next key from a pinned discovery', async () => {
    await app.storeSession();
    app.server.serveKey('B');
    app.server.advertiseKeys(['B', 'C']);
    await app.launch();
    await waitFor(() =>
      expect(app.platform.keyValueStore.entries.get('profile')).toContain(
        app.server.keys.C.pin,
      ),
    );
    await app.terminate();
    app.server.serveKey('C');
    app.server.submitDocument({title: 'After the rotation'});

    await app.launch();
    await enterPin();

    expect(await screen.findByText('After the rotation')).toBeOnTheScreen();
  });

  it('sends no token to a key that was never pinned', async () => {
    await app.storeSession();
    app.server.serveKey('C');
    app.server.advertiseKeys(['C', 'B']);

    await app.launch();
    await enterPin();
    await screen.findByText('Change server');
    await pullToRefresh();

    expect(
      app.server.listRequests().filter(({headers}) => headers.authorization),
    ).toEqual([]);
  });

  it('sends no password to a key that was never pinned', async () => {
    await app.storeProfile();
    app.server.serveKey('C');
    await app.launch();

    await submitCredentials();

    expect(
      await screen.findByText('Certificate not trusted'),
    ).toBeOnTheScreen();
    expect(app.server.listRequests('/auth/login')).toEqual([]);
  });

  it('leaves a mismatch through Change server', async () => {
    await app.storeSession();
    app.server.serveKey('C');
    await app.launch();
    await enterPin();

    await tap('Change server');
    await tap('Change server');

    expect(
      await screen.findByText('Connect to your organization'),
    ).toBeOnTheScreen();
  });
});
