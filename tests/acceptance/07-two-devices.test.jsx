import {screen} from '@testing-library/react-native';
import {
  approve,
  openDocument,
  waitForPrefetch,
  waitForRequestCount,
} from '../support/approvalSteps';
import {setUpApp} from '../support/setUpApp';

const app = setUpApp();

it('says that the document was already handled, and refreshes it', async () => {
  app.server.updateSettings({eventsEnabled: false});
  await app.launchSignedIn();
  await waitForPrefetch(app.platform);
  app.holdResponses('GET /approvals/ups');
  await openDocument();
  await waitForRequestCount(app.server, 'GET /approvals/ups', 2);
  app.server.actOnDocument({
    documentId: 'ups',
    memberId: 'jiwoo.kim',
    action: 'approve',
  });

  await approve();

  expect(
    await screen.findByText('This document was already handled'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Seojun Yoon, Provost, Now/)).toBeOnTheScreen();
});
