import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {UPS_TITLE} from '../support/approvalSteps';
import {setUpApp} from '../support/setUpApp';
import {
  createPin,
  enterWrongPins,
  submitCredentials,
} from '../support/signInSteps';
import {enterPin, tap} from '../support/user';

const app = setUpApp();

const answerPrompt = outcome =>
  act(async () => app.platform.biometrics.answerPrompt(outcome));

const launchWithBiometrics = async () => {
  await app.storeSession('jiwoo.kim', {hasBiometrics: true});
  await app.launch();
};

describe('lock setup', () => {
  const setUpLock = async () => {
    app.platform.biometrics.setType('fingerprint');
    await app.storeProfile();
    await app.launch();
    await submitCredentials();
    await createPin();
  };

  it('turns biometrics on for the next launch', async () => {
    await setUpLock();

    await tap('Turn on');
    await screen.findByText(UPS_TITLE);
    await app.relaunch();

    expect(app.platform.biometrics.isPromptOpen()).toBe(true);
  });

  it('makes no offer when the policy forbids biometrics', async () => {
    app.server.updateSettings({policy: {biometricAllowed: false}});

    await setUpLock();

    expect(await screen.findByText(UPS_TITLE)).toBeOnTheScreen();
  });
});

it('unlocks after a successful prompt', async () => {
  await launchWithBiometrics();

  await answerPrompt('success');

  expect(await screen.findByText(UPS_TITLE)).toBeOnTheScreen();
});

it.each(['cancelled', 'failed'])(
  'stays on the PIN after a %s prompt',
  async outcome => {
    await launchWithBiometrics();

    await answerPrompt(outcome);

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  },
);

it.each(['inactive', 'background'])(
  'prompts once with a timeout of 0 when the prompt makes the app %s',
  async appState => {
    app.server.updateSettings({policy: {lockTimeoutSec: 0}});
    await launchWithBiometrics();

    await app.setAppState(appState);
    await answerPrompt('success');
    await app.setAppState('active');

    expect(app.platform.biometrics.promptCount).toBe(1);
    expect(screen.queryByText('Enter your PIN')).toBeNull();
  },
);

it('requires the PIN after a new enrollment', async () => {
  await app.storeSession('jiwoo.kim', {hasBiometrics: true});
  app.platform.biometrics.enrollAnother();

  await app.launch();

  expect(
    await screen.findByText(/The biometrics on this phone changed/),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Unlock with fingerprint')).toBeNull();
});

it('deletes the biometric key when the policy changes', async () => {
  await launchWithBiometrics();
  await answerPrompt('success');
  app.server.updateSettings({policy: {biometricAllowed: false}});

  await app.leaveAndReturn();

  await waitFor(() =>
    expect(app.platform.biometrics.entries.has('key')).toBe(false),
  );
});

describe('Settings', () => {
  const toggleBiometrics = async isOn => {
    await tap('Settings');
    await act(async () =>
      fireEvent(
        screen.getByLabelText('Unlock with fingerprint'),
        'valueChange',
        isOn,
      ),
    );
  };

  it('turns biometrics on only after the PIN', async () => {
    app.platform.biometrics.setType('fingerprint');
    await app.launchSignedIn();
    await toggleBiometrics(true);
    const hadKeyBeforePin = app.platform.biometrics.entries.has('key');

    await enterPin();

    expect(hadKeyBeforePin).toBe(false);
    await waitFor(() =>
      expect(app.platform.biometrics.entries.has('key')).toBe(true),
    );
  });

  it('turns biometrics off', async () => {
    await launchWithBiometrics();
    await answerPrompt('success');

    await toggleBiometrics(false);
    await app.relaunch();

    expect(app.platform.biometrics.isPromptOpen()).toBe(false);
  });
});

it('locks after an absence that began while the prompt was finishing', async () => {
  await launchWithBiometrics();
  await app.setAppState('background');
  await answerPrompt('success');

  await app.advanceClock(301 * 1000);
  await app.setAppState('active');

  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
});

it('resets the count of wrong PINs', async () => {
  await launchWithBiometrics();
  await enterWrongPins(4);
  await answerPrompt('success');
  await app.relaunch();

  await enterWrongPins(1);

  expect(screen.getByText('Wrong PIN. 4 attempts left.')).toBeOnTheScreen();
});
