import {screen} from '@testing-library/react-native';
import {BASE_URL, setUpApp} from '../support/setUpApp';
import {connectTo, submitCredentials} from '../support/signInSteps';
import {tap} from '../support/user';

const app = setUpApp();

it('refuses a server whose TLS key is not among its pins', async () => {
  app.server.serveKey('C');
  await app.launch();

  await connectTo('HANUL');

  expect(await screen.findByText('Certificate not trusted')).toBeOnTheScreen();
  expect(screen.queryByText('Trust and continue')).toBeNull();
});

it('sends a credential only after unpinned discovery, pinning and pinned discovery', async () => {
  await app.launch();

  await connectTo('HANUL');
  await tap('Trust and continue');
  await submitCredentials();
  await screen.findByText('Create a PIN');

  expect(app.platform.transportLog.slice(0, 5)).toEqual([
    `unpinned GET ${BASE_URL}/discovery`,
    'pin groupware.hanul.example',
    `GET ${BASE_URL}/discovery`,
    `GET ${BASE_URL}/logo.png`,
    `POST ${BASE_URL}/auth/login`,
  ]);
});
