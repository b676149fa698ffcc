const {randomUUID} = require('node:crypto');

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const SAMPLE_MARKUP = '<dojang-check>';

const createFieldValue = ({type, options}) =>
  ({
    text: '연동 점검',
    number: '1',
    date: new Date(Date.now() + WEEK_MS).toISOString().slice(0, 10),
    select: options?.[0],
  })[type];

const listRequiredFields = template =>
  template.fields.filter(field => field.required);

/** The template with `templateId`, or without one the template with the fewest required fields. */
const selectTemplate = (templates, templateId) =>
  templateId
    ? templates.find(template => template.id === templateId)
    : templates.toSorted(
        (first, second) =>
          listRequiredFields(first).length - listRequiredFields(second).length,
      )[0];

/** A valid body for POST /approvals with a new clientDraftId. */
const createDraft = ({template, approver}, overrides) => ({
  action: 'submit',
  clientDraftId: randomUUID(),
  templateId: template.id,
  title: '[Dojang check] 연동 점검',
  bodyText: `연동 점검 문서입니다. ${SAMPLE_MARKUP}`,
  fieldValues: Object.fromEntries(
    listRequiredFields(template).map(field => [
      field.key,
      createFieldValue(field),
    ]),
  ),
  approverIds: [approver.member.id],
  attachmentIds: [],
  ...overrides,
});

module.exports = {createDraft, SAMPLE_MARKUP, selectTemplate};
