import {screen} from '@testing-library/react-native';
import {StatusBar} from 'react-native';
import {UPS_TITLE} from '../support/approvalSteps';
import {setUpApp} from '../support/setUpApp';
import {tap} from '../support/user';

const app = setUpApp();

const FailingWebView = () => {
  throw new Error('Simulated render failure');
};

beforeEach(async () => {
  // React logs the error that a boundary catches.
  console.error.mockImplementation(() => {});
  app.platform.WebView = FailingWebView;
  await app.launchSignedIn();
  await tap(new RegExp(`^${UPS_TITLE},`));
  await screen.findByText(/^This screen could not be shown/);
});

it('shows dark status bar icons on its light background', () => {
  expect(screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle).toBe(
    'dark-content',
  );
});

it('returns to the box on Retry after a screen threw', async () => {
  await tap('Retry');

  expect(await screen.findByText('Pending 12')).toBeOnTheScreen();
});

it('shows the lock on Retry when the timeout elapsed meanwhile', async () => {
  await app.leaveAndReturn(301 * 1000);

  await tap('Retry');

  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  expect(screen.queryByText(UPS_TITLE)).toBeNull();
});
