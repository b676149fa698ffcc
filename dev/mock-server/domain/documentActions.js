const {HttpError} = require('../HttpError');
const {publishEvent} = require('./events');

const HISTORY_ACTIONS = {
  approve: 'approved',
  reject: 'rejected',
  withdraw: 'withdrawn',
};

const isOpenStep = step => ['waiting', 'current'].includes(step.state);

const canReadDocument = (document, memberId) =>
  document.drafterId === memberId ||
  (document.status !== 'draft' &&
    document.line.some(step => step.approverId === memberId));

const findReadableDocument = (organization, documentId, memberId) => {
  const document = organization.documents.get(documentId);
  if (!document) {
    throw new HttpError(404, 'not_found');
  }
  if (!canReadDocument(document, memberId)) {
    throw new HttpError(403, 'forbidden');
  }
  return document;
};

/** Adds a history entry, advances `updatedAt` and notifies the members whose boxes hold the document. */
const recordChange = (
  organization,
  document,
  {action, memberId, comment, time = Date.now()},
) => {
  // Two changes within one millisecond must still differ in updatedAt.
  document.updatedAt = new Date(
    Math.max(time, Date.parse(document.updatedAt) + 1),
  ).toISOString();
  document.history.push({
    action,
    actorName: organization.members.get(memberId).name,
    actedAt: document.updatedAt,
    comment,
  });
  const approverIds = document.line
    .filter(step => step.state !== 'waiting')
    .map(step => step.approverId);
  publishEvent(organization, {
    type: 'approval',
    id: document.id,
    memberIds: [document.drafterId, ...approverIds],
  });
};

/** Makes the lowest open order current, or approves the document when none is left. */
const advanceLine = document => {
  const openSteps = document.line.filter(isOpenStep);
  const nextOrder = Math.min(...openSteps.map(step => step.order));
  for (const step of openSteps) {
    step.state = step.order === nextOrder ? 'current' : 'waiting';
  }
  document.status = openSteps.length > 0 ? 'in_progress' : 'approved';
};

const closeLine = (document, status) => {
  for (const step of document.line.filter(isOpenStep)) {
    step.state = 'skipped';
  }
  document.status = status;
};

const assertWithdrawable = (document, memberId) => {
  if (document.drafterId !== memberId) {
    throw new HttpError(403, 'forbidden');
  }
  if (document.status !== 'in_progress' || !document.line.every(isOpenStep)) {
    throw new HttpError(409, 'already_processed');
  }
};

const findActionableStep = (document, memberId) => {
  const ownSteps = document.line.filter(step => step.approverId === memberId);
  if (ownSteps.every(step => step.state === 'waiting')) {
    throw new HttpError(403, 'forbidden');
  }
  const currentStep = ownSteps.find(step => step.state === 'current');
  if (!currentStep) {
    throw new HttpError(409, 'already_processed');
  }
  return currentStep;
};

const assertContentVersion = (document, contentVersion) => {
  if (contentVersion && contentVersion !== String(document.revision)) {
    throw new HttpError(409, 'document_changed');
  }
};

/** Applies `action` (approve, reject or withdraw) as `memberId`. */
const actOnDocument = (
  organization,
  {documentId, memberId, action, comment, contentVersion, time = Date.now()},
) => {
  const document = findReadableDocument(organization, documentId, memberId);
  if (action === 'withdraw') {
    assertWithdrawable(document, memberId);
    assertContentVersion(document, contentVersion);
    closeLine(document, 'withdrawn');
  } else {
    const step = findActionableStep(document, memberId);
    assertContentVersion(document, contentVersion);
    if (action === 'reject' && !comment) {
      throw new HttpError(422, 'validation_failed', {
        fieldErrors: {
          comment: {ko: '반려 사유를 입력해 주세요', en: 'Comment required'},
        },
      });
    }
    Object.assign(step, {
      state: HISTORY_ACTIONS[action],
      comment,
      actedAt: new Date(time).toISOString(),
    });
    if (action === 'approve') {
      advanceLine(document);
    } else {
      closeLine(document, 'rejected');
    }
  }
  recordChange(organization, document, {
    action: HISTORY_ACTIONS[action],
    memberId,
    comment,
    time,
  });
  return document;
};

module.exports = {
  actOnDocument,
  advanceLine,
  assertContentVersion,
  canReadDocument,
  findReadableDocument,
  recordChange,
};
