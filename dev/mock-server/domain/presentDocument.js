const {escapeHtml} = require('xss');
const {createLocalizedText, localize} = require('../localize');
const {presentAttachment} = require('./attachments');

/** Renders plain text, a string or a `{ko, en}` pair, as an HTML paragraph. */
const renderParagraph = (text, language) => {
  const escapedText = escapeHtml(
    localize(text, language).replaceAll('&', '&amp;'),
  );
  return escapedText && `<p>${escapedText.replace(/\r?\n/g, '<br>')}</p>`;
};

const createSummaryText = ({amount}) => {
  if (!amount) {
    return undefined;
  }
  const groupedAmount = Number(amount).toLocaleString('en-US');
  return {ko: `${groupedAmount}원`, en: `₩${groupedAmount}`};
};

const presentSummary = ({members}, document) => ({
  id: document.id,
  templateId: document.templateId,
  templateName: document.templateName,
  title: document.title,
  status: document.status,
  drafterId: document.drafterId,
  drafter: members.get(document.drafterId),
  createdAt: document.createdAt,
  updatedAt: document.updatedAt,
  contentVersion: String(document.revision),
  line: document.line.map(step => ({
    ...step,
    approver: members.get(step.approverId),
  })),
  attachmentCount: document.attachmentIds.length,
  documentNumber: document.documentNumber,
  urgent: document.urgent,
  summaryText: createSummaryText(document.fieldValues),
});

const presentDocument = (organization, document, memberId) => ({
  ...presentSummary(organization, document),
  bodyHtml:
    document.bodyHtml ??
    createLocalizedText(
      language =>
        renderParagraph(document.bodyText, language) +
        localize(document.tableHtml ?? '', language),
    ),
  bodyText: document.drafterId === memberId ? document.bodyText : undefined,
  fieldValues: document.fieldValues,
  fields: document.fields,
  attachments: document.attachmentIds.map(id =>
    presentAttachment(organization.attachments.get(id)),
  ),
  history: document.history,
});

module.exports = {presentDocument, presentSummary, renderParagraph};
