const {HttpError} = require('../HttpError');
const {getAttachmentLimits} = require('./attachments');

const MESSAGES = {
  required: {ko: '필수 항목입니다', en: 'This field is required'},
  invalid: {ko: '올바르지 않은 값입니다', en: 'This value is not valid'},
  endDate: {
    ko: '종료일이 시작일보다 빠릅니다',
    en: 'The end date is before the start date',
  },
  approvers: {
    ko: '지정할 수 없는 결재자가 있습니다',
    en: 'One of the approvers cannot be used',
  },
  attachments: {ko: '첨부파일이 너무 많습니다', en: 'Too many attachments'},
};

const VALUE_CHECKS = {
  date: value =>
    /^\d{4}-\d{2}-\d{2}$/.test(value) && !Number.isNaN(Date.parse(value)),
  number: value => /^-?\d+(\.\d+)?$/.test(value),
  select: (value, field) =>
    field.options.some(option =>
      [option, option.ko, option.en].includes(value),
    ),
};

const findFieldErrors = (template, fieldValues) => {
  const fieldErrors = {};
  for (const field of template.fields) {
    const value = fieldValues[field.key]?.trim();
    if (!value && field.required) {
      fieldErrors[field.key] = MESSAGES.required;
    } else if (value && VALUE_CHECKS[field.type]?.(value, field) === false) {
      fieldErrors[field.key] = MESSAGES.invalid;
    }
  }
  if (fieldValues.endDate < fieldValues.startDate) {
    fieldErrors.endDate = MESSAGES.endDate;
  }
  return fieldErrors;
};

/** Throws a 422 HttpError for the rules that the contract's schema cannot express. */
const validateDraft = (organization, drafterId, draft) => {
  const template = organization.templates.find(
    ({id}) => id === draft.templateId,
  );
  const fieldErrors = template
    ? findFieldErrors(template, draft.fieldValues)
    : {templateId: MESSAGES.invalid};
  if (!draft.title.trim()) {
    fieldErrors.title = MESSAGES.required;
  }
  if (
    draft.approverIds.some(
      id => id === drafterId || !organization.members.has(id),
    )
  ) {
    fieldErrors.approverIds = MESSAGES.approvers;
  }
  if (
    draft.attachmentIds.length >
    getAttachmentLimits(organization).maxAttachmentCount
  ) {
    fieldErrors.attachmentIds = MESSAGES.attachments;
  }
  if (Object.keys(fieldErrors).length > 0) {
    throw new HttpError(422, 'validation_failed', {fieldErrors});
  }
  const attachmentIds = draft.attachmentIds.filter(
    id => organization.attachments.get(id)?.uploaderId !== drafterId,
  );
  if (attachmentIds.length > 0) {
    throw new HttpError(422, 'attachment_expired', {attachmentIds});
  }
};

module.exports = {validateDraft};
