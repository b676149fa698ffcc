import {screen, waitFor} from '@testing-library/react-native';
import {selectAttachmentLimits} from '../../src/redux/draftAttachmentThunks';
import {startRuntime} from '../../src/redux/startRuntime';
import {waitForRequestCount} from '../support/approvalSteps';
import {setUpApp} from '../support/setUpApp';
import {submitCredentials} from '../support/signInSteps';
import {typeInto} from '../support/user';

const MEGABYTE = 1024 * 1024;

const app = setUpApp();

it('returns to Sign-in after five wrong codes when the server counts none', async () => {
  app.server.updateSettings({policy: {require2fa: true}});
  app.server.addFault({
    route: '/auth/2fa$',
    count: Infinity,
    status: 401,
    code: 'invalid_code',
  });
  await app.storeProfile();
  await app.launch();
  await submitCredentials();

  for (let attempt = 1; attempt <= 5; attempt += 1) {
    await typeInto('Code', '123456');
    await waitForRequestCount(app.server, '/auth/2fa$', attempt);
    await waitFor(() =>
      expect(screen.queryAllByDisplayValue('123456').length).toBe(0),
    );
  }

  expect(await screen.findByText(/Too many wrong codes/)).toBeOnTheScreen();
});

it('limits a draft to 10 attachments of 20 MB when the server allows more', async () => {
  app.server.updateSettings({
    limits: {maxAttachmentCount: 30, maxAttachmentBytes: 100 * MEGABYTE},
  });
  await app.storeProfile();

  const {store, stop} = await startRuntime(app.platform);
  stop();

  expect(selectAttachmentLimits(store.getState())).toEqual({
    maxAttachmentCount: 10,
    maxAttachmentBytes: 20 * MEGABYTE,
  });
});
