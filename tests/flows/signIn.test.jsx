import {screen} from '@testing-library/react-native';
import {UPS_TITLE} from '../support/approvalSteps';
import {setUpApp} from '../support/setUpApp';
import {createPin, submitCredentials} from '../support/signInSteps';
import {enterPin, tap, typeInto} from '../support/user';

const app = setUpApp();

beforeEach(async () => {
  await app.storeProfile();
  await app.launch();
});

describe('credentials', () => {
  it('shows the remaining attempts, without trying a token refresh', async () => {
    await submitCredentials('jiwoo.kim', 'wrong');

    expect(await screen.findByText('4 attempts left.')).toBeOnTheScreen();
    expect(app.server.listRequests('/auth/refresh')).toEqual([]);
  });

  it('says that the account is locked', async () => {
    app.server.getOrganization().failedSignInCounts.set('jiwoo.kim', 5);

    await submitCredentials();

    expect(await screen.findByText('Account locked')).toBeOnTheScreen();
  });

  it('says that the password has expired', async () => {
    await submitCredentials('eunwoo.bae');

    expect(
      await screen.findByText('Your password has expired'),
    ).toBeOnTheScreen();
  });

  it('names the empty fields', async () => {
    await tap('Sign in');

    expect(await screen.findByText('Enter your user ID')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password')).toBeOnTheScreen();
  });

  it('ignores spaces around the user ID', async () => {
    await submitCredentials(' jiwoo.kim ');

    expect(await screen.findByText('Create a PIN')).toBeOnTheScreen();
  });

  it('says when the tokens cannot be stored', async () => {
    app.platform.secureStore.failOnce('setItem', 'session');

    await submitCredentials();

    expect(
      await screen.findByText('Couldn’t save on this phone'),
    ).toBeOnTheScreen();
  });
});

describe('two-factor', () => {
  beforeEach(async () => {
    app.server.updateSettings({policy: {require2fa: true}});
    await submitCredentials();
    await screen.findByText('Enter the code');
  });

  it('accepts a pasted code with a space', async () => {
    await typeInto(
      'Code',
      app.server.getStatus().twoFactorCode.replace(/.../, '$& '),
    );

    expect(await screen.findByText('Create a PIN')).toBeOnTheScreen();
  });

  it('offers no resend within 60 seconds', async () => {
    await app.advanceClock(30 * 1000);

    expect(
      await screen.findByText(/^Resend in [12]\d s|^Resend in 30 s/),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Resend code')).toBeNull();
  });

  it('starts the cooldown again after a resend', async () => {
    app.server.addFault({route: '/auth/2fa/resend', status: 204});
    await app.advanceClock(60 * 1000);

    await tap('Resend code');

    expect(await screen.findByText(/^Resend in (5\d|60) s/)).toBeOnTheScreen();
  });

  it('returns to Sign-in when the challenge has expired', async () => {
    app.server.getOrganization().challenges.clear();

    await typeInto('Code', '123456');

    expect(
      await screen.findByText('The code expired. Sign in again.'),
    ).toBeOnTheScreen();
  });
});

describe('lock setup', () => {
  beforeEach(async () => {
    await submitCredentials();
    await screen.findByText('Create a PIN');
  });

  it('leads to Home', async () => {
    await createPin();

    expect(await screen.findByText(UPS_TITLE)).toBeOnTheScreen();
  });

  it('refuses a sequence', async () => {
    await enterPin('123456');

    expect(
      screen.getByText('Don’t use a sequence such as 123456.'),
    ).toBeOnTheScreen();
  });

  it('starts again when the two PINs differ', async () => {
    await enterPin('135790');
    await enterPin('135791');

    expect(
      screen.getByText('The PINs don’t match. Start again.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Create a PIN')).toBeOnTheScreen();
  });

  it('returns to Sign-in when the app was terminated before a PIN was set', async () => {
    await app.relaunch();

    expect(
      screen.getByText('Sign in again to set your PIN.'),
    ).toBeOnTheScreen();
  });

  it('returns to Sign-in when the lock timeout passes before a PIN is set', async () => {
    await app.leaveAndReturn(301 * 1000);

    expect(
      await screen.findByText('Sign in again to set your PIN.'),
    ).toBeOnTheScreen();
  });
});
