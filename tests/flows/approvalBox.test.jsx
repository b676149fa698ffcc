import {screen} from '@testing-library/react-native';
import {
  approve,
  listRowTitles,
  openDocument,
  UPS_TITLE,
  waitForPrefetch,
  waitForRequestCount,
  waitForRowCount,
} from '../support/approvalSteps';
import {setUpApp} from '../support/setUpApp';
import {pullToRefresh, scrollToEnd, tap} from '../support/user';

const app = setUpApp();

const listRequestTitles = (first, last) =>
  Array.from(
    {length: last - first + 1},
    (_, index) => `Request ${first + index}`,
  );

beforeEach(() => app.server.updateSettings({eventsEnabled: false}));

describe('rows and states', () => {
  it('names the title, status, form, drafter, department and date of a row', async () => {
    await app.launchSignedIn();

    expect(
      await screen.findByLabelText(
        /^Replacement UPS units.*, Urgent, Your turn, Purchase request, ₩8,400,000, Minjun Park · IT Services · (\d+:\d\d|Yesterday)/,
      ),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Drafted', 'Academic calendar for next semester'],
    ['Completed', 'New course evaluation questions'],
    ['Rejected', 'More lecture recording equipment'],
  ])('lists the %s box', async (box, title) => {
    await app.launchSignedIn();

    await tap(box, 'tab');

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  it('says No documents for an empty account', async () => {
    await app.launchSignedIn('haneul.seo');

    expect(await screen.findByText('No documents')).toBeOnTheScreen();
  });

  it('loads on Retry after a failure', async () => {
    await app.launchSignedIn();
    await waitForPrefetch(app.platform);
    app.server.addFault({
      route: 'GET /approvals$',
      status: 503,
      body: 'Service unavailable',
    });
    await tap('Rejected', 'tab');
    await screen.findByText('The server has a problem');

    await tap('Retry');

    expect(
      await screen.findByText('More lecture recording equipment'),
    ).toBeOnTheScreen();
  });

  it('shows a new document after a pull to refresh', async () => {
    await app.launchSignedIn();
    await waitForPrefetch(app.platform);
    app.server.submitDocument({title: 'Just submitted'});

    await pullToRefresh();

    expect(await screen.findByText('Just submitted')).toBeOnTheScreen();
  });

  it('keeps the rows after a failed refresh', async () => {
    await app.launchSignedIn();
    await waitForPrefetch(app.platform);
    app.server.addFault({
      route: 'GET /approvals$',
      status: 503,
      body: 'Service unavailable',
    });

    await pullToRefresh();

    await screen.findByText('The server has a problem');
    expect(screen.getByText(UPS_TITLE)).toBeOnTheScreen();
  });
});

describe('paging', () => {
  beforeEach(async () => {
    app.server.submitDocuments({count: 45, approverIds: ['haneul.seo']});
    await app.launchSignedIn('haneul.seo');
    await waitForRowCount(20);
  });

  const scrollToRowCount = async (...rowCounts) => {
    for (const rowCount of rowCounts) {
      await scrollToEnd();
      await waitForRowCount(rowCount);
    }
  };

  it('misses no row and repeats none after five approvals', async () => {
    await openDocument('Request 1');
    for (let position = 2; position <= 6; position += 1) {
      await tap('Approve');
      await tap('Approve and open next');
      await screen.findByText(`${position}/45`);
    }
    await tap('Back');
    await waitForRowCount(20);

    await scrollToRowCount(40);

    expect(listRowTitles()).toEqual(listRequestTitles(6, 45));
  });

  it('misses no row and repeats none when one arrives after the first page', async () => {
    app.server.submitDocument({
      title: 'Request 0',
      approverIds: ['haneul.seo'],
    });

    await scrollToRowCount(40, 46);

    expect(listRowTitles()).toEqual(listRequestTitles(0, 45));
  });

  it('refreshes with one request after an approval, and keeps the later pages', async () => {
    await scrollToRowCount(40, 45);
    await openDocument('Request 1');

    await approve();
    await waitForRequestCount(app.server, 'GET /approvals$', 4);
    await tap('Back');

    expect(listRowTitles()).toEqual(listRequestTitles(2, 45));
    expect(
      app.server.listRequests('GET /approvals$').map(({query}) => query.page),
    ).toEqual(['1', '2', '3', '1']);
  });

  it('offers Retry when a later page fails', async () => {
    app.server.addFault({route: 'GET /approvals$', status: 500});
    await scrollToEnd();

    await tap('Retry');

    await waitForRowCount(40);
    expect(listRowTitles()).toEqual(listRequestTitles(1, 40));
  });

  it('prefetches only the next 20 documents', async () => {
    await scrollToRowCount(40);

    await waitForPrefetch(app.platform, 20);

    expect(app.server.listRequests('GET /approvals/')).toHaveLength(20);
  });
});
