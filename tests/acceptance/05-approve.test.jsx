import {screen} from '@testing-library/react-native';
import {setUpApp} from '../support/setUpApp';
import {tap} from '../support/user';

const app = setUpApp();

const approveOnlyDocument = async () => {
  app.server.submitDocument({
    title: 'New badge',
    approverIds: ['haneul.seo', 'taemin.oh'],
  });
  await app.launchSignedIn('haneul.seo');
  await screen.findByRole('tab', {name: 'Approval, 1'});
  await tap(/New badge/);
  await tap('Approve');
  await tap('Approve');
};

it('shows the next approver as current after an approval', async () => {
  await approveOnlyDocument();

  expect(
    await screen.findByLabelText(/^Taemin Oh, Team lead, Now/),
  ).toBeOnTheScreen();
});

it('lowers the pending badge by one', async () => {
  await approveOnlyDocument();

  await tap('Back to the box');

  expect(await screen.findByLabelText('Approval')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Approval, 1')).toBeNull();
});
