import {act, screen, waitFor} from '@testing-library/react-native';
import {readFixtureFile} from '../../dev/mock-server/domain/attachments';
import {refreshList} from '../support/refreshList';
import {setUpApp} from '../support/setUpApp';
import {
  enterPin,
  getList,
  pullToRefresh,
  scrollToEnd,
  tap,
} from '../support/user';

const app = setUpApp();

const MEMBER_ID = 'haneul.seo';

const deliverMail = content =>
  app.server.deliverMail({
    id: 'lunch',
    senderId: 'taemin.oh',
    recipientIds: [MEMBER_ID],
    subject: 'Team lunch',
    bodyText: 'Noon at the main gate.',
    ...content,
  });

const addMessages = content =>
  app.server.addMessages({recipientIds: [MEMBER_ID], ...content});

const getStoredMessage = messageId =>
  app.server.getOrganization().mailboxes.get(MEMBER_ID).get(messageId);

const openInbox = async () => {
  await app.launchSignedIn(MEMBER_ID);
  await tap(/^Mail/, 'tab');
};

const openMessage = async () => {
  await openInbox();
  await tap(/Team lunch/);
  await screen.findByText('To');
};

const openInboxAndDisconnect = async () => {
  // A response that arrives after the disconnect would count as a connection.
  app.server.updateSettings({eventsEnabled: false});
  await openInbox();
  await refreshList();
  await app.setConnected(false);
};

const waitForEffects = () => act(async () => {});

const waitForRowCount = rowCount =>
  waitFor(() => expect(getList().props.data.length).toBe(rowCount));

