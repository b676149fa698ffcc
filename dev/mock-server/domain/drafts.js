const {randomUUID} = require('node:crypto');
const {HttpError} = require('../HttpError');
const {createLocalizedText, localize} = require('../localize');
const {
  advanceLine,
  assertContentVersion,
  recordChange,
} = require('./documentActions');
const {validateDraft} = require('./validateDraft');

const createDocumentNumber = (organization, document) => {
  organization.documentSequence += 1;
  const {deptName} = organization.members.get(document.drafterId);
  const sequence = String(organization.documentSequence).padStart(4, '0');
  return createLocalizedText(
    language =>
      `${localize(deptName, language).split(' ')[0]}-${document.createdAt.slice(0, 4)}-${sequence}`,
  );
};

/** Creates the document `id`, or replaces its content, without validation. */
const storeDocument = (
  organization,
  {
    id = randomUUID(),
    drafterId,
    action,
    approverIds,
    time = Date.now(),
    ...content
  },
) => {
  const template = organization.templates.find(
    candidate => candidate.id === content.templateId,
  );
  const createdAt = new Date(time).toISOString();
  const previous = organization.documents.get(id) ?? {
    createdAt,
    updatedAt: createdAt,
    revision: 0,
    history: [],
  };
  const document = {
    bodyText: '',
    fieldValues: {},
    attachmentIds: [],
    ...previous,
    ...content,
    id,
    drafterId,
    status: 'draft',
    revision: previous.revision + 1,
    templateName: template.name,
    fields: template.fields,
    line: approverIds.map((approverId, index) => ({
      order: index + 1,
      approverId,
      state: 'waiting',
    })),
  };
  if (action === 'submit') {
    document.documentNumber = createDocumentNumber(organization, document);
    advanceLine(document);
  }
  organization.documents.set(id, document);
  recordChange(organization, document, {
    action: action === 'submit' ? 'submitted' : 'saved',
    memberId: drafterId,
    time,
  });
  return document;
};

const findExistingDraft = (organization, drafterId, {id, clientDraftId}) => {
  const document = [...organization.documents.values()].find(
    candidate =>
      candidate.drafterId === drafterId &&
      (id
        ? candidate.id === id
        : candidate.clientDraftIds?.includes(clientDraftId)),
  );
  if (id && !document) {
    throw new HttpError(404, 'not_found');
  }
  if (document && document.status !== 'draft') {
    throw new HttpError(409, 'already_submitted', {documentId: document.id});
  }
  return document;
};

/** Handles the body of POST /approvals. */
const receiveDraft = (organization, drafterId, draft) => {
  const existingDraft = findExistingDraft(organization, drafterId, draft);
  if (existingDraft) {
    assertContentVersion(existingDraft, draft.contentVersion);
  }
  validateDraft(organization, drafterId, draft);
  const {
    action,
    clientDraftId,
    templateId,
    title,
    bodyText,
    fieldValues,
    approverIds,
    attachmentIds,
    urgent,
  } = draft;
  return storeDocument(organization, {
    id: existingDraft?.id,
    drafterId,
    action,
    // A saved draft is edited under a new clientDraftId, and the earlier ones must still lead to it.
    clientDraftIds: [...(existingDraft?.clientDraftIds ?? []), clientDraftId],
    templateId,
    title,
    bodyText,
    fieldValues,
    approverIds,
    attachmentIds,
    urgent,
  });
};

module.exports = {receiveDraft, storeDocument};
