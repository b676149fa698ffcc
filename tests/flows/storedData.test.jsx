import {webcrypto} from 'node:crypto';
import {screen} from '@testing-library/react-native';
import {
  selectOwnDrafts,
  selectRecentLines,
} from '../../src/redux/localDraftsSlice';
import {startRuntime} from '../../src/redux/startRuntime';
import {createDraftFiles} from '../../src/services/draftFiles';
import {openDocument} from '../support/approvalSteps';
import {openForm} from '../support/drafting';
import {BASE_URL, setUpApp} from '../support/setUpApp';
import {enterPin, tap} from '../support/user';
// The raw entries that version 1.0.0 wrote, against the mock server. Every later release
// must open them, so never edit this file: a new format gets a migration and its own fixture.
import storedData from './fixtures/storedDataV1.json';

const STORED_PIN = '135790';
const DOCUMENT_TITLE = 'Server room inspection plan';
const DRAFT_TITLE = '출장비 정산';
const storedSession = JSON.parse(storedData.secureStore.session);

const app = setUpApp();

beforeEach(() => {
  // The stored language is English, so English text shows that it was read.
  app.usePhone({languageTag: 'ko-KR'});
  // The stored PIN hash has the full iteration count.
  app.platform.crypto = webcrypto;
  app.platform.networkStatus.setConnected(false);
  for (const [storeName, entries] of Object.entries(storedData)) {
    for (const [key, value] of Object.entries(entries)) {
      app.platform[storeName].entries.set(key, value);
    }
  }
});

const launchAndUnlock = async () => {
  await app.launch();
  await enterPin(STORED_PIN);
};

const readStoredState = async () => {
  const {store, stop} = await startRuntime(app.platform);
  stop();
  return store.getState();
};

it('opens on the lock, in the stored language, with the member and the organization', async () => {
  await app.launch();

  expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
  expect(screen.getByText('Haneul Seo · Hanul University')).toBeOnTheScreen();
});

it('applies the stored pins', async () => {
  const {profile} = JSON.parse(storedData.keyValueStore.profile);
  const applyPins = jest.spyOn(app.platform.certificatePinning, 'applyPins');

  await app.launch();

  expect(applyPins).toHaveBeenCalledWith(
    'groupware.hanul.example',
    JSON.parse(profile).pinnedKeyHashes,
  );
});

it('renews the session with the stored refresh token', async () => {
  const {clock} = app.platform;
  clock.shiftWallClock(Date.parse(storedSession.expiresAt) - clock.now());
  const httpAdapter = jest.spyOn(app.platform, 'httpAdapter');

  await app.launch();

  expect(httpAdapter).toHaveBeenCalledWith(
    expect.objectContaining({
      url: `${BASE_URL}/auth/refresh`,
      data: JSON.stringify({refreshToken: storedSession.refreshToken}),
    }),
  );
});

it('unlocks with the stored PIN to the cached box', async () => {
  await launchAndUnlock();

  expect(await screen.findByText(DOCUMENT_TITLE)).toBeOnTheScreen();
  expect(screen.getByText('Pending 1')).toBeOnTheScreen();
});

it('opens the cached document with its line and body', async () => {
  await launchAndUnlock();

  await openDocument(DOCUMENT_TITLE);

  expect(screen.getByLabelText(/^Taemin Oh, Team lead/)).toBeOnTheScreen();
  expect(screen.getByTestId('web-view').props.source.html).toContain(
    'The inspection is on Saturday morning.',
  );
});

it('lists the cached templates', async () => {
  await launchAndUnlock();

  await tap('New draft');

  expect(await screen.findByText('Business trip')).toBeOnTheScreen();
});

it('opens the draft with its title, fields, body, line and attachment', async () => {
  await launchAndUnlock();

  await openForm(DRAFT_TITLE);

  expect(screen.getByDisplayValue(DRAFT_TITLE)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('1,250,000')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Account,.*Printing/)).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^Date of payment,.*2027.*15/),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Taxi to the station')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^1\. Taemin Oh/)).toBeOnTheScreen();
  expect(screen.getByText('receipt.pdf')).toBeOnTheScreen();
});

it('finds the file of the attachment that was not yet uploaded', async () => {
  const [{id, attachments}] = selectOwnDrafts(await readStoredState());

  const path = createDraftFiles(app.platform).getPath(id, attachments[0].key);

  expect(app.platform.fileSystem.readBytes(path).toString()).toBe(
    'receipt bytes',
  );
});

it('keeps the recent approval lines', async () => {
  expect(selectRecentLines(await readStoredState())).toMatchObject([
    [{id: 'taemin.oh', name: 'Taemin Oh'}],
  ]);
});
