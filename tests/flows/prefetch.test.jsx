import {screen} from '@testing-library/react-native';
import {waitForPrefetch, waitForRequestCount} from '../support/approvalSteps';
import {setUpApp} from '../support/setUpApp';
import {enterPin, tap} from '../support/user';

const app = setUpApp();

beforeEach(() => app.server.updateSettings({eventsEnabled: false}));

describe('prefetching', () => {
  it('has two requests in progress at a time', async () => {
    app.holdResponses('GET /approvals/', Infinity);

    await app.launchSignedIn();
    await waitForRequestCount(app.server, 'GET /approvals/', 2);
    await tap('Rejected', 'tab');
    await screen.findByText('More lecture recording equipment');

    expect(app.server.listRequests('GET /approvals/')).toHaveLength(2);
  });

  it('pauses while the user waits for a request', async () => {
    const releasePrefetch = app.holdResponses('GET /approvals/', 2);
    await app.launchSignedIn();
    await waitForRequestCount(app.server, 'GET /approvals/', 2);
    app.holdResponses('GET /approvals$');
    await tap('Rejected', 'tab');

    releasePrefetch();
    await waitForPrefetch(app.platform, 2);

    expect(
      app.platform.transportLog.filter(entry => entry.includes('/approvals/')),
    ).toHaveLength(2);
  });

  it('fetches only the documents that changed since they were cached', async () => {
    await app.launchSignedIn();
    await waitForPrefetch(app.platform);
    await app.terminate();
    app.server.editDocument('scanners', {title: 'Three scanners'});

    await app.launch();
    await enterPin();
    await waitForRequestCount(app.server, 'GET /approvals/scanners', 2);

    expect(app.server.listRequests('GET /approvals/')).toHaveLength(13);
  });
});
