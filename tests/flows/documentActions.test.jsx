import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  approve,
  LEAVE_TITLE,
  openDocument,
  UPS_TITLE,
  waitForRequestCount,
} from '../support/approvalSteps';
import {setUpApp} from '../support/setUpApp';
import {
  pullToRefresh,
  tap,
  typeInto,
  waitForSheetToClose,
} from '../support/user';

const APPROVE_ROUTE = 'POST /approvals/ups/approve';

const app = setUpApp();

const openUpsDocument = async () => {
  await app.launchSignedIn();
  await openDocument();
};

describe('rejecting', () => {
  beforeEach(async () => {
    await openUpsDocument();
    await tap('Reject');
  });

  it('stores the comment in NFC without the spaces around it', async () => {
    await typeInto(
      'Comment for Minjun Park',
      ` ${'견적 보완'.normalize('NFD')}\n`,
    );

    await tap('Reject');
    await screen.findByText('Next document (11)');

    expect(app.server.getDocument('ups').line[1]).toMatchObject({
      state: 'rejected',
      comment: '견적 보완',
    });
  });

  it('refuses 501 characters and keeps them', async () => {
    await typeInto('Comment for Minjun Park', 'a'.repeat(501));

    await tap('Reject');

    expect(
      await screen.findByText('Use 500 characters or fewer'),
    ).toBeOnTheScreen();
    expect(screen.getByText('501/500')).toBeOnTheScreen();
  });
});

describe('a slow or lost answer', () => {
  it('shows no approval before the server confirms it', async () => {
    await openUpsDocument();
    app.holdResponses(APPROVE_ROUTE);

    await approve();
    await waitForRequestCount(app.server, APPROVE_ROUTE, 1);

    expect(
      screen.getByLabelText(/^Jiwoo Kim, Director, You/),
    ).toBeOnTheScreen();
  });

  it('says Server unreachable after 30 seconds, and keeps the comment', async () => {
    await openUpsDocument();
    app.server.addFault({
      route: APPROVE_ROUTE,
      holdRequestUntil: new Promise(() => {}),
    });
    await tap('Approve');
    await typeInto('Comment (optional)', 'Go ahead');
    await tap('Approve');
    await waitForRequestCount(app.server, APPROVE_ROUTE, 1);

    await app.advanceClock(30 * 1000);

    expect(await screen.findByText('Server unreachable')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Go ahead')).toBeOnTheScreen();
  });

  it('succeeds on Retry after a lost response, with the same idempotency key', async () => {
    app.server.updateSettings({eventsEnabled: false});
    await openUpsDocument();
    app.server.addFault({route: APPROVE_ROUTE, dropResponse: true});
    await approve();

    await tap('Retry');

    expect(await screen.findByText('Approved')).toBeOnTheScreen();
    expect(
      new Set(
        app.server
          .listRequests(APPROVE_ROUTE)
          .map(({headers}) => headers['idempotency-key']),
      ).size,
    ).toBe(1);
  });
});

describe('a change on the desktop while the confirmation is open', () => {
  it.each([
    ['a push message', true, () => {}],
    ['a conflict', false, () => tap('Approve')],
  ])(
    'shows the edited amount instead of approving, after %s',
    async (description, eventsEnabled, triggerRefresh) => {
      app.server.updateSettings({eventsEnabled});
      await openUpsDocument();
      await waitForRequestCount(app.server, 'GET /approvals/scanners', 1);
      await tap('Approve');

      app.server.editDocument('ups', {fieldValues: {amount: '84000000'}});
      await triggerRefresh();

      expect(
        await screen.findByText('This document was edited'),
      ).toBeOnTheScreen();
      expect(screen.getByText('84,000,000 KRW')).toBeOnTheScreen();
      expect(screen.queryByText('Approve this document?')).toBeNull();
      expect(app.server.getDocument('ups').line[1].state).toBe('current');
    },
  );

  it('approves the new version once it was shown', async () => {
    await openUpsDocument();
    await waitForRequestCount(app.server, 'GET /approvals/scanners', 1);
    app.server.editDocument('ups', {fieldValues: {amount: '84000000'}});
    await screen.findByText('This document was edited');

    await approve();

    expect(await screen.findByText('Approved')).toBeOnTheScreen();
  });

  it('closes the confirmation when another device handles the document', async () => {
    await openUpsDocument();
    await waitForRequestCount(app.server, '/events', 2);
    await tap('Approve');

    app.server.actOnDocument({
      documentId: 'ups',
      memberId: 'jiwoo.kim',
      action: 'approve',
    });

    expect(
      await screen.findByText('This document was already handled'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Approve this document?')).toBeNull();
  });
});

describe('the next document', () => {
  it('opens with its position after Approve and open next', async () => {
    await openUpsDocument();
    await tap('Approve');

    await tap('Approve and open next');

    expect(await screen.findByText(LEAVE_TITLE)).toBeOnTheScreen();
    expect(screen.getByText('2/12')).toBeOnTheScreen();
  });

  it('is not approved by a double tap', async () => {
    await openUpsDocument();
    await tap('Approve');
    const button = screen.getByLabelText('Approve and open next');

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await screen.findByText(LEAVE_TITLE);

    expect(
      app.server.listRequests('/approve$').map(({route}) => route),
    ).toEqual([APPROVE_ROUTE]);
  });

  it('follows the handled one in the box', async () => {
    await app.launchSignedIn();
    await openDocument(LEAVE_TITLE);
    await approve();

    await tap('Next document (11)');

    expect(
      await screen.findByText('Admissions fair in Busan, three days'),
    ).toBeOnTheScreen();
  });

  it('leads back to the box, without the handled row', async () => {
    await openUpsDocument();
    await approve();
    await tap('Next document (11)');

    await tap('Back');

    expect(await screen.findByText('Pending 11')).toBeOnTheScreen();
    expect(screen.queryByText(UPS_TITLE)).toBeNull();
  });

  it('gives way to All caught up after the last one', async () => {
    app.server.submitDocument({title: 'Only one', approverIds: ['haneul.seo']});
    await app.launchSignedIn('haneul.seo');
    await openDocument('Only one');

    await approve();

    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  });
});

it('records a second step of the same member after the response to the first was lost', async () => {
  app.server.updateSettings({eventsEnabled: false});
  app.server.getDocument('ups').line[2].approverId = 'jiwoo.kim';
  await openUpsDocument();
  app.server.addFault({route: APPROVE_ROUTE, dropResponse: true});
  await approve();
  await screen.findByText('Server unreachable');
  await tap('Close');
  await waitForSheetToClose();
  await pullToRefresh();
  await screen.findByText('Approved · Jiwoo Kim');

  await approve();
  await screen.findByText('Next document (11)');

  expect(app.server.getDocument('ups').status).toBe('approved');
});

it('closes the confirmation after an edit on a server without contentVersion', async () => {
  app.server.addFault({
    route: 'GET /approvals/',
    count: Infinity,
    rewriteBody: ({contentVersion, ...document}) => document,
  });
  await openUpsDocument();
  await waitForRequestCount(app.server, 'GET /approvals/scanners', 1);
  await tap('Approve');

  app.server.editDocument('ups', {fieldValues: {amount: '84000000'}});

  expect(await screen.findByText('This document was edited')).toBeOnTheScreen();
});

it('says already handled for a 409 with an unknown code', async () => {
  await openUpsDocument();
  app.server.addFault({route: APPROVE_ROUTE, status: 409, code: 'delegated'});

  await approve();

  expect(
    await screen.findByText('This document was already handled'),
  ).toBeOnTheScreen();
});
