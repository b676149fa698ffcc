import {screen, waitFor} from '@testing-library/react-native';
import {
  LEAVE_TITLE,
  listRowTitles,
  UPS_TITLE,
  waitForPrefetch,
  waitForTextToLeave,
} from '../support/approvalSteps';
import {setUpApp} from '../support/setUpApp';
import {tap, typeInto} from '../support/user';

const app = setUpApp();

beforeEach(() => app.server.updateSettings({eventsEnabled: false}));

describe('search', () => {
  const SEARCH_LABEL = 'Title, drafter or number';
  const listQueries = () =>
    app.server
      .listRequests('GET /approvals$')
      .flatMap(({query}) => query.q ?? []);

  beforeEach(async () => {
    await app.launchSignedIn();
    await screen.findByText(UPS_TITLE);
    await tap('Search');
  });

  it('finds a drafter typed in decomposed Hangul with spaces around it', async () => {
    await typeInto(SEARCH_LABEL, ` ${'이서연'.normalize('NFD')} `);

    await waitForTextToLeave(UPS_TITLE);

    expect(await screen.findByText(LEAVE_TITLE)).toBeOnTheScreen();
  });

  it('sends characters of a URL as text', async () => {
    await typeInto(SEARCH_LABEL, "(a)'s&box=drafted #1+");

    await screen.findByText('No documents');

    expect(listQueries()).toEqual(["(a)'s&box=drafted #1+"]);
  });

  it('drops the late answer to an earlier query', async () => {
    const releaseResponse = app.holdResponses('GET /approvals$');
    await typeInto(SEARCH_LABEL, 'UPS');
    await waitFor(() => expect(listQueries()).toEqual(['UPS']));
    await typeInto(SEARCH_LABEL, 'hospital');
    await screen.findByText(LEAVE_TITLE);

    releaseResponse();
    await waitForPrefetch(app.platform);

    expect(listRowTitles()).toEqual([LEAVE_TITLE]);
  });
});
