import {act, screen} from '@testing-library/react-native';
import {
  openDocument,
  UPS_TITLE,
  waitForRequestCount,
} from '../support/approvalSteps';
import {setUpApp} from '../support/setUpApp';
import {enterPin, tap} from '../support/user';

const NOTICE = 'A document in your box was updated';
const HIDDEN = {includeHiddenElements: true};

const app = setUpApp();

describe('in the background', () => {
  it('conceals the screen', async () => {
    await app.launchSignedIn();
    await screen.findByText(UPS_TITLE);

    await app.setAppState('background');

    expect(screen.getByText(UPS_TITLE, HIDDEN)).not.toBeVisible();
  });

  it('opens no viewer for a download that finishes', async () => {
    await app.launchSignedIn();
    await openDocument();
    const releaseResponse = app.holdResponses('/attachments/');
    await tap(/^Specification.pdf/);
    await waitForRequestCount(app.server, '/attachments/', 1);
    await app.setAppState('background');

    releaseResponse();
    await screen.findByLabelText(/^Specification.pdf, \d+ KB/, HIDDEN);

    expect(app.platform.fileSystem.openedFiles).toEqual([]);
  });

  it('locks after the timeout of the policy when it is shorter than the default', async () => {
    app.server.updateSettings({policy: {lockTimeoutSec: 60}});
    await app.launchSignedIn();

    await app.leaveAndReturn(61 * 1000);

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });
});

describe('a push message while locked', () => {
  beforeEach(async () => {
    await app.storeSession();
    await app.launch();
    await act(async () =>
      app.platform.fakePushChannel.emitMessage('approval', 'half-day'),
    );
    await screen.findByText('Pending 12', HIDDEN);
  });

  it('shows its notice only after the unlock', async () => {
    const noticeUnderLock = screen.queryByText(NOTICE, HIDDEN);

    await enterPin();

    expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
    expect(noticeUnderLock).toBeNull();
  });

  it('opens no document by itself after the unlock', async () => {
    await enterPin();

    expect(await screen.findByText('Pending 12')).toBeOnTheScreen();
  });
});
