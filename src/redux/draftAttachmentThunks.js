import {ApiError, isAccessRefused} from '../api/ApiError';
import {downloadAttachment, uploadAttachment} from '../api/attachmentsApi';
import {createRandomId} from '../utils/random';
import {selectIsOnline} from './connectionSlice';
import {uploadChanged, uploadEnded} from './draftActivitySlice';
import {
  attachmentAdded,
  attachmentRemoved,
  attachmentUploaded,
  selectDraft,
  selectIsDraftPresent,
} from './localDraftsSlice';
import {selectProfile} from './serverProfileSlice';

export const selectAttachmentLimits = state => selectProfile(state)?.limits;

/** Throws `cancelled` when the draft was removed or its owner's session has ended. */
export const requireDraft = (state, draftId) => {
  const draft = selectDraft(state, draftId);
  if (!draft) {
    throw new ApiError('cancelled');
  }
  return draft;
};

const requireAttachment = (state, draftId, key) => {
  const attachment = requireDraft(state, draftId).attachments.find(
    item => item.key === key,
  );
  if (!attachment) {
    throw new ApiError('cancelled');
  }
  return attachment;
};

/** A re-drafted attachment has no file on the phone, so it is downloaded from its document. */
const downloadSource = (services, {sourceId, name}, signal) =>
  downloadAttachment(
    services,
    {id: sourceId, name},
    // Progress keeps a slow download from timing out.
    {signal, onProgress: () => {}},
  ).catch(error => {
    throw isAccessRefused(error) ? new ApiError('file_missing') : error;
  });

const transferAttachment =
  (draftId, key, signal) => async (dispatch, getState, services) => {
    const {name, mimeType, ...attachment} = requireAttachment(
      getState(),
      draftId,
      key,
    );
    const path = attachment.sourceId
      ? await downloadSource(services, {...attachment, name}, signal)
      : services.draftFiles.getPath(draftId, key);
    const onProgress = ({loadedBytes, totalBytes = attachment.sizeBytes}) => {
      if (!signal.aborted) {
        const fraction = Math.min(1, loadedBytes / Math.max(totalBytes, 1));
        dispatch(uploadChanged({key, percent: Math.floor(100 * fraction)}));
      }
    };
    onProgress({loadedBytes: 0});
    const {id} = await uploadAttachment(
      services,
      {path, name, mimeType},
      {signal, onProgress},
    );
    dispatch(attachmentUploaded({draftId, key, id}));
    return id;
  };

/** Resolves to the server's id of an attachment. It uploads the file unless that is done or in progress. */
export const uploadDraftAttachment =
  (draftId, key) =>
  async (dispatch, getState, {uploadQueue}) => {
    const knownResult =
      requireAttachment(getState(), draftId, key).id ??
      uploadQueue.getResult(key);
    if (knownResult) {
      return knownResult;
    }
    dispatch(uploadChanged({key}));
    return uploadQueue.addTransfer(key, async signal => {
      try {
        const id = await dispatch(transferAttachment(draftId, key, signal));
        dispatch(uploadEnded(key));
        return id;
      } catch (error) {
        if (signal.aborted || error.code === 'cancelled') {
          throw new ApiError('cancelled');
        }
        dispatch(uploadChanged({key, error: {...error}}));
        throw error;
      }
    });
  };

/** Starts an upload that no caller waits for. Its row shows a failure. */
export const startUpload = (draftId, key) => dispatch => {
  dispatch(uploadDraftAttachment(draftId, key)).catch(() => {});
};

export const cancelUpload =
  key =>
  (dispatch, getState, {uploadQueue}) => {
    uploadQueue.cancelTransfer(key);
    dispatch(uploadEnded(key));
  };

export const removeAttachment =
  (draftId, key) =>
  async (dispatch, getState, {draftFiles, flushState, platform: {clock}}) => {
    dispatch(cancelUpload(key));
    dispatch(attachmentRemoved({draftId, key, time: clock.now()}));
    await flushState();
    await draftFiles.removeFile(draftId, key);
  };

/** Resolves to the reason for which `file` was refused, a key of `draft.attachments.refusals`, or to null. */
const attachFile =
  (draftId, {path, name, mimeType, sizeBytes}) =>
  async (dispatch, getState, {draftFiles, platform: {crypto, clock}}) => {
    const {attachments} = requireDraft(getState(), draftId);
    const limits = selectAttachmentLimits(getState());
    if (sizeBytes > limits.maxAttachmentBytes) {
      return 'tooLarge';
    }
    if (attachments.length >= limits.maxAttachmentCount) {
      return 'tooMany';
    }
    const key = createRandomId(crypto);
    try {
      await draftFiles.storeFile(path, draftId, key);
    } catch {
      return 'notStored';
    }
    // A sign-out can wipe the directory while the file is being moved.
    if (!selectIsDraftPresent(getState(), draftId)) {
      await draftFiles.removeDirectory(draftId);
      throw new ApiError('cancelled');
    }
    const attachment = {
      key,
      id: null,
      sourceId: null,
      name: name.normalize('NFC'),
      mimeType,
      sizeBytes,
    };
    dispatch(attachmentAdded({draftId, attachment, time: clock.now()}));
    if (selectIsOnline(getState())) {
      dispatch(startUpload(draftId, key));
    }
    return null;
  };

/**
 * Opens the picker `source` (pickFiles, pickPhotos or takePhoto), attaches what
 * the limits allow, and resolves to the refused files as `[{name, reason}]`.
 */
export const pickAttachments =
  (draftId, source) =>
  async (dispatch, getState, {platform: {filePicker, fileSystem}}) => {
    const remainingCount =
      selectAttachmentLimits(getState()).maxAttachmentCount -
      requireDraft(getState(), draftId).attachments.length;
    // The photo picker reads a limit of 0 as no limit.
    const files = await filePicker[source](Math.max(remainingCount, 1));
    const refusals = [];
    try {
      for (const file of files) {
        const reason = await dispatch(attachFile(draftId, file));
        if (reason) {
          refusals.push({name: file.name, reason});
        }
      }
    } finally {
      await Promise.allSettled(files.map(({path}) => fileSystem.remove(path)));
    }
    return refusals;
  };
