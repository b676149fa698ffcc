const {createDraft, selectTemplate} = require('../sampleDraft');
const {formatValue, Violation} = require('../Violation');
const actions = require('./actions');
const {checkDownload, checkUpload} = require('./attachments');
const drafts = require('./drafts');
const {checkEvents, fetchEventCursor} = require('./events');
const {checkOutsider} = require('./outsider');

const fetchTemplate = async ({api, drafter, templateId}) => {
  const {request, body} = await api.callOperation('listTemplates', {
    session: drafter,
  });
  const template = selectTemplate(body.items, templateId);
  if (!template) {
    throw new Violation({
      request,
      expected: templateId ? `a template with id ${templateId}` : 'a template',
      actual: `the ids ${formatValue(body.items.map(item => item.id))}`,
    });
  }
  return template;
};

const uploadAttachment = context => {
  if (context.discovery.limits?.maxAttachmentCount !== 0) {
    return checkUpload(context);
  }
  for (const ruleId of [
    'attachment-name',
    'attachment-bytes',
    'outsider-attachment',
  ]) {
    context.report.skipRule(ruleId, 'maxAttachmentCount is 0');
  }
  return undefined;
};

/** Takes one document with an attachment from a saved draft to its approval. */
const checkApprovalFlow = async context => {
  const attachment = await uploadAttachment(context);
  const draft = createDraft(context, {
    attachmentIds: attachment ? [attachment.id] : [],
  });
  const saveResponse = await drafts.checkSave(context, draft);
  if (!saveResponse) {
    return;
  }
  await drafts.checkBodyEscaping(context, saveResponse);
  const cursor = await fetchEventCursor(context);
  const document = await drafts.checkSubmit(context, draft, saveResponse.body);
  if (!document) {
    return;
  }
  if (cursor !== undefined) {
    await checkEvents(context, cursor, document);
  }
  if (attachment) {
    await checkDownload(context, context.approver, attachment);
  }
  await drafts.checkDuplicateDraft(context, draft, document);
  await checkOutsider(context, document, attachment);
  await actions.checkContentVersion(context, document);
  const approvedDocument = await actions.checkApprove(context, document);
  if (approvedDocument) {
    await actions.checkSecondAction(context, approvedDocument);
  }
};

/** `baseContext` has the sessions `drafter`, `approver` and `outsider`. */
const checkWrites = async baseContext => {
  const template = await baseContext.report.checkRule('save', () =>
    fetchTemplate(baseContext),
  );
  if (!template) {
    return;
  }
  const context = {...baseContext, template};
  await checkApprovalFlow(context);
  const document = await drafts.checkIdempotencyKey(context);
  if (document) {
    await actions.checkReject(context, document);
  }
  await actions.checkWithdraw(context);
  await drafts.checkDeleteDraft(context);
  await drafts.checkSelfApproval(context);
};

module.exports = {checkWrites};
