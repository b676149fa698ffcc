import {screen} from '@testing-library/react-native';
import {setUpApp} from '../support/setUpApp';
import {enterWrongCodes, submitCredentials} from '../support/signInSteps';

const app = setUpApp();

beforeEach(async () => {
  app.server.updateSettings({policy: {require2fa: true}});
  await app.storeProfile();
  await app.launch();
  await submitCredentials();
});

it('asks for a code after correct credentials', async () => {
  expect(await screen.findByText('Enter the code')).toBeOnTheScreen();
});

it('returns to Sign-in after five wrong codes', async () => {
  await enterWrongCodes(app.server, 5);

  expect(screen.getByLabelText('User ID')).toBeOnTheScreen();
  expect(screen.queryByText('Enter the code')).toBeNull();
});
