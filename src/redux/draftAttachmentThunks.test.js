import {waitFor} from '@testing-library/react-native';
import {waitForRequestCount} from '../../tests/support/approvalSteps';
import {
  DRAFTER_ID,
  listDocumentsOf,
  RECEIPT,
} from '../../tests/support/drafting';
import {setUpDraftStore} from '../../tests/support/setUpDraftStore';
import {MAX_ATTACHMENT_BYTES, REQUEST_TIMEOUT_MS} from '../config/limits';
import {selectUpload} from './draftActivitySlice';
import {
  cancelUpload,
  pickAttachments,
  removeAttachment,
} from './draftAttachmentThunks';
import {sendDraft} from './draftSendThunks';
import {refreshProfile} from './serverThunks';
import {endSession, signOut} from './sessionThunks';

const {app, store} = setUpDraftStore();
const ROUTE = 'POST /attachments';

let draftId;
beforeEach(async () => {
  draftId = await store.writeDraft();
});

const getFirstKey = () => store.getDraft(draftId).attachments[0].key;

const startHeldUpload = async () => {
  app.holdResponses(ROUTE);
  await store.attach(draftId, [RECEIPT]);
  await waitForRequestCount(app.server, ROUTE, 1);
};

it('uploads a Korean file name in composed form', async () => {
  const name = '출장보고서(최종).hwp';
  await store.attach(draftId, [{...RECEIPT, name: name.normalize('NFD')}]);

  const document = await store.dispatch(sendDraft(draftId, 'submit'));

  expect(document.attachments).toMatchObject([{name}]);
});

it('accepts a file at the size limit and refuses one a byte larger', async () => {
  const refusals = await store.attach(draftId, [
    {...RECEIPT, name: 'over.zip', sizeBytes: MAX_ATTACHMENT_BYTES + 1},
    {...RECEIPT, name: 'exact.zip', sizeBytes: MAX_ATTACHMENT_BYTES},
  ]);

  expect(refusals).toEqual([{name: 'over.zip', reason: 'tooLarge'}]);
  expect(store.listFilePaths()).toHaveLength(1);
});

it('refuses the eleventh file', async () => {
  const refusals = await store.attach(draftId, Array(11).fill(RECEIPT));

  expect(refusals).toEqual([{name: RECEIPT.name, reason: 'tooMany'}]);
});

it('applies the lower limits of the server', async () => {
  app.server.updateSettings({
    limits: {maxAttachmentCount: 1, maxAttachmentBytes: 100},
  });
  await store.dispatch(refreshProfile());

  const refusals = await store.attach(draftId, [
    {...RECEIPT, sizeBytes: 101},
    RECEIPT,
    RECEIPT,
  ]);

  expect(refusals.map(({reason}) => reason)).toEqual(['tooLarge', 'tooMany']);
});

it('deletes the file of a removed attachment', async () => {
  await store.attach(draftId, [RECEIPT]);

  await store.dispatch(removeAttachment(draftId, getFirstKey()));

  expect(store.listFilePaths()).toEqual([]);
});

it('uploads a failed file again on submission', async () => {
  app.server.addFault({route: ROUTE, status: 500});
  await store.attach(draftId, [RECEIPT]);
  await waitFor(() =>
    expect(store.select(selectUpload, getFirstKey()).error).toBeDefined(),
  );

  const document = await store.dispatch(sendDraft(draftId, 'submit'));

  expect(document.attachments).toHaveLength(1);
});

it('does not time out a slow upload that is still moving', async () => {
  const {httpAdapter, clock} = app.platform;
  app.platform.httpAdapter = async config => {
    for (const loaded of config.onUploadProgress ? [1, 2, 3] : []) {
      clock.advance(REQUEST_TIMEOUT_MS / 2);
      await new Promise(resolve => clock.startTimer(resolve, 0));
      config.onUploadProgress({loaded, total: 3});
    }
    return httpAdapter(config);
  };
  await store.relaunch();
  await store.attach(draftId, [RECEIPT]);

  const document = await store.dispatch(sendDraft(draftId, 'submit'));

  expect(document.attachments).toHaveLength(1);
});

it('submits nothing when an upload is cancelled', async () => {
  await startHeldUpload();
  const sending = store.dispatch(sendDraft(draftId, 'submit'));

  store.dispatch(cancelUpload(getFirstKey()));

  await expect(sending).rejects.toMatchObject({code: 'cancelled'});
  expect(listDocumentsOf(app.server)).toEqual([]);
});

it('keeps the file when the session ends during its upload', async () => {
  await startHeldUpload();

  await store.dispatch(endSession('expired'));
  await store.signIn(DRAFTER_ID);
  const document = await store.dispatch(sendDraft(draftId, 'submit'));

  expect(document.attachments).toMatchObject([{name: RECEIPT.name}]);
});

it('keeps no file that a picker returns after a sign-out', async () => {
  app.platform.filePicker.chooseFiles = async () => {
    await store.dispatch(signOut());
    return [RECEIPT];
  };

  await expect(
    store.dispatch(pickAttachments(draftId, 'pickFiles')),
  ).rejects.toMatchObject({code: 'cancelled'});

  expect(store.listFilePaths()).toEqual([]);
});

it('keeps no file whose move finishes after a sign-out', async () => {
  const {fileSystem} = app.platform;
  fileSystem.keepDraftFile = async (sourcePath, path) => {
    await store.dispatch(signOut());
    await fileSystem.writeResponse(path, RECEIPT.bytes);
  };

  await expect(store.attach(draftId, [RECEIPT])).rejects.toMatchObject({
    code: 'cancelled',
  });

  expect(store.listFilePaths()).toEqual([]);
});
