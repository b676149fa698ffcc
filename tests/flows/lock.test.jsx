import {act, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {approve, openDocument, UPS_TITLE} from '../support/approvalSteps';
import {setUpApp} from '../support/setUpApp';
import {enterWrongPins} from '../support/signInSteps';
import {enterPin, tap, typeInto, waitForSheetToClose} from '../support/user';

const PAST_TIMEOUT_MS = 301 * 1000;

const app = setUpApp();

describe('timeout', () => {
  beforeEach(() => app.launchSignedIn());

  it('stays unlocked within the timeout', async () => {
    await app.leaveAndReturn(200 * 1000);

    expect(screen.queryByText('Enter your PIN')).toBeNull();
  });

  it('locks when the clock was set back', async () => {
    await app.setAppState('background');
    app.platform.clock.shiftWallClock(-60 * 60 * 1000);

    await app.setAppState('active');

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });

  it('shows only the lock while a sheet is open', async () => {
    await openDocument();
    await tap('Approve');

    await app.leaveAndReturn(PAST_TIMEOUT_MS);

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
    expect(
      screen.queryByText('Approve this document?', {
        includeHiddenElements: true,
      }),
    ).toBeNull();
    expect(screen.queryByText(UPS_TITLE)).toBeNull();
  });

  it('announces nothing from under the lock', async () => {
    await app.leaveAndReturn(PAST_TIMEOUT_MS);
    AccessibilityInfo.announceForAccessibility.mockClear();

    await app.setConnected(false);
    await screen.findByText('Offline – read only', {
      includeHiddenElements: true,
    });

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  it('brings a sheet back with its typed comment', async () => {
    await openDocument();
    await tap('Approve');
    await typeInto('Comment (optional)', 'Checked');
    await app.leaveAndReturn(PAST_TIMEOUT_MS);

    await enterPin();

    expect(await screen.findByDisplayValue('Checked')).toBeOnTheScreen();
  });
});

describe('PIN', () => {
  beforeEach(async () => {
    await app.storeSession();
    await app.launch();
  });

  it('unlocks with the keypad, after a corrected digit', async () => {
    for (const key of ['1', '3', '8', 'Delete digit', '5', '7', '9', '0']) {
      await tap(key);
    }

    expect(await screen.findByText(UPS_TITLE)).toBeOnTheScreen();
  });

  it('counts wrong PINs across a relaunch', async () => {
    await enterWrongPins(4);
    await app.relaunch();

    await enterWrongPins(1);

    expect(await screen.findByText(/Too many wrong PINs/)).toBeOnTheScreen();
  });

  it('resets the count after a correct PIN', async () => {
    await enterWrongPins(4);
    await enterPin();
    await app.relaunch();

    await enterWrongPins(1);

    expect(screen.getByText('Wrong PIN. 4 attempts left.')).toBeOnTheScreen();
  });

  it('stays locked when the attempt cannot be stored', async () => {
    app.platform.secureStore.failOnce('setItem', 'lock');

    await enterPin();

    expect(
      await screen.findByText('Couldn’t save on this phone'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });

  it('ends the session on Forgot PIN', async () => {
    await tap('Forgot PIN?');
    await tap('Sign in again');

    expect(
      await screen.findByText('Sign in to set a new PIN.'),
    ).toBeOnTheScreen();
    expect(app.platform.secureStore.entries.has('session')).toBe(false);
  });
});

it('follows the number of attempts in the policy', async () => {
  app.server.updateSettings({policy: {maxPinAttempts: 2}});
  await app.storeSession();
  await app.launch();

  await enterWrongPins(2);

  expect(await screen.findByText(/Too many wrong PINs/)).toBeOnTheScreen();
});

describe('reauthentication', () => {
  beforeEach(() =>
    app.server.updateSettings({policy: {reauthOnApproval: true}}),
  );

  it('sends nothing while the PIN is wrong', async () => {
    await app.launchSignedIn();
    await openDocument();
    await approve();

    await enterWrongPins(1);

    expect(app.server.listRequests('/approve')).toEqual([]);
  });

  it('approves after the PIN', async () => {
    await app.launchSignedIn();
    await openDocument();
    await approve();

    await enterPin();

    expect(await screen.findByText('Next document (11)')).toBeOnTheScreen();
  });

  it('approves after biometrics', async () => {
    await app.launchSignedIn('jiwoo.kim', {hasBiometrics: true});
    await act(async () => app.platform.biometrics.answerPrompt('cancelled'));
    await openDocument();
    await approve();

    await act(async () => app.platform.biometrics.answerPrompt('success'));

    expect(await screen.findByText('Next document (11)')).toBeOnTheScreen();
  });

  it('sends nothing when the sheet is closed before the prompt succeeds', async () => {
    await app.launchSignedIn('jiwoo.kim', {hasBiometrics: true});
    await act(async () => app.platform.biometrics.answerPrompt('cancelled'));
    await openDocument();
    await approve();

    await tap('Close');
    await act(async () => app.platform.biometrics.answerPrompt('success'));
    await waitForSheetToClose();

    expect(
      app.platform.transportLog.filter(entry => entry.endsWith('/approve')),
    ).toEqual([]);
  });

  it('asks before a rejection', async () => {
    await app.launchSignedIn();
    await openDocument();
    await tap('Reject');
    await typeInto('Comment for Minjun Park', 'Too expensive');

    await tap('Reject');

    expect(await screen.findByText('Confirm it’s you')).toBeOnTheScreen();
  });

  it('shares its attempts with the lock screen', async () => {
    await app.launchSignedIn();
    await openDocument();
    await approve();
    await enterWrongPins(2);
    await app.relaunch();

    await enterWrongPins(1);

    expect(screen.getByText('Wrong PIN. 2 attempts left.')).toBeOnTheScreen();
  });
});
