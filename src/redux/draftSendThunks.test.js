import {waitFor} from '@testing-library/react-native';
import {waitForRequestCount} from '../../tests/support/approvalSteps';
import {listDocumentsOf, RECEIPT} from '../../tests/support/drafting';
import {setUpDraftStore} from '../../tests/support/setUpDraftStore';
import {selectSend} from './draftActivitySlice';
import {uploadDraftAttachment} from './draftAttachmentThunks';
import {sendDraft} from './draftSendThunks';
import {
  deleteSavedDraft,
  editDraft,
  editSavedDraft,
  redraftDocument,
  resolveConflict,
} from './draftThunks';
import {selectRecentLines} from './localDraftsSlice';
import {receivePushMessage} from './pushThunks';

const {app, store} = setUpDraftStore();
const ROUTE = 'POST /approvals$';

const submitDraft = draftId => store.dispatch(sendDraft(draftId, 'submit'));
const saveDraft = draftId => store.dispatch(sendDraft(draftId, 'save'));
const setTitle = (draftId, title) =>
  store.dispatch(editDraft(draftId, {title}));
const listDocuments = () =>
  listDocumentsOf(app.server).map(({title, status}) => `${title}: ${status}`);

const loseResponse = async (send, draftId) => {
  app.server.addFault({route: ROUTE, dropResponse: true});
  await expect(send(draftId)).rejects.toMatchObject({code: 'unreachable'});
};

const reopenSavedDraft = async () => {
  const document = await saveDraft(await store.writeDraft());
  return {document, draftId: store.dispatch(editSavedDraft(document))};
};

it('removes the draft and its files once the server has it', async () => {
  const draftId = await store.writeDraft();
  await store.attach(draftId, [RECEIPT]);

  await submitDraft(draftId);
  await store.relaunch();

  expect(store.listDrafts()).toEqual([]);
  expect(store.listFilePaths()).toEqual([]);
});

it('sends no request for an invalid draft', async () => {
  const draftId = await store.writeDraft(' ');

  await expect(submitDraft(draftId)).rejects.toMatchObject({
    problems: [{name: 'title', code: 'required'}],
  });

  expect(app.server.listRequests(ROUTE)).toEqual([]);
});

it('remembers a line once, however often it is used', async () => {
  await submitDraft(await store.writeDraft());
  await submitDraft(await store.writeDraft());

  expect(store.select(selectRecentLines)).toMatchObject([
    [{id: 'taemin.oh'}, {id: 'jiwoo.kim'}],
  ]);
});

it('raises no notice for a push message that overtakes the response', async () => {
  const draftId = await store.writeDraft();
  const releaseResponse = app.holdResponses(ROUTE);
  const submitting = submitDraft(draftId);
  await waitFor(() => expect(listDocuments()).toHaveLength(1));
  const [{id}] = listDocumentsOf(app.server);

  const needsNotice = store.dispatch(receivePushMessage('approval', id));
  releaseResponse();
  await submitting;

  expect(await needsNotice).toBe(false);
});

it('reports a 409 with an unknown code as an error, not as a conflict', async () => {
  const draftId = await store.writeDraft();
  app.server.addFault({route: ROUTE, status: 409, code: 'budget_closed'});

  await expect(submitDraft(draftId)).rejects.toMatchObject({status: 409});

  expect(store.getDraft(draftId).conflict).toBeNull();
  expect(store.select(selectSend, draftId).error.code).toBe('budget_closed');
});

describe('after a lost response', () => {
  it('completes with one document on a retry', async () => {
    const draftId = await store.writeDraft();
    await loseResponse(submitDraft, draftId);

    await submitDraft(draftId);

    expect(listDocuments()).toEqual(['Posters: in_progress']);
    expect(store.listDrafts()).toEqual([]);
  });

  it('completes with one document after a relaunch', async () => {
    const draftId = await store.writeDraft();
    await store.attach(draftId, [RECEIPT]);
    await loseResponse(submitDraft, draftId);
    await store.relaunch();

    await submitDraft(draftId);

    expect(listDocuments()).toEqual(['Posters: in_progress']);
    expect(store.listDrafts()).toEqual([]);
  });

  it('keeps a later edit on the phone', async () => {
    const draftId = await store.writeDraft();
    await loseResponse(submitDraft, draftId);
    setTitle(draftId, 'Banners');

    await expect(submitDraft(draftId)).rejects.toMatchObject({status: 409});
    await store.relaunch();

    expect(listDocuments()).toEqual(['Posters: in_progress']);
    expect(store.listDrafts()).toMatchObject([
      {title: 'Banners', conflict: {code: 'already_submitted'}},
    ]);
  });

  it('makes no second document when the saved copy was submitted meanwhile', async () => {
    const draftId = await store.writeDraft();
    await loseResponse(saveDraft, draftId);
    const document = await store.fetchDocument(
      listDocumentsOf(app.server)[0].id,
    );
    await submitDraft(store.dispatch(editSavedDraft(document)));

    await submitDraft(draftId);

    expect(listDocuments()).toEqual(['Posters: in_progress']);
  });

  it('submits a saved draft whose last save was not confirmed', async () => {
    const {draftId} = await reopenSavedDraft();
    setTitle(draftId, 'Banners');
    await loseResponse(saveDraft, draftId);

    await submitDraft(draftId);

    expect(listDocuments()).toEqual(['Banners: in_progress']);
  });
});

