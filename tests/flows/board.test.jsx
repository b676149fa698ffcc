import {screen, waitFor} from '@testing-library/react-native';
import {readFixtureFile} from '../../dev/mock-server/domain/attachments';
import {setUpApp} from '../support/setUpApp';
import {getList, scrollToEnd, tap} from '../support/user';

const app = setUpApp();

const publishPost = content =>
  app.server.publishPost({
    id: 'bicycle-racks',
    boardId: 'suggestions',
    authorId: 'yuna.han',
    title: 'More bicycle racks',
    bodyText: 'The library needs ten more.',
    ...content,
  });

const openBoards = async () => {
  await app.launchSignedIn('haneul.seo');
  await tap('Board', 'tab');
};

const openSuggestions = async () => {
  await openBoards();
  await tap(/^Suggestions/);
};

const openPost = async () => {
  await openSuggestions();
  await tap(/More bicycle racks/);
  await screen.findByText('Yuna Han');
};

const waitForRowCount = rowCount =>
  waitFor(() => expect(getList().props.data.length).toBe(rowCount));

describe('boards', () => {
  it('shows the empty state when the organization has no board', async () => {
    app.server.getOrganization().boards.clear();

    await openBoards();

    expect(await screen.findByText('No boards')).toBeOnTheScreen();
  });

  it('loads on Retry after a server error', async () => {
    app.server.addFault({
      route: 'GET /boards$',
      status: 502,
      body: 'Bad Gateway',
      count: Infinity,
    });
    await openBoards();
    await screen.findByText('The server has a problem');

    app.server.clearFaults();
    await tap('Retry');

    expect(await screen.findByText('Announcements')).toBeOnTheScreen();
  });
});

describe('posts', () => {
  it('lists an older pinned notice before a newer post', async () => {
    publishPost({id: 'rules', title: 'House rules', pinned: true, time: 0});
    publishPost();

    await openSuggestions();

    const rows = await screen.findAllByLabelText(/Yuna Han/);
    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveAccessibleName(/^Notice, House rules/);
    expect(rows[1]).toHaveAccessibleName(/^More bicycle racks/);
  });

  it('loads the next page at the end of the list', async () => {
    app.server.addPosts({count: 25, boardId: 'suggestions'});
    await openSuggestions();
    await waitForRowCount(20);

    await scrollToEnd();

    await waitForRowCount(25);
    expect(getList().props.data.at(-1).title).toBe('Post 25');
  });

  it('shows the empty state for a board without posts', async () => {
    await openSuggestions();

    expect(await screen.findByText('No posts')).toBeOnTheScreen();
  });

  it('adds a post that is published while the board is open', async () => {
    await openSuggestions();
    await screen.findByText('No posts');

    publishPost();

    expect(await screen.findByText('More bicycle racks')).toBeOnTheScreen();
  });

  it('keeps the loaded posts under the offline banner', async () => {
    // A response that arrives after the disconnect would count as a connection.
    app.server.updateSettings({eventsEnabled: false});
    publishPost();
    await openSuggestions();
    await screen.findByText('More bicycle racks');

    await app.setConnected(false);

    expect(await screen.findByText('Offline – read only')).toBeOnTheScreen();
    expect(screen.getByText('More bicycle racks')).toBeOnTheScreen();
  });
});

describe('post', () => {
  it('shows the body', async () => {
    publishPost();

    await openPost();

    expect(screen.getByTestId('web-view').props.source.html).toContain(
      '<p>The library needs ten more.</p>',
    );
  });

  it('downloads and opens an attachment', async () => {
    const {openedFiles} = app.platform.fileSystem;
    publishPost({attachmentIds: ['budget']});
    await openPost();

    await tap(/^Budget changes\.csv/);

    await waitFor(() => expect(openedFiles).toHaveLength(1));
    expect(openedFiles[0].bytes.toString()).toBe(
      readFixtureFile('budget.csv').toString(),
    );
  });

  it('shows Not found for a post that was deleted', async () => {
    publishPost();
    await openSuggestions();
    app.server.addFault({
      route: 'GET .*/bicycle-racks',
      status: 404,
      code: 'not_found',
      count: Infinity,
    });

    await tap(/More bicycle racks/);

    expect(await screen.findByText('Not found')).toBeOnTheScreen();
  });
});

describe('module flag', () => {
  it('makes no request while Board is disabled', async () => {
    app.server.updateSettings({modules: {board: false}});

    await openBoards();

    expect(
      await screen.findByText('Not yet available for your organization'),
    ).toBeOnTheScreen();
    expect(app.server.listRequests(' /boards')).toEqual([]);
  });

  it('replaces an open post when Board is turned off', async () => {
    publishPost();
    await openPost();

    app.server.updateSettings({modules: {board: false}});
    await app.leaveAndReturn();

    expect(
      await screen.findByText(
        'Board appears here once your administrator turns it on.',
      ),
    ).toBeOnTheScreen();
    expect(screen.queryByText('More bicycle racks')).toBeNull();
  });
});
