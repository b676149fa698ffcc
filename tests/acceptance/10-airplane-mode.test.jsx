import {screen} from '@testing-library/react-native';
import {
  openDocument,
  UPS_TITLE,
  waitForPrefetch,
} from '../support/approvalSteps';
import {setUpApp} from '../support/setUpApp';
import {enterPin} from '../support/user';

const app = setUpApp();

beforeEach(async () => {
  await app.launchSignedIn();
  await waitForPrefetch(app.platform);
  await app.setConnected(false);
  await app.relaunch();
  await enterPin();
});

it('shows the cached box under the offline banner, with the time of its update', () => {
  expect(screen.getByText(UPS_TITLE)).toBeOnTheScreen();
  expect(screen.getByText('Offline – read only')).toBeOnTheScreen();
  expect(screen.getByText(/^Updated .*\d:\d\d/)).toBeOnTheScreen();
});

it('disables the actions of a cached document, and says why', async () => {
  await openDocument();

  expect(screen.getByRole('button', {name: 'Approve'})).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Reject'})).toBeDisabled();
  expect(
    screen.getByText(/Connect to your organization’s network/),
  ).toBeOnTheScreen();
});
