import {act, screen, waitFor} from '@testing-library/react-native';
import {
  approve,
  LEAVE_TITLE,
  listRowTitles,
  openDocument,
  UPS_TITLE,
  waitForRequestCount,
  waitForRowCount,
} from '../support/approvalSteps';
import {setUpApp} from '../support/setUpApp';
import {enterPin, scrollToEnd, tap} from '../support/user';

const NOTICE = 'A document in your box was updated';

const app = setUpApp();

describe('push messages', () => {
  const launchListening = async () => {
    await app.launchSignedIn();
    await waitForRequestCount(app.server, '/events', 2);
  };

  it('add another member’s document to the open box and the badge', async () => {
    await launchListening();

    app.server.submitDocument({title: 'Just submitted'});

    expect(await screen.findByText('Just submitted')).toBeOnTheScreen();
    expect(screen.getByLabelText('Approval, 13')).toBeOnTheScreen();
  });

  it('show a notice that opens the document', async () => {
    await launchListening();
    await act(async () =>
      app.platform.fakePushChannel.emitMessage('approval', 'half-day'),
    );
    await screen.findByText(NOTICE);

    await tap('Open');

    expect(
      await screen.findByText('Submitted · Seoyeon Lee'),
    ).toBeOnTheScreen();
  });

  it('show no notice for this device’s own action', async () => {
    await launchListening();
    await openDocument();

    await approve();
    await screen.findByText('Approved');
    await waitForRequestCount(app.server, '/events', 3);

    expect(screen.queryByText(NOTICE)).toBeNull();
  });

  it('update a row after the first page', async () => {
    app.server.submitDocuments({count: 30, approverIds: ['haneul.seo']});
    await app.launchSignedIn('haneul.seo');
    await waitForRequestCount(app.server, '/events', 2);
    await waitForRowCount(20);
    await scrollToEnd();
    await waitForRowCount(30);

    app.server.editDocument('request-25', {title: 'Edited'});

    await waitFor(() => expect(listRowTitles()[24]).toBe('Edited'));
  });

  it('are not polled in the background', async () => {
    await launchListening();

    await app.setAppState('background');

    await waitFor(() =>
      expect(
        app.server.getOrganization().eventEmitter.listenerCount('published'),
      ).toBe(0),
    );
  });

  it('are not polled from a server without events', async () => {
    app.server.updateSettings({eventsEnabled: false});
    await app.launchSignedIn();

    await screen.findByText(UPS_TITLE);

    expect(app.server.listRequests('/events')).toEqual([]);
  });

  it('resume after a failed poll', async () => {
    app.server.addFault({route: '/events', status: 500});
    await app.launchSignedIn();
    await waitForRequestCount(app.server, '/events', 3);

    app.server.submitDocument({title: 'After the failure'});

    expect(await screen.findByText('After the failure')).toBeOnTheScreen();
  });

  it('start again and refetch when the cursor has expired', async () => {
    await launchListening();
    await app.setAppState('background');
    app.server.addFault({
      route: '/events',
      status: 410,
      code: 'cursor_expired',
    });
    await app.setAppState('active');

    await waitForRequestCount(app.server, '/events', 5);

    expect(
      app.server.listRequests('/events').map(({query}) => query.after),
    ).toEqual([undefined, '0', '0', undefined, '0']);
  });
});

describe('links', () => {
  it('keep the app locked', async () => {
    await app.storeSession();
    await app.launch();

    await app.openLink('dojang://approval/ups');

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
    expect(
      screen.queryByText('History', {includeHiddenElements: true}),
    ).toBeNull();
  });

  it('open only the last of two after the unlock', async () => {
    await app.storeSession();
    await app.launch();
    await app.openLink('dojang://approval/ups');
    await app.openLink('dojang://approval/half-day');

    await enterPin();
    await screen.findByText('Submitted · Seoyeon Lee');
    await tap('Back');

    expect(await screen.findByText('Pending 12')).toBeOnTheScreen();
  });

  it('lead from a cold start through the lock to the document, and Back to the box', async () => {
    await app.storeSession();
    app.platform.linking.initialUrl = 'dojang://approval/half-day';
    await app.launch();

    await enterPin();
    await screen.findByText('Submitted · Seoyeon Lee');
    await tap('Back');

    expect(await screen.findByText('Pending 12')).toBeOnTheScreen();
  });

  it('open a document over another exactly once', async () => {
    await app.launchSignedIn();
    await openDocument();
    await app.openLink('dojang://approval/half-day');
    await screen.findByText(LEAVE_TITLE);

    await app.leaveAndReturn();
    await tap('Back');

    expect(
      await screen.findByText('Submitted · Minjun Park'),
    ).toBeOnTheScreen();
  });

  it('hide the confirmation of the document that they cover', async () => {
    await app.launchSignedIn();
    await openDocument();
    await tap('Approve');

    await app.openLink('dojang://approval/half-day');
    await screen.findByText(LEAVE_TITLE);

    expect(
      screen.queryByText('Approve this document?', {
        includeHiddenElements: true,
      }),
    ).toBeNull();
  });

  it('never perform an action', async () => {
    await app.launchSignedIn();

    await app.openLink('dojang://approval/ups?action=approve');
    await screen.findByText('History');

    expect(app.server.listRequests('^POST /approvals')).toEqual([]);
  });
});
