import {screen} from '@testing-library/react-native';
import {
  confirmSubmit,
  DRAFTER_ID,
  fillExpenseReport,
  listDocumentsOf,
  openForm,
} from '../support/drafting';
import {setUpApp} from '../support/setUpApp';
import {tap} from '../support/user';

const app = setUpApp();

it('lists a submitted draft of an empty account in Drafted, in progress and with its approver', async () => {
  app.server.updateTemplate('expense', {defaultApproverIds: ['taemin.oh']});
  await app.launchSignedIn(DRAFTER_ID);
  await openForm('Expense report');
  await fillExpenseReport('Poster printing');

  await confirmSubmit();
  await screen.findByText('Withdraw');
  await tap('Back');
  await tap('Drafted', 'tab');

  expect(
    await screen.findByLabelText(
      /^Poster printing, In progress, With Taemin Oh, Expense report/,
    ),
  ).toBeOnTheScreen();
  expect(listDocumentsOf(app.server)).toMatchObject([
    {
      status: 'in_progress',
      fieldValues: {
        amount: '1250000',
        account: 'Printing',
        paymentDate: '2027-01-15',
      },
    },
  ]);
});