it('keeps an edit made during a save, and sends it to the same document', async () => {
  const draftId = await store.writeDraft();
  const releaseResponse = app.holdResponses(ROUTE);
  const saving = saveDraft(draftId);
  await waitForRequestCount(app.server, ROUTE, 1);
  setTitle(draftId, 'Banners');
  releaseResponse();
  await saving;

  await submitDraft(draftId);

  expect(listDocuments()).toEqual(['Banners: in_progress']);
});

describe('a saved draft', () => {
  it('continues its unsent edits when it is opened again', async () => {
    const {document, draftId} = await reopenSavedDraft();
    setTitle(draftId, 'Banners');

    expect(store.dispatch(editSavedDraft(document))).toBe(draftId);
  });

  it('replaces a desktop edit only after the user keeps their version', async () => {
    const {document, draftId} = await reopenSavedDraft();
    setTitle(draftId, 'Banners');
    app.server.editDocument(document.id, {title: 'Flyers'});
    await expect(saveDraft(draftId)).rejects.toMatchObject({status: 409});
    const documentsAfterConflict = listDocuments();

    store.dispatch(resolveConflict(draftId));
    await saveDraft(draftId);

    expect(documentsAfterConflict).toEqual(['Flyers: draft']);
    expect(listDocuments()).toEqual(['Banners: draft']);
  });

  it('can become a new document after it was deleted elsewhere', async () => {
    const {document, draftId} = await reopenSavedDraft();
    setTitle(draftId, 'Banners');
    app.server.getOrganization().documents.delete(document.id);
    await expect(submitDraft(draftId)).rejects.toMatchObject({status: 404});

    store.dispatch(resolveConflict(draftId));
    await submitDraft(draftId);

    expect(listDocuments()).toEqual(['Banners: in_progress']);
  });

  it('keeps its edits when the server refuses to delete it', async () => {
    const {document, draftId} = await reopenSavedDraft();
    setTitle(draftId, 'Banners');
    app.server.getDocument(document.id).status = 'in_progress';

    await expect(
      store.dispatch(deleteSavedDraft(document.id)),
    ).rejects.toMatchObject({status: 409});

    expect(store.listDrafts()).toMatchObject([{title: 'Banners'}]);
  });
});

describe('an expired attachment', () => {
  const readAttachedBytes = ({attachments: [{id}]}) =>
    app.server.getOrganization().attachments.get(id).bytes;

  const redraftWithAttachment = async () => {
    const draftId = await store.writeDraft();
    await store.attach(draftId, [RECEIPT]);
    const document = await submitDraft(draftId);
    return {
      attachmentId: document.attachments[0].id,
      draftId: store.dispatch(redraftDocument(document)),
    };
  };

  it('is uploaded again from the phone', async () => {
    const draftId = await store.writeDraft();
    await store.attach(draftId, [RECEIPT]);
    const [{key}] = store.getDraft(draftId).attachments;
    await store.dispatch(uploadDraftAttachment(draftId, key));
    app.server.expireUploads();

    const document = await submitDraft(draftId);

    expect(readAttachedBytes(document)).toEqual(RECEIPT.bytes);
  });

  it('is copied from the original document of a re-draft', async () => {
    const {attachmentId, draftId} = await redraftWithAttachment();
    app.server.getOrganization().attachments.get(attachmentId).uploaderId =
      'jiho.choi';

    const document = await submitDraft(draftId);

    expect(readAttachedBytes(document)).toEqual(RECEIPT.bytes);
  });

  it('stops the submission when no copy is left', async () => {
    const {attachmentId, draftId} = await redraftWithAttachment();
    app.server.getOrganization().attachments.delete(attachmentId);

    await expect(submitDraft(draftId)).rejects.toMatchObject({
      code: 'file_missing',
    });

    expect(store.listDrafts()).toHaveLength(1);
  });
});
