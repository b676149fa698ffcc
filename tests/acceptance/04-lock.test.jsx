import {screen} from '@testing-library/react-native';
import {UPS_TITLE} from '../support/approvalSteps';
import {readStores} from '../support/readStores';
import {setUpApp} from '../support/setUpApp';
import {enterWrongPins} from '../support/signInSteps';

const SIX_MINUTES_MS = 6 * 60 * 1000;

const app = setUpApp();

beforeEach(async () => {
  await app.launchSignedIn();
  await screen.findByText(UPS_TITLE);
  await app.leaveAndReturn(SIX_MINUTES_MS);
});

it('locks after six minutes in the background', () => {
  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  expect(screen.queryByText(UPS_TITLE)).toBeNull();
});

it('wipes the session after five wrong PINs', async () => {
  await enterWrongPins(5);

  expect(await screen.findByText(/Too many wrong PINs/)).toBeOnTheScreen();
  expect(
    readStores(app.platform, ['secureStore', 'encryptedStore']),
  ).not.toMatch(/accessToken|pinHash|UPS units/);
});