describe('inbox', () => {
  it('marks only the unread messages, and counts them in the badge', async () => {
    deliverMail();
    deliverMail({id: 'parking', subject: 'Parking permit', read: true});

    await openInbox();

    expect(
      await screen.findByLabelText(/^Unread, Taemin Oh, Team lunch/),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText(/^Taemin Oh, Parking permit/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Mail, 1')).toBeOnTheScreen();
  });

  it('names a message whose subject is blank', async () => {
    deliverMail({subject: ' '});

    await openInbox();

    expect(await screen.findByText('(No subject)')).toBeOnTheScreen();
  });

  it('loads 5,000 messages one page at a time', async () => {
    addMessages({count: 5000});
    await openInbox();
    await waitForRowCount(20);

    await scrollToEnd();

    await waitForRowCount(40);
    expect(getList().props.data.at(-1).subject).toBe('Message 40');
  });

  it('shows the empty state to a member without mail', async () => {
    await openInbox();

    expect(await screen.findByText('No mail')).toBeOnTheScreen();
  });

  it('loads on Retry after a server error', async () => {
    app.server.updateSettings({eventsEnabled: false});
    app.server.addFault({
      route: 'GET /mail$',
      status: 502,
      body: 'Bad Gateway',
      count: Infinity,
    });
    deliverMail();
    await openInbox();
    await screen.findByText('The server has a problem');

    app.server.clearFaults();
    await tap('Retry');

    expect(await screen.findByText('Team lunch')).toBeOnTheScreen();
  });

  it('keeps the loaded messages under the offline banner', async () => {
    deliverMail();

    await openInboxAndDisconnect();

    expect(await screen.findByText('Offline – read only')).toBeOnTheScreen();
    expect(screen.getByText('Team lunch')).toBeOnTheScreen();
  });
});

describe('message', () => {
  it('shows the recipients and the body', async () => {
    deliverMail({recipientIds: [MEMBER_ID, 'jiho.choi']});

    await openMessage();

    expect(screen.getByText('Haneul Seo, Jiho Choi')).toBeOnTheScreen();
    expect(screen.getByTestId('web-view').props.source.html).toContain(
      '<p>Noon at the main gate.</p>',
    );
  });

  it('expands a long recipient list when it is pressed', async () => {
    deliverMail({
      recipientIds: [MEMBER_ID, 'jiho.choi', 'yuna.han', 'hana.jung'],
    });
    await openMessage();

    await tap('To, Haneul Seo and 3 others');

    expect(
      screen.getByText('Haneul Seo, Jiho Choi, Yuna Han, Hana Jung'),
    ).toBeOnTheScreen();
  });

  it('downloads and opens an attachment', async () => {
    const {openedFiles} = app.platform.fileSystem;
    deliverMail({attachmentIds: ['budget']});
    await openMessage();

    await tap(/^Budget changes\.csv/);

    await waitFor(() => expect(openedFiles).toHaveLength(1));
    expect(openedFiles[0].bytes.toString()).toBe(
      readFixtureFile('budget.csv').toString(),
    );
  });

  it('replaces a message that was deleted with Not found', async () => {
    deliverMail({read: true});
    await openMessage();

    app.server.getOrganization().mailboxes.get(MEMBER_ID).clear();
    await pullToRefresh();

    await screen.findByText('Retry');
    expect(screen.queryByText('Team lunch')).toBeNull();
  });

  it('loads a message that was opened offline once the connection returns', async () => {
    deliverMail();
    await openInboxAndDisconnect();
    await tap(/Team lunch/);
    await screen.findByText('Server unreachable');

    await app.setConnected(true);

    expect(await screen.findByText('Haneul Seo')).toBeOnTheScreen();
  });
});

describe('marking as read', () => {
  it('updates the server, the row and the badge', async () => {
    deliverMail();
    deliverMail({id: 'parking', subject: 'Parking permit'});
    await openMessage();

    await tap('Back');

    expect(
      await screen.findByLabelText(/^Taemin Oh, Team lunch/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Mail, 1')).toBeOnTheScreen();
    expect(getStoredMessage('lunch').read).toBe(true);
  });

  it('leaves the row unread when the server fails', async () => {
    app.server.addFault({
      route: 'POST /mail/lunch/read',
      status: 500,
      count: Infinity,
    });
    deliverMail();
    await openMessage();
    await waitFor(() =>
      expect(app.server.listRequests('POST /mail')).toHaveLength(1),
    );

    await tap('Back');

    expect(
      await screen.findByLabelText(/^Unread, Taemin Oh, Team lunch/),
    ).toBeOnTheScreen();
  });

  it('waits for the unlock when the message loads under the lock', async () => {
    app.server.updateSettings({policy: {lockTimeoutSec: 1}});
    deliverMail();
    await openInbox();
    const releaseMessage = app.holdResponses('GET /mail/lunch');
    await tap(/Team lunch/);
    await app.leaveAndReturn(2000);

    releaseMessage();
    await screen.findByText('To', {includeHiddenElements: true});
    await waitForEffects();
    expect(app.platform.transportLog.join()).not.toContain('/mail/lunch/read');

    await enterPin();
    await waitFor(() => expect(getStoredMessage('lunch').read).toBe(true));
  });
});

describe('module flag', () => {
  it('makes no request while Mail is disabled', async () => {
    app.server.updateSettings({modules: {mail: false}});

    await openInbox();

    expect(
      await screen.findByText('Not yet available for your organization'),
    ).toBeOnTheScreen();
    expect(app.server.listRequests(' /mail')).toEqual([]);
  });

  it('replaces an open message when Mail is turned off', async () => {
    deliverMail();
    await openMessage();

    app.server.updateSettings({modules: {mail: false}});
    await app.leaveAndReturn();

    expect(
      await screen.findByText(
        'Mail appears here once your administrator turns it on.',
      ),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Team lunch')).toBeNull();
  });

  it('replaces a full-screen body when Mail is turned off', async () => {
    deliverMail();
    await openMessage();
    await tap('Open full screen');

    app.server.updateSettings({modules: {mail: false}});
    await app.leaveAndReturn();

    await screen.findByText('Not yet available for your organization');
    expect(screen.queryByTestId('web-view')).toBeNull();
  });
});
