import {act, screen} from '@testing-library/react-native';
import {BackHandler, Modal} from 'react-native';
import SheetModal from 'react-native-modal';
import {approve, openDocument, UPS_TITLE} from '../support/approvalSteps';
import {setUpApp} from '../support/setUpApp';
import {connectTo} from '../support/signInSteps';
import {enterPin, tap, waitForSheetToClose} from '../support/user';

const PAST_TIMEOUT_MS = 301 * 1000;

const app = setUpApp();
const listeners = new Set();

// Jest loads the iOS BackHandler, which discards its listeners.
beforeEach(() => {
  jest.spyOn(BackHandler, 'exitApp').mockClear();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((eventName, listener) => {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    });
});

/** As on Android: an open modal takes the press, or else the newest listener that returns true. */
const pressBack = () =>
  act(async () => {
    const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
    if (modal) {
      modal.props.onRequestClose();
    } else if (![...listeners].reverse().some(listener => listener())) {
      BackHandler.exitApp();
    }
  });

it('returns from the confirmation of a server to its address', async () => {
  await app.launch();
  await connectTo('HANUL');
  await screen.findByText('Trust and continue');

  await pressBack();

  expect(screen.getByDisplayValue('HANUL')).toBeOnTheScreen();
});

it('exits from the lock, and keeps the screen under it', async () => {
  await app.launchSignedIn();
  await openDocument();
  await app.leaveAndReturn(PAST_TIMEOUT_MS);

  await pressBack();

  expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
  await enterPin();
  expect(screen.getByText('History')).toBeOnTheScreen();
});

it('returns from a document to the box after an unlock', async () => {
  await app.launchSignedIn();
  await openDocument();

  await pressBack();

  expect(await screen.findByText('Pending 12')).toBeOnTheScreen();
});

it.each([
  ['selection mode', 'Select documents'],
  ['search', 'Search'],
])('leaves %s and stays in the box', async (description, buttonName) => {
  await app.launchSignedIn();
  await screen.findByText(UPS_TITLE);
  await tap(buttonName);

  await pressBack();

  expect(screen.getByText('New draft')).toBeOnTheScreen();
  expect(BackHandler.exitApp).not.toHaveBeenCalled();
});

it('closes a sheet and stays on its screen', async () => {
  await app.launchSignedIn();
  await openDocument();
  await tap('Approve');

  await pressBack();
  await waitForSheetToClose();

  expect(screen.getByText('History')).toBeOnTheScreen();
});

it('does not close a sheet during its request', async () => {
  await app.launchSignedIn();
  await openDocument();
  app.server.addFault({
    route: '/approve$',
    holdRequestUntil: new Promise(() => {}),
  });
  await approve();

  await pressBack();

  expect(screen.UNSAFE_getByType(SheetModal).props.isVisible).toBe(true);
});
