import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {setUpApp} from '../support/setUpApp';
import {
  getList,
  getTopLayer,
  pullToRefresh,
  scrollToEnd,
  tap,
  typeInto,
  waitForSheetToClose,
} from '../support/user';

const app = setUpApp();

const SEARCH_LABEL = 'Search by name or department';
const DISABLED_TITLE = 'Not yet available for your organization';

// Seongho Ryu is the only direct member of Administration, which starts expanded.
const launchApp = () => app.launchSignedIn('seongho.ryu');

const openContacts = async () => {
  await launchApp();
  await tap('Contacts', 'tab');
};

const openLoadedContacts = async () => {
  await openContacts();
  await screen.findByLabelText('Seongho Ryu, Director');
};

const openCard = async name => {
  await openContacts();
  await typeInto(SEARCH_LABEL, name);
  await tap(new RegExp(`^${name}, .* · `));
};

const rewriteDepartments = items =>
  app.server.addFault({
    route: 'GET /departments',
    rewriteBody: () => ({items}),
  });

const countMemberRows = () =>
  getList().props.data.filter(row => row.type === 'member').length;

/** Gives the list a size, without which it mounts only its initial rows. */
const layOutList = () =>
  act(async () => {
    const scrollView = getList().findByType(ScrollView);
    fireEvent(scrollView, 'layout', {
      nativeEvent: {layout: {width: 390, height: 2000}},
    });
    fireEvent(scrollView, 'contentSizeChange', 390, 1000);
  });

describe('the organization chart', () => {
  const openLargeDepartment = async () => {
    app.server.addMembers({memberCount: 45});
    rewriteDepartments([{id: 'department-1', name: 'Research'}]);
    await openContacts();
    await tap('Research');
    await screen.findByText('Minjae Kim');
    await layOutList();
  };

  it('loads only the members of expanded departments', async () => {
    await openLoadedContacts();

    await tap('Finance, 4 members');

    expect(await screen.findByText('Hana Jung')).toBeOnTheScreen();
    expect(
      app.server.listRequests('GET /members').map(({query}) => query.deptId),
    ).toEqual(['administration', 'finance']);
  });

  it('hides the members and children of a collapsed department', async () => {
    await openLoadedContacts();

    await tap(/^Administration/);

    expect(screen.queryByText('Seongho Ryu')).toBeNull();
    expect(screen.queryByText('Finance')).toBeNull();
  });

  it('pages the members of a large department', async () => {
    await openLargeDepartment();

    await tap('Show more (25)');

    await waitFor(() => expect(countMemberRows()).toBe(40));
  });

  it('retries a failed page', async () => {
    await openLargeDepartment();
    app.server.addFault({route: 'GET /members', status: 500});
    await tap('Show more (25)');

    await tap('Retry loading Research');

    await waitFor(() => expect(countMemberRows()).toBe(40));
  });

  it('shows departments whose parentId is unknown or cyclic', async () => {
    rewriteDepartments([
      {id: 'hr', name: 'Human Resources', parentId: 'missing'},
      {id: 'administration', name: 'Administration', parentId: 'finance'},
      {id: 'finance', name: 'Finance', parentId: 'administration'},
    ]);

    await openLoadedContacts();

    expect(screen.getByText('Human Resources')).toBeOnTheScreen();
    expect(screen.getByText('Finance')).toBeOnTheScreen();
    expect(screen.getByText('Administration')).toBeOnTheScreen();
  });

  it('shows an edited member after a pull to refresh', async () => {
    await openLoadedContacts();
    app.server.updateMember('seongho.ryu', {position: 'Vice president'});

    await pullToRefresh();

    expect(await screen.findByText('Vice president')).toBeOnTheScreen();
  });

  it.each(['GET /departments', 'GET /members'])(
    'marks the chart as out of date after a failed refresh of %s',
    async route => {
      await openLoadedContacts();
      app.server.addFault({route, status: 500});

      await app.leaveAndReturn();

      expect(await screen.findByText(/^Couldn’t refresh/)).toBeOnTheScreen();
    },
  );

  it('says that a department has no members', async () => {
    rewriteDepartments([{id: 'audit', name: 'Audit'}]);
    await openContacts();

    await tap('Audit');

    expect(
      await screen.findByText('No members in this department'),
    ).toBeOnTheScreen();
  });

  it('says that there are no departments', async () => {
    rewriteDepartments([]);

    await openContacts();

    expect(await screen.findByText('No departments')).toBeOnTheScreen();
  });

  it('retries a failed request for the departments', async () => {
    app.server.addFault({route: 'GET /departments', status: 500});
    await openContacts();

    await tap('Retry');

    expect(await screen.findByText('Academic Affairs')).toBeOnTheScreen();
  });

  it('retries a failed request for the members of one department', async () => {
    await openLoadedContacts();
    app.server.addFault({route: 'GET /members', status: 500});
    await tap(/^Finance/);

    await tap('Retry loading Finance');

    expect(await screen.findByText('Hana Jung')).toBeOnTheScreen();
  });
});

