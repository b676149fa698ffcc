import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {openDocument, waitForRequestCount} from '../support/approvalSteps';
import {setUpApp} from '../support/setUpApp';
import {tap} from '../support/user';

const app = setUpApp();

const openAttachment = async name => {
  const {openedFiles} = app.platform.fileSystem;
  const previousCount = openedFiles.length;
  await tap(name);
  await waitFor(() => expect(openedFiles.length).toBe(previousCount + 1));
  return openedFiles.at(-1);
};

const readServerBytes = attachmentId =>
  app.server.getOrganization().attachments.get(attachmentId).bytes;

describe('content', () => {
  it('shows a step’s comment under the stamps and in the history', async () => {
    await app.launchSignedIn();

    await openDocument();

    expect(screen.getAllByText('I compared the three quotes.')).toHaveLength(2);
  });

  it.each(['Asia/Seoul', 'America/Los_Angeles'])(
    'shows a calendar date unchanged in %s',
    async timeZone => {
      app.usePhone({timeZone});
      app.server.editDocument('ups', {
        fieldValues: {deliveryDate: '2027-01-15'},
      });
      await app.launchSignedIn();

      await openDocument();

      expect(screen.getByText('Fri, Jan 15, 2027')).toBeOnTheScreen();
    },
  );

  it('shows an unknown step state as text', async () => {
    app.server.addFault({
      route: 'GET /approvals/ups',
      count: Infinity,
      rewriteBody: document => ({
        ...document,
        line: [
          {...document.line[0], state: 'delegated'},
          ...document.line.slice(1),
        ],
      }),
    });
    await app.launchSignedIn();

    await openDocument();

    expect(screen.getByText('delegated')).toBeOnTheScreen();
  });

  it('opens a document whose id has characters of a URL', async () => {
    app.server.submitDocument({id: '2027/문서 #1?', title: 'Odd id'});
    await app.launchSignedIn();

    await openDocument('Odd id');

    expect(screen.getByText('Submitted · Minjun Park')).toBeOnTheScreen();
  });
});

describe('body', () => {
  const openBody = async bodyHtml => {
    app.server.editDocument('ups', {bodyHtml});
    await app.launchSignedIn();
    await openDocument();
  };

  it('is sanitized', async () => {
    await openBody('<p onclick="steal()">Text</p><script>steal()</script>');

    expect(screen.getByTestId('web-view').props.source.html).toContain(
      '<main><p>Text</p></main>',
    );
  });

  it('cannot navigate', async () => {
    await openBody('<p>Text</p>');

    expect(
      screen
        .getByTestId('web-view')
        .props.onShouldStartLoadWithRequest({url: 'https://other.example'}),
    ).toBe(false);
  });

  it('runs no JavaScript in full screen', async () => {
    await openBody('<p>Text</p>');

    await tap('Open full screen');

    expect(screen.getByTestId('web-view').props.javaScriptEnabled).toBe(false);
  });

  it('offers the rest of a very tall body in full screen', async () => {
    await openBody('<p>Text</p>');

    await act(async () =>
      fireEvent(screen.getByTestId('web-view'), 'message', {
        nativeEvent: {data: '90000'},
      }),
    );

    expect(screen.getByText('Read the rest')).toBeOnTheScreen();
  });

  it('is refused over 20 MB, with a pointer to the desktop', async () => {
    await openBody('a'.repeat(20 * 1024 * 1024 + 1));

    expect(
      screen.getByText(/Open it in the desktop groupware/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Approve')).toBeDisabled();
  });
});

describe('attachments', () => {
  it('opens each of two files with the same name with its own bytes', async () => {
    await app.launchSignedIn();
    await openDocument('Printing and postage for academic notices');
    const firstFile = await openAttachment(/^영수증.pdf/);
    await tap('Back');
    await openDocument('Refreshments for new student orientation');

    const secondFile = await openAttachment(/^영수증.pdf/);

    expect(firstFile.bytes.equals(readServerBytes('printing-receipt'))).toBe(
      true,
    );
    expect(secondFile.bytes.equals(readServerBytes('catering-receipt'))).toBe(
      true,
    );
  });

  it('keeps a file named ../../a.pdf inside its directory', async () => {
    app.server.getOrganization().attachments.get('quotes').name = '../../a.pdf';
    await app.launchSignedIn();
    await openDocument();

    const {path} = await openAttachment(/a\.pdf/);

    expect(path).toMatch(/^\/cache\/downloads\/[0-9a-f]+\/[^/]+a\.pdf$/);
  });

  it('cancels a download', async () => {
    await app.launchSignedIn();
    await openDocument();
    app.holdResponses('/attachments/');
    await tap(/^Specification.pdf/);
    await screen.findByText('Downloading · 0%');

    await tap('Cancel download of Specification.pdf');

    expect(
      await screen.findByLabelText(/^Specification.pdf, \d+ KB/),
    ).toBeOnTheScreen();
    expect(app.platform.fileSystem.entries.size).toBe(0);
  });

  it('retries a failed download', async () => {
    await app.launchSignedIn();
    await openDocument();
    app.server.addFault({route: '/attachments/', status: 500});
    await tap(/^Specification.pdf/);

    const {bytes} = await openAttachment(/Tap to retry/);

    expect(bytes.equals(readServerBytes('specification'))).toBe(true);
  });

  it('does not open the viewer above the lock', async () => {
    await app.launchSignedIn();
    await openDocument();
    const releaseResponse = app.holdResponses('/attachments/');
    await tap(/^Specification.pdf/);
    await waitForRequestCount(app.server, '/attachments/', 1);
    await app.setAppState('background');
    app.platform.clock.shiftWallClock(301 * 1000);
    await app.setAppState('active');

    releaseResponse();
    await screen.findByLabelText(/^Specification.pdf, \d+ KB/, {
      includeHiddenElements: true,
    });

    expect(app.platform.fileSystem.openedFiles).toEqual([]);
  });

  it('says when no app opens the file', async () => {
    app.platform.fileSystem.openFile = () =>
      Promise.reject(new Error('ENOAPP'));
    await app.launchSignedIn();
    await openDocument();

    await tap(/^Specification.pdf/);

    expect(
      await screen.findByText(/No app on this phone opens this file/),
    ).toBeOnTheScreen();
  });
});
