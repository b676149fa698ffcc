import {screen} from '@testing-library/react-native';
import {
  LEAVE_TITLE,
  UPS_TITLE,
  waitForPrefetch,
  waitForRequestCount,
  waitForRowCount,
} from '../support/approvalSteps';
import {setUpApp} from '../support/setUpApp';
import {enterPin, getTopLayer, scrollToEnd, tap} from '../support/user';

const app = setUpApp();

const selectAll = async () => {
  await app.launchSignedIn();
  await waitForPrefetch(app.platform);
  await tap('Select documents');
  await tap('All');
};

const approveAll = async () => {
  await selectAll();
  await tap('Approve 12');
  await tap('Approve all');
};

it('is not offered when the policy forbids it', async () => {
  app.server.updateSettings({policy: {batchApprovalAllowed: false}});
  await app.launchSignedIn();

  await screen.findByText(UPS_TITLE);

  expect(screen.queryByLabelText('Select documents')).toBeNull();
});

it('approves only the selected documents', async () => {
  await app.launchSignedIn();
  await tap('Select documents');
  await tap(new RegExp(LEAVE_TITLE), 'checkbox');

  await tap('Approve 1');
  await tap('Approve all');
  await screen.findByText('1 of 1 approved');

  expect(app.server.listRequests('/approve$').map(({route}) => route)).toEqual([
    'POST /approvals/half-day/approve',
  ]);
});

it('takes with All the rows that were loaded at that tap', async () => {
  app.server.submitDocuments({count: 30, approverIds: ['haneul.seo']});
  await app.launchSignedIn('haneul.seo');
  await tap('Select documents');
  await tap('All');

  await scrollToEnd();
  await waitForRowCount(30);

  expect(screen.getByText('20 selected')).toBeOnTheScreen();
});

it('ends on the cleared box', async () => {
  await approveAll();

  await tap('Done');

  expect(await screen.findByText(/You’re all caught up/)).toBeOnTheScreen();
  expect(await screen.findByText('New draft')).toBeOnTheScreen();
});

it('has four requests in progress at most', async () => {
  app.holdResponses('/approve$', Infinity);

  await approveAll();
  await waitForRequestCount(app.server, '/approve$', 4);

  expect(
    app.platform.transportLog.filter(entry => entry.endsWith('/approve')),
  ).toHaveLength(4);
});

it('asks for the PIN once', async () => {
  app.server.updateSettings({policy: {reauthOnApproval: true}});
  await approveAll();

  await enterPin();

  expect(await screen.findByText('12 of 12 approved')).toBeOnTheScreen();
});

it('closes the confirmation when a selected document is edited', async () => {
  await selectAll();
  await tap('Approve 12');

  app.server.editDocument('ups', {fieldValues: {amount: '1'}});

  expect(
    await screen.findByText(`Edited since you selected it: ${UPS_TITLE}`),
  ).toBeOnTheScreen();
  expect(screen.getByText('11 selected')).toBeOnTheScreen();
  expect(screen.queryByText('Approve all')).toBeNull();
});

describe('with one conflict and one failure', () => {
  beforeEach(async () => {
    app.server.updateSettings({eventsEnabled: false});
    await selectAll();
    app.server.actOnDocument({
      documentId: 'ups',
      memberId: 'jiwoo.kim',
      action: 'approve',
    });
    app.server.addFault({route: '/half-day/approve', disconnect: true});
    await tap('Approve 12');
    await tap('Approve all');
    await screen.findByText('10 of 12 approved');
  });

  it('names both first', () => {
    const texts = getTopLayer()
      .getAllByText(/./)
      .map(text => text.props.children);

    expect(texts.slice(1, 5)).toEqual([
      UPS_TITLE,
      'This document was already handled',
      LEAVE_TITLE,
      'Server unreachable',
    ]);
  });

  it('retries only the failure', async () => {
    await tap('Retry failed');

    expect(await screen.findByText('11 of 12 approved')).toBeOnTheScreen();
    expect(app.server.listRequests('/approve$')).toHaveLength(13);
  });
});
