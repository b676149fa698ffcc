import {screen} from '@testing-library/react-native';
import {setUpApp} from '../support/setUpApp';
import {connectTo} from '../support/signInSteps';
import {tap} from '../support/user';

const app = setUpApp();

it('shows the organization of a valid code', async () => {
  await app.launch();

  await connectTo('HANUL');

  expect(await screen.findByText('Hanul University')).toBeOnTheScreen();
});

it('opens Sign-in once the organization is confirmed', async () => {
  await app.launch();
  await connectTo('HANUL');

  await tap('Trust and continue');

  expect(await screen.findByLabelText('User ID')).toBeOnTheScreen();
});
