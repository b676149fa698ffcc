import {act, fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {
  waitForRequestCount,
  waitForTextToLeave,
} from '../support/approvalSteps';
import {
  attachFiles,
  confirmSubmit,
  DRAFTER_ID,
  fillExpenseReport,
  listDocumentsOf,
  openForm,
  RECEIPT,
} from '../support/drafting';
import {setUpApp} from '../support/setUpApp';
import {getTopLayer, tap, typeInto} from '../support/user';

const app = setUpApp();
const ROUTE = 'POST /approvals$';

const openProposalForm = async () => {
  app.server.updateTemplate('general', {defaultApproverIds: ['taemin.oh']});
  await app.launchSignedIn(DRAFTER_ID);
  await openForm('General proposal');
  await typeInto('Title', 'New badge');
};

const openOwnDocument = async title => {
  await app.launchSignedIn('seoyeon.lee');
  await tap('Drafted', 'tab');
  await tap(new RegExp(`^${title},`));
};

describe('validation', () => {
  it('shows each problem at its input', async () => {
    app.server.updateTemplate('expense', {defaultApproverIds: []});
    await app.launchSignedIn(DRAFTER_ID);
    await openForm('Expense report');
    await typeInto('Title', '가'.repeat(201));
    await typeInto('Amount', '1,5');

    await tap('Submit');

    expect(
      await screen.findByText('Use 200 characters or fewer'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^Enter only a number/)).toBeOnTheScreen();
    expect(screen.getAllByText('Required')).toHaveLength(2);
    expect(screen.getByText('Add at least one approver')).toBeOnTheScreen();
  });

  it('shows an error of the server until its field is edited', async () => {
    await app.launchSignedIn(DRAFTER_ID);
    await openForm('Expense report');
    await fillExpenseReport('Posters');
    app.server.addFault({
      route: ROUTE,
      status: 422,
      body: {
        code: 'validation_failed',
        fieldErrors: {amount: 'Over the budget'},
      },
    });
    await tap('Save');
    await screen.findByText('Over the budget');

    await typeInto('Amount', '0.5');

    expect(screen.queryByText('Over the budget')).toBeNull();
  });

  it('sends a form with an unknown field type to the desktop', async () => {
    const fields = [{key: 'items', label: 'Items', type: 'table'}];
    app.server.addFault({
      route: 'GET /templates',
      count: Infinity,
      rewriteBody: ({items}) => ({items: [{...items[0], fields}]}),
    });
    await app.launchSignedIn(DRAFTER_ID);

    await openForm('Leave request');

    expect(screen.getByText('This form needs the desktop')).toBeOnTheScreen();
    expect(screen.getByLabelText('Submit')).toBeDisabled();
  });
});

describe('submission', () => {
  it('makes one document from five taps during a slow response', async () => {
    await openProposalForm();
    const releaseResponse = app.holdResponses(ROUTE);
    await tap('Submit');
    await screen.findByText('Submit this document?');
    const button = getTopLayer().getByLabelText('Submit');

    await act(async () =>
      Array(5)
        .fill(button)
        .forEach(element => fireEvent.press(element)),
    );
    await waitForRequestCount(app.server, ROUTE, 1);
    releaseResponse();

    await screen.findByText('Withdraw');
    expect(app.server.listRequests(ROUTE)).toHaveLength(1);
  });

  it('shows markup characters and a line break of the body as typed', async () => {
    await openProposalForm();
    await typeInto('Body', 'a < b & c\nnext');

    await confirmSubmit();

    const webView = await screen.findByTestId('web-view');
    expect(webView.props.source.html).toContain('a &lt; b &amp; c<br>next');
  });

  it.each(['Asia/Seoul', 'America/Los_Angeles'])(
    'shows and submits January 15 in %s',
    async timeZone => {
      app.usePhone({timeZone});
      await app.launchSignedIn(DRAFTER_ID);
      await openForm('Expense report');
      await fillExpenseReport('Posters');
      await screen.findByText('Jan 15, 2027');

      await confirmSubmit();

      expect(await screen.findByText('Fri, Jan 15, 2027')).toBeOnTheScreen();
      expect(listDocumentsOf(app.server)[0].fieldValues.paymentDate).toBe(
        '2027-01-15',
      );
    },
  );

  it('shortens a failure to its title while the keyboard is open', async () => {
    await openProposalForm();
    app.server.addFault({
      route: ROUTE,
      status: 409,
      body: {code: 'budget_closed', message: 'The budget is closed.'},
    });
    await confirmSubmit();
    await screen.findByText('The budget is closed.');

    await act(async () =>
      DeviceEventEmitter.emit('keyboardWillShow', {
        endCoordinates: {screenY: 500},
      }),
    );

    expect(screen.queryByText('The budget is closed.')).toBeNull();
    expect(screen.getByLabelText('Retry')).toBeOnTheScreen();
  });

  it('says that an edit after a lost response is not in the document', async () => {
    await openProposalForm();
    app.server.addFault({route: ROUTE, dropResponse: true});
    await confirmSubmit();
    await screen.findByText('Server unreachable');
    await typeInto('Title', 'Two badges');

    await tap('Retry');

    expect(
      await screen.findByText('This draft was already submitted'),
    ).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Two badges')).toBeOnTheScreen();
  });
});

it('uploads a file again after its upload was cancelled', async () => {
  await openProposalForm();
  app.holdResponses('POST /attachments');
  await attachFiles(app.platform, [RECEIPT]);
  await waitForRequestCount(app.server, 'POST /attachments', 1);

  await tap('Cancel upload of receipt.pdf');
  await tap('Upload receipt.pdf');

  await waitForTextToLeave(/upload/i);
  expect(screen.getByText('1 KB')).toBeOnTheScreen();
});

describe('a saved draft', () => {
  it('is reopened, edited and submitted as the same document', async () => {
    await openProposalForm();
    await tap('Save');
    await tap('Edit or submit');
    await typeInto('Title', 'Two badges');

    await confirmSubmit();

    await screen.findByText('Withdraw');
    expect(listDocumentsOf(app.server)).toMatchObject([
      {title: 'Two badges', status: 'in_progress'},
    ]);
  });

  it('leaves the server and the box when it is deleted', async () => {
    await openOwnDocument('Banners for the open day');

    await tap('Delete');
    await tap('Delete');

    await screen.findByText('New draft');
    expect(screen.queryByText('Banners for the open day')).toBeNull();
    expect(app.server.getDocument('banners')).toBeUndefined();
  });
});

it('re-drafts a rejected document under the comment of its approver', async () => {
  await openOwnDocument('Reprint of the admissions brochure');

  await tap('Re-draft');

  expect(await screen.findByText('Rejected by Taemin Oh')).toBeOnTheScreen();
  expect(screen.getByText(/^The receipt does not match/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('460,000')).toBeOnTheScreen();
  expect(screen.getByDisplayValue(/^We printed 1,000/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^2\. Jiwoo Kim/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Remove .*\.pdf$/)).toBeOnTheScreen();
});

it.each([
  ['parallel steps', {order: 1}],
  ['a desktop-only step', {roleLabel: 'Agreement'}],
])('says that a re-draft simplifies a line with %s', async (_, changes) => {
  const title = 'Reprint of the admissions brochure';
  const {line} = listDocumentsOf(app.server, 'seoyeon.lee').find(
    document => document.title.en === title,
  );
  Object.assign(line[1], changes);
  await openOwnDocument(title);

  await tap('Re-draft');

  expect(
    await screen.findByText('The approval line has changed'),
  ).toBeOnTheScreen();
});

it('marks the forms as out of date after a failed refresh', async () => {
  await app.launchSignedIn(DRAFTER_ID);
  await tap('New draft');
  await screen.findByText('Leave request');
  app.server.addFault({route: 'GET /templates', status: 500});

  await app.leaveAndReturn();

  expect(await screen.findByText(/^Couldn’t refresh/)).toBeOnTheScreen();
});

describe('a keystroke in a form of 60 fields and 20 steps', () => {
  // A component that renders gives its host elements new props objects.
  const listHostProps = () =>
    screen.UNSAFE_root.findAll(({type}) => typeof type === 'string').map(
      ({props}) => props,
    );

  // It is synchronous, so that no server response renders in between.
  const listRenderedLabels = (label, text) => {
    act(() => {});
    const previousProps = new Set(listHostProps());
    fireEvent.changeText(screen.getByLabelText(label), text);
    return listHostProps()
      .filter(props => !previousProps.has(props))
      .map(props => props['aria-label'] ?? props.accessibilityLabel)
      .filter(Boolean);
  };

  it('renders its own field and nothing else', async () => {
    app.server.addLargeTemplate({fieldCount: 60, stepCount: 20});
    await app.launchSignedIn(DRAFTER_ID);
    await openForm('Large form');
    await typeInto('Field 1', 'a');

    expect(listRenderedLabels('Field 1', 'ab')).toEqual(['Field 1']);
  });
});
