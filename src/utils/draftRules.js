import {MAX_TITLE_LENGTH} from '../config/limits';
import {isCalendarDate} from './formatters';
import {concatUnique} from './paging';
import {countCodePoints, isBlank, normalizeText} from './text';

// A separator must group exactly three digits, because `1,5` is a decimal in other locales.
const TYPED_NUMBER = /^([+-]?)(\d*|[1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.(\d*))?$/;

/** The plain decimal for a typed number, or null when `text` is not one. */
export const parseNumber = text => {
  const [, sign, integer, fraction] =
    TYPED_NUMBER.exec(text.normalize('NFKC').replace('\u2212', '-').trim()) ??
    [];
  if (!integer && !fraction) {
    return null;
  }
  const digits = integer.replace(/[, ]/g, '').replace(/^0+/, '') || '0';
  return `${sign === '-' ? '-' : ''}${digits}${fraction ? `.${fraction}` : ''}`;
};

/**
 * Adds the thousands separators that `parseNumber` reads, in any locale.
 * Only a plain decimal of up to 30 integer digits changes.
 */
export const groupDigits = text =>
  text.replace(/^-?[1-9]\d{0,29}(?=(\.\d+)?$)/, integer =>
    integer.replace(/\B(?=(\d{3})+$)/g, ','),
  );

// Each parser returns the value to send, or null when the value does not fit the field.
const PARSERS = new Map([
  ['text', normalizeText],
  ['number', parseNumber],
  ['date', value => (isCalendarDate(value) ? value : null)],
  ['select', (value, {options}) => (options.includes(value) ? value : null)],
]);

const isSupportedField = ({type}) => PARSERS.has(type);

export const needsDesktop = template =>
  !template.fields.every(isSupportedField);

/** The value to send for `field`: empty when `value` is blank, and null when it is invalid. */
export const parseFieldValue = (field, value = '') =>
  isBlank(value) ? '' : (PARSERS.get(field.type)?.(value, field) ?? null);

/** Names a field by its index, because its key is the server's and may be `title` or contain dots. */
export const getFieldName = index => `field${index}`;

/** Returns `required`, `tooLong` or null. */
export const findTitleProblem = title => {
  const length = countCodePoints(normalizeText(title));
  if (length === 0) {
    return 'required';
  }
  return length > MAX_TITLE_LENGTH ? 'tooLong' : null;
};

const findFieldProblem = (field, value) => {
  if (!isSupportedField(field)) {
    return 'unsupported';
  }
  const parsedValue = parseFieldValue(field, value);
  if (parsedValue === null) {
    return field.type;
  }
  return parsedValue === '' && field.required ? 'required' : null;
};

/** `members` without the drafter and without duplicates. */
export const sanitizeLine = (members, drafterId) =>
  concatUnique(members ?? []).filter(({id}) => id !== drafterId);

/** Whether `line` has parallel steps or roles, which the `approverIds` of a request cannot express. */
export const hasDesktopOnlySteps = line =>
  line.some(
    (step, index) => step.roleLabel || step.order === line[index - 1]?.order,
  );

const findLineProblem = (approvers, drafterId) => {
  const ids = new Set(approvers.map(({id}) => id));
  if (ids.size === 0) {
    return 'noApprover';
  }
  if (ids.has(drafterId)) {
    return 'ownApprover';
  }
  return ids.size < approvers.length ? 'duplicateApprover' : null;
};

/**
 * The problems of `draft` as `[{name, code}]`, in the order of the form. `name` is title,
 * approvers, attachments or a `getFieldName`, and `code` is a key of `draft.problems`.
 */
export const validateDraft = (draft, {drafterId, maxAttachmentCount}) =>
  [
    {name: 'title', code: findTitleProblem(draft.title)},
    ...draft.template.fields.map((field, index) => ({
      name: getFieldName(index),
      code: findFieldProblem(field, draft.fieldValues[field.key]),
    })),
    {name: 'approvers', code: findLineProblem(draft.approvers, drafterId)},
    {
      name: 'attachments',
      code: draft.attachments.length > maxAttachmentCount && 'tooManyFiles',
    },
  ].filter(({code}) => code);

/** The content of a valid `draft` as POST /approvals takes it. */
export const toRequestContent = (draft, attachmentIds) => ({
  templateId: draft.template.id,
  title: normalizeText(draft.title),
  bodyText: isBlank(draft.bodyText) ? '' : draft.bodyText.normalize('NFC'),
  fieldValues: Object.fromEntries(
    draft.template.fields
      .map(field => [
        field.key,
        parseFieldValue(field, draft.fieldValues[field.key]),
      ])
      .filter(([, value]) => value),
  ),
  approverIds: draft.approvers.map(({id}) => id),
  attachmentIds,
  urgent: draft.urgent,
});

export const haveSameIds = (items, ids) =>
  items.length === ids.length &&
  items.every(({id}, index) => id === ids[index]);

/** Whether `document` holds exactly the `content` of a request. */
export const hasContent = (document, content) =>
  document.title === content.title &&
  (document.bodyText ?? '') === content.bodyText &&
  document.urgent === content.urgent &&
  Object.keys({...document.fieldValues, ...content.fieldValues}).every(
    key =>
      (document.fieldValues[key] ?? '') === (content.fieldValues[key] ?? ''),
  ) &&
  haveSameIds(
    document.line.map(step => step.approver),
    content.approverIds,
  ) &&
  haveSameIds(document.attachments, content.attachmentIds);

export const canEditDraft = ({status, drafterId}, memberId) =>
  drafterId === memberId && status === 'draft';

export const canRedraft = ({status, drafterId}, memberId) =>
  drafterId === memberId &&
  ['rejected', 'withdrawn', 'approved'].includes(status);
