import {ApiError} from '../api/ApiError';
import {boxList, evictDocument, invalidateDocument} from '../api/approvalsApi';
import {deleteDraftDocument, postProposalRequest} from '../api/draftsApi';
import {fetchTemplates, fetchTemplatesInLanguage} from '../api/templatesApi';
import {LANGUAGE_SETTINGS} from '../i18n/languages';
import {hasDesktopOnlySteps, sanitizeLine} from '../utils/draftRules';
import {createRandomId} from '../utils/random';
import {
  hasUnknownOption,
  listFieldValues,
  migrateFieldValues,
} from '../utils/templateChanges';
import {cancelUpload} from './draftAttachmentThunks';
import {
  draftCreated,
  draftEdited,
  draftRemoved,
  draftUpdated,
  selectDraft,
  selectOwnDrafts,
  selectOwnerKey,
} from './localDraftsSlice';
import {selectMemberId} from './sessionSlice';

/** Opens a draft of `template` with its default line, and returns the draft's id. `content` overrides any default. */
export const createDraft =
  (template, content) =>
  (dispatch, getState, {platform: {crypto, clock}}) => {
    const id = createRandomId(crypto);
    dispatch(
      draftCreated({
        id,
        clientDraftId: id,
        ownerKey: selectOwnerKey(getState()),
        template,
        templateRevision: 0,
        isPersistent: false,
        revision: 0,
        updatedAt: clock.now(),
        savedDocument: null,
        conflict: null,
        rejection: null,
        isLineSimplified: false,
        droppedValues: [],
        title: '',
        bodyText: '',
        fieldValues: {},
        urgent: false,
        approvers: sanitizeLine(
          template.defaultApprovers,
          selectMemberId(getState()),
        ),
        attachments: [],
        ...content,
      }),
    );
    return id;
  };

const copyDocument =
  (document, content) =>
  (dispatch, getState, {platform: {crypto}}) =>
    dispatch(
      createDraft(
        {
          id: document.templateId,
          name: document.templateName,
          fields: document.fields,
          defaultApprovers: [],
        },
        {
          title: document.title,
          bodyText: document.bodyText ?? '',
          fieldValues: document.fieldValues,
          urgent: document.urgent,
          approvers: document.line.map(step => step.approver),
          isLineSimplified: hasDesktopOnlySteps(document.line),
          attachments: document.attachments.map(attachment => ({
            ...attachment,
            key: createRandomId(crypto),
            sourceId: attachment.id,
          })),
          ...content,
        },
      ),
    );

/** Opens a new draft with the content of a finished `document`, and returns its id. */
export const redraftDocument = document => {
  const step = document.line.find(({state}) => state === 'rejected');
  return copyDocument(document, {
    rejection: step
      ? {approverName: step.approver.name, comment: step.comment}
      : null,
  });
};

const findDraftOfDocument = (state, documentId) =>
  selectOwnDrafts(state).find(draft => draft.savedDocument?.id === documentId);

/** Returns the id of the local draft that edits the saved `document`. Unsent edits are continued. */
export const editSavedDraft = document => (dispatch, getState) =>
  findDraftOfDocument(getState(), document.id)?.id ??
  dispatch(
    copyDocument(document, {
      savedDocument: {id: document.id, contentVersion: document.contentVersion},
    }),
  );

/** `changes` holds any of title, bodyText, fieldValues, urgent and approvers. */
export const editDraft =
  (draftId, changes) =>
  (dispatch, getState, {platform: {clock}}) => {
    dispatch(draftEdited({draftId, changes, time: clock.now()}));
  };

export const discardDraft =
  draftId =>
  async (dispatch, getState, {draftFiles, flushState}) => {
    selectDraft(getState(), draftId)?.attachments.forEach(({key}) =>
      dispatch(cancelUpload(key)),
    );
    dispatch(draftRemoved(draftId));
    // A termination must not leave a stored draft without its files.
    await flushState();
    await draftFiles.removeDirectory(draftId);
  };

/** Deletes a saved draft on the server, together with its unsent edits. */
export const deleteSavedDraft =
  documentId =>
  async (dispatch, getState, {apiClient}) => {
    try {
      await deleteDraftDocument(apiClient, documentId);
    } catch (error) {
      if (error.status === 409) {
        dispatch(invalidateDocument(documentId));
      }
      if (error.status !== 404) {
        throw error;
      }
    }
    dispatch(evictDocument(documentId));
    dispatch(boxList.refreshAll());
    const draft = findDraftOfDocument(getState(), documentId);
    if (draft) {
      await dispatch(discardDraft(draft.id));
    }
  };

/** Lets the next request replace the server's changed draft, or else create another document. */
export const resolveConflict =
  draftId =>
  (dispatch, getState, {platform: {crypto}}) => {
    const {code, documentId, contentVersion} = selectDraft(
      getState(),
      draftId,
    ).conflict;
    const target =
      code === 'document_changed'
        ? {savedDocument: {id: documentId, contentVersion}}
        : {savedDocument: null, clientDraftId: createRandomId(crypto)};
    dispatch(draftUpdated({draftId, changes: {...target, conflict: null}}));
  };

const fetchTranslations = ({apiClient, getLanguage}, templateId) =>
  Promise.all(
    LANGUAGE_SETTINGS.filter(
      setting => !['system', getLanguage()].includes(setting),
    ).map(async language =>
      (await fetchTemplatesInLanguage(apiClient, language)).find(
        ({id}) => id === templateId,
      ),
    ),
  );

const serializeFields = draft =>
  JSON.stringify([draft.template.fields, listFieldValues(draft)]);

/** Moves a draft to the current version of its `template`. It rejects, and changes nothing, when a request fails. */
export const applyTemplate =
  (draftId, template) => async (dispatch, getState, services) => {
    const getDraft = () => selectDraft(getState(), draftId);
    const translations =
      getDraft() && hasUnknownOption(template, getDraft().fieldValues)
        ? await fetchTranslations(services, template.id)
        : [];
    const draft = getDraft();
    if (!draft) {
      return;
    }
    const {fieldValues, droppedValues} = migrateFieldValues(
      draft,
      template,
      translations,
    );
    const hasChanged =
      serializeFields(draft) !== serializeFields({template, fieldValues});
    const changes = {
      template,
      templateRevision: draft.templateRevision + (hasChanged ? 1 : 0),
      fieldValues,
      droppedValues: [...draft.droppedValues, ...droppedValues],
    };
    dispatch(draftUpdated({draftId, changes}));
  };

/** Opens a draft with the server's proposal for `request`, and resolves to `{draftId, confidence}`. */
export const proposeDraft = request => async (dispatch, getState, services) => {
  const [{templateId, title, fieldValues, confidence}, templates] =
    await Promise.all([
      postProposalRequest(services.apiClient, request),
      fetchTemplates(services),
    ]);
  const template = templates.find(({id}) => id === templateId);
  if (!template) {
    throw new ApiError('unrecognized_request');
  }
  const draftId = dispatch(createDraft(template, {title, fieldValues}));
  await dispatch(applyTemplate(draftId, template));
  return {draftId, confidence};
};
