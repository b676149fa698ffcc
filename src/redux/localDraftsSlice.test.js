import {DRAFTER_ID, RECEIPT} from '../../tests/support/drafting';
import {
  KEYS_OF_NO_USER,
  listStoredKeys,
  readStores,
} from '../../tests/support/readStores';
import {setUpDraftStore} from '../../tests/support/setUpDraftStore';
import {sendDraft} from './draftSendThunks';
import {applyTemplate, createDraft, editDraft} from './draftThunks';
import {selectRecentLines, selectStoredDraftCount} from './localDraftsSlice';
import {changeLanguage, connectToServer, trustServer} from './serverThunks';
import {changeServer, endSession, signOut} from './sessionThunks';
import {startRuntime} from './startRuntime';

const {app, store} = setUpDraftStore();

it('leaves no text of a draft readable in the plain store or in a file path', async () => {
  const draftId = await store.writeDraft('Secret merger');
  await store.attach(draftId, [RECEIPT]);
  await store.flush();

  const ciphertext = app.platform.keyValueStore.entries.get('drafts');
  const readableText = [
    readStores(app.platform, ['keyValueStore']),
    Buffer.from(ciphertext, 'base64').toString(),
    ...store.listFilePaths(),
  ].join();

  expect(readableText).not.toMatch(/Secret merger|receipt|Taemin|haneul/);
});

it('deletes drafts, their files and their key at sign-out', async () => {
  await store.attach(await store.writeDraft(), [RECEIPT]);

  await store.dispatch(signOut());
  await store.flush();

  expect(listStoredKeys(app.platform).sort()).toEqual(
    [...KEYS_OF_NO_USER].sort(),
  );
});

it('does not keep a form that was opened and never edited', async () => {
  const draftId = store.dispatch(
    createDraft(await store.fetchTemplate('leave')),
  );
  const countBeforeRelaunch = store.select(selectStoredDraftCount);

  await store.relaunch();

  expect(countBeforeRelaunch).toBe(0);
  expect(store.getDraft(draftId)).toBeUndefined();
});

it('leaves the drafter out of a default line', async () => {
  const template = await store.fetchTemplate('leave');
  const defaultApprovers = [{id: DRAFTER_ID}, {id: 'taemin.oh'}];

  const draftId = store.dispatch(createDraft({...template, defaultApprovers}));

  expect(store.getDraft(draftId).approvers).toEqual([{id: 'taemin.oh'}]);
});

it('keeps the drafts after a launch at which the keychain rejected a read', async () => {
  await store.writeDraft();
  await store.flush();
  app.platform.secureStore.failOnce('getItem', 'draftsKey');
  await expect(startRuntime(app.platform)).rejects.toThrow('draftsKey');

  await store.relaunch();

  expect(store.listDrafts()).toMatchObject([{title: 'Posters'}]);
});

describe('beside a draft that is too large to store', () => {
  let oversizedId;
  beforeEach(async () => {
    oversizedId = await store.writeDraft();
    await store.flush();
    store.dispatch(editDraft(oversizedId, {bodyText: '가'.repeat(500000)}));
    await store.flush();
  });

  it('keeps the last version that fitted', async () => {
    await store.relaunch();

    expect(store.listDrafts()).toMatchObject([
      {title: 'Posters', bodyText: ''},
    ]);
  });

  it('keeps that version when the first edit after a relaunch is too large', async () => {
    await store.relaunch();
    store.dispatch(editDraft(oversizedId, {bodyText: 'a'.repeat(1500000)}));

    await store.relaunch();

    expect(store.getDraft(oversizedId)).toMatchObject({bodyText: ''});
  });

  it('stores another draft', async () => {
    const draftId = await store.writeDraft('Banners');

    await store.relaunch();

    expect(store.getDraft(draftId)).toMatchObject({title: 'Banners'});
  });
});

it('shows a colleague neither the drafts nor the recent lines', async () => {
  await store.dispatch(sendDraft(await store.writeDraft(), 'save'));
  const draftId = await store.writeDraft();

  await store.dispatch(endSession('expired'));
  await store.signIn('seoyeon.lee');

  expect(store.getDraft(draftId)).toBeUndefined();
  expect(store.select(selectRecentLines)).toEqual([]);
});

it('shows no draft to the same member id of another server', async () => {
  await store.writeDraft();
  await store.dispatch(changeServer());
  app.server.updateSettings({basePath: '/other'});
  const profile = await store.dispatch(
    connectToServer('https://groupware.hanul.example/other'),
  );
  await store.dispatch(trustServer(profile));

  await store.signIn(DRAFTER_ID);

  expect(store.listDrafts()).toEqual([]);
  expect(store.select(selectStoredDraftCount)).toBe(1);
});

describe('after a change of language', () => {
  let draftId;
  let koreanTemplate;
  beforeEach(async () => {
    draftId = await store.writeDraft();
    store.dispatch(changeLanguage('ko'));
    koreanTemplate = await store.fetchTemplate('expense');
  });

  it('translates a selected option', async () => {
    await store.dispatch(applyTemplate(draftId, koreanTemplate));

    expect(store.getDraft(draftId).fieldValues.account).toBe('인쇄비');
  });

  it('keeps a selected option when its translation cannot be fetched', async () => {
    app.server.addFault({route: 'GET /templates', status: 500});

    await expect(
      store.dispatch(applyTemplate(draftId, koreanTemplate)),
    ).rejects.toMatchObject({status: 500});

    expect(store.getDraft(draftId).fieldValues.account).toBe('Printing');
  });
});