describe('search', () => {
  it.each([
    ['decomposed Korean with spaces', ' 정하나 '.normalize('NFD')],
    ['initial consonants', 'ㅈㅎㄴ'],
  ])('finds a member by %s', async (_, text) => {
    await openContacts();

    await typeInto(SEARCH_LABEL, text);

    expect(
      await screen.findByLabelText('Hana Jung, Manager · Finance'),
    ).toBeOnTheScreen();
  });

  it('pages the results', async () => {
    app.server.addMembers({memberCount: 25});
    await openContacts();
    await typeInto(SEARCH_LABEL, 'research support');
    await screen.findByText('Minjae Kim');

    await scrollToEnd();

    await waitFor(() => expect(getList().props.data.length).toBe(25));
  });

  it('says that no member matches', async () => {
    await openContacts();

    await typeInto(SEARCH_LABEL, 'nobody');

    expect(await screen.findByText('No members found')).toBeOnTheScreen();
  });

  it('returns to the expanded departments when it is cleared', async () => {
    await openContacts();
    await tap(/^Finance/);
    await typeInto(SEARCH_LABEL, 'taemin');
    await screen.findByText('Taemin Oh');

    await tap('Clear');

    expect(await screen.findByText('Hana Jung')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('keeps the loaded members under the banner', async () => {
    await openLoadedContacts();

    await app.setConnected(false);

    expect(await screen.findByText('Offline – read only')).toBeOnTheScreen();
    expect(screen.getByText('Seongho Ryu')).toBeOnTheScreen();
  });

  it('loads the chart when the connection returns', async () => {
    await launchApp();
    await app.setConnected(false);
    await tap('Contacts', 'tab');
    await screen.findByText('Server unreachable');

    await app.setConnected(true);

    expect(await screen.findByText('Seongho Ryu')).toBeOnTheScreen();
  });
});

describe('the module flag', () => {
  it('makes no request while it is off', async () => {
    app.server.updateSettings({modules: {contacts: false}});

    await openContacts();

    expect(await screen.findByText(DISABLED_TITLE)).toBeOnTheScreen();
    expect(app.server.listRequests('GET /(departments|members)')).toEqual([]);
  });

  it('replaces the screen and its open card when it turns off', async () => {
    await openCard('Hana Jung');
    app.server.updateSettings({modules: {contacts: false}});

    await app.leaveAndReturn();

    expect(await screen.findByText(DISABLED_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText('010-5550-0171')).toBeNull();
  });
});

describe('the member card', () => {
  it.each([
    ['Call', 'tel:01055500171'],
    ['Send mail', 'mailto:hana.jung@hanul.example'],
  ])('opens the URL of %s', async (action, expectedUrl) => {
    await openCard('Hana Jung');

    await tap(action);

    await waitForSheetToClose();
    expect(app.platform.linking.openedUrls).toEqual([expectedUrl]);
  });

  it('has no Call without a phone number', async () => {
    await openCard('Haneul Seo');

    expect(getTopLayer().getByLabelText('Send mail')).toBeOnTheScreen();
    expect(getTopLayer().queryByLabelText('Call')).toBeNull();
  });

  it('has no action without contact details', async () => {
    await openCard('Rowoon Chae');

    expect(screen.getByText(/^No phone number or email/)).toBeOnTheScreen();
    expect(getTopLayer().queryByLabelText(/^(Call|Send mail)$/)).toBeNull();
  });

  it('reports a link that no app opens', async () => {
    app.platform.linking.openUrl = () =>
      Promise.reject(new Error('No handler'));
    await openCard('Hana Jung');

    await tap('Call');

    expect(
      await screen.findByText('No app on this phone opens this link'),
    ).toBeOnTheScreen();
  });
});

describe('in a document', () => {
  const APPROVER_CELL = /^Hana Jung, Manager/;

  const openDocument = async () => {
    const documentId = app.server.submitDocument({
      approverIds: ['seongho.ryu', 'hana.jung'],
    });
    await launchApp();
    await app.openLink(`dojang://approval/${documentId}`);
    await screen.findByLabelText(APPROVER_CELL);
  };

  it.each([
    ['an approver', APPROVER_CELL, '010-5550-0171'],
    ['the drafter', /^Minjun Park, IT Services/, '010-5550-0161'],
  ])('opens the card of %s', async (_, label, expectedPhone) => {
    await openDocument();

    await tap(label);

    expect(await screen.findByText(expectedPhone)).toBeOnTheScreen();
  });

  it('offers no card while the module is off', async () => {
    app.server.updateSettings({modules: {contacts: false}});

    await openDocument();

    expect(
      screen.queryAllByRole('button', {name: /^(Hana Jung|Minjun Park)/})
        .length,
    ).toBe(0);
  });

  it('closes the card when the module turns off', async () => {
    await openDocument();
    await tap(APPROVER_CELL);
    await screen.findByText('010-5550-0171');
    app.server.updateSettings({modules: {contacts: false}});

    await app.leaveAndReturn();

    await waitForSheetToClose();
    expect(screen.queryByText('010-5550-0171')).toBeNull();
  });
});
