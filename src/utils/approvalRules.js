import {MAX_COMMENT_LENGTH} from '../config/limits';
import {countCodePoints, normalizeText} from './text';

export const listCurrentSteps = ({status, line}) =>
  status === 'in_progress' ? line.filter(step => step.state === 'current') : [];

export const canActOn = (document, memberId) =>
  listCurrentSteps(document).some(step => step.approverId === memberId);

export const canWithdraw = ({status, drafterId, line}, memberId) =>
  status === 'in_progress' &&
  drafterId === memberId &&
  line.every(step => ['current', 'waiting'].includes(step.state));

/** The steps that hold the document once `memberId` has approved. None means that it is finished. */
export const listStepsAfterApproval = (document, memberId) => {
  const parallelSteps = listCurrentSteps(document).filter(
    step => step.approverId !== memberId,
  );
  if (parallelSteps.length > 0) {
    return parallelSteps;
  }
  const waitingSteps = document.line.filter(step => step.state === 'waiting');
  const nextOrder = Math.min(...waitingSteps.map(step => step.order));
  return waitingSteps.filter(step => step.order === nextOrder);
};

const serializeContent = ({title, fieldValues, bodyHtml, attachments}) =>
  JSON.stringify([title, fieldValues, bodyHtml, attachments]);

/**
 * Whether `current` has other content than `previous`. Without a contentVersion it compares
 * the content itself, and takes any change of a summary, which has none, for an edit.
 */
export const wasEdited = (previous, current) => {
  if (current.contentVersion) {
    return current.contentVersion !== previous.contentVersion;
  }
  const isSummary = current.bodyHtml === undefined;
  return (
    current.updatedAt !== previous.updatedAt &&
    (isSummary || serializeContent(current) !== serializeContent(previous))
  );
};

export const joinApproverNames = steps =>
  steps.map(step => step.approver.name).join(', ');

/** Returns why `comment` is not allowed (required or tooLong), or null. */
export const findCommentProblem = (comment, {isRequired}) => {
  const length = countCodePoints(normalizeText(comment));
  if (length === 0 && isRequired) {
    return 'required';
  }
  return length > MAX_COMMENT_LENGTH ? 'tooLong' : null;
};

export const matchesSearch = ({title, drafter, documentNumber}, query) =>
  [title, drafter.name, documentNumber ?? ''].some(text =>
    normalizeText(text).toLowerCase().includes(query.toLowerCase()),
  );
