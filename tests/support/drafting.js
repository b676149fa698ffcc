import {act, fireEvent, screen} from '@testing-library/react-native';
import {getTopLayer, tap, typeInto, waitForSheetToClose} from './user';

/** A member with no documents. */
export const DRAFTER_ID = 'haneul.seo';

export const RECEIPT = {
  name: 'receipt.pdf',
  mimeType: 'application/pdf',
  bytes: Buffer.from('receipt bytes'),
};

/** Opens a template or a local draft from Home. `name` starts its row. */
export const openForm = async name => {
  await tap(/^(New draft|기안하기)$/);
  await tap(new RegExp(`^${name},`));
  await screen.findByLabelText(/^(Title|제목)$/);
};

const chooseOption = async (label, option) => {
  await tap(new RegExp(`^${label},`));
  await tap(option, 'radio');
  await waitForSheetToClose();
};

const chooseDate = async (label, calendarDate) => {
  await tap(new RegExp(`^${label},`));
  await act(async () =>
    fireEvent(
      getTopLayer().getByTestId('date-time-picker'),
      'change',
      new Date(`${calendarDate}T00:00:00Z`),
    ),
  );
  await tap('Done');
};

export const attachFiles = async (platform, files) => {
  platform.filePicker.chooseFiles = async () => files;
  await tap('Add attachment');
  await tap('Choose files');
  await waitForSheetToClose();
};

/** Fills in the required inputs of an open Expense report. */
export const fillExpenseReport = async title => {
  await typeInto('Title', title);
  await typeInto('Amount', '1,250,000');
  await chooseOption('Account', 'Printing');
  await chooseDate('Date of payment', '2027-01-15');
};

export const confirmSubmit = async () => {
  await tap('Submit');
  await screen.findByText('Submit this document?');
  await tap('Submit');
};

export const listDocumentsOf = (server, drafterId = DRAFTER_ID) =>
  [...server.getOrganization().documents.values()].filter(
    document => document.drafterId === drafterId,
  );
