import {screen} from '@testing-library/react-native';
import {TEST_PASSWORD} from '../../dev/mock-server/testAccounts';
import {enterPin, tap, typeInto} from './user';

export const connectTo = async address => {
  await typeInto('Organization code or server address', address);
  await tap('Connect');
};

export const submitCredentials = async (
  userId = 'jiwoo.kim',
  password = TEST_PASSWORD,
) => {
  await typeInto('User ID', userId);
  await typeInto('Password', password);
  await tap('Sign in');
};

export const createPin = async pin => {
  await screen.findByText('Create a PIN');
  await enterPin(pin);
  await enterPin(pin);
};

export const enterWrongPins = async count => {
  for (let attempt = 0; attempt < count; attempt += 1) {
    await enterPin('000001');
  }
};

export const enterWrongCodes = async (server, count) => {
  for (let attempt = 1; attempt <= count; attempt += 1) {
    await typeInto(
      'Code',
      server.getStatus().twoFactorCode === '000000' ? '000001' : '000000',
    );
    await screen.findByText(
      attempt < 5
        ? new RegExp(`^${5 - attempt} attempts? left`)
        : /Too many wrong codes/,
    );
  }
};

export const signOut = async () => {
  await tap('Settings');
  await tap('Sign out');
  await tap('Sign out');
  await screen.findByText('Connect to your organization');
};
