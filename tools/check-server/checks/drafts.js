const {randomUUID} = require('node:crypto');
const {createDraft, SAMPLE_MARKUP} = require('../sampleDraft');
const {assertBody, assertEqual} = require('../Violation');

// Pending lists urgent documents first, so a new one is not always on a page of 20.
const MAX_PAGE_SIZE = 100;

const sendDraft = ({api, drafter}, body, options) =>
  api.callOperation('sendDraft', {session: drafter, body, ...options});

const assertInBox = async ({api}, {session, box, id}) => {
  const response = await api.callOperation('listDocuments', {
    session,
    parameters: {box, size: MAX_PAGE_SIZE},
  });
  assertEqual(response, `the number of items with id ${id}`, {
    expected: 1,
    actual: response.body.items.filter(item => item.id === id).length,
  });
};

/** Resolves to the response that holds the saved draft, or to undefined. */
const checkSave = (context, draft) =>
  context.report.checkRule('save', async () => {
    const response = await sendDraft(context, {...draft, action: 'save'});
    const {title, bodyText, fieldValues, attachmentIds} = draft;
    assertBody(response, {
      status: 'draft',
      title,
      bodyText,
      attachmentCount: attachmentIds.length,
    });
    for (const [key, expected] of Object.entries(fieldValues)) {
      assertEqual(response, `fieldValues.${key}`, {
        expected,
        actual: response.body.fieldValues[key],
      });
    }
    return response;
  });

const checkBodyEscaping = ({report}, response) =>
  report.checkRule('body-escaping', () =>
    assertEqual(response, `the occurrences of ${SAMPLE_MARKUP} in bodyHtml`, {
      expected: 0,
      actual: response.body.bodyHtml.split(SAMPLE_MARKUP).length - 1,
    }),
  );

/** Resolves to the submitted document, or to undefined. */
const checkSubmit = (context, draft, {id, contentVersion}) =>
  context.report.checkRule('submit', async () => {
    const {drafter, approver} = context;
    const response = await sendDraft(context, {...draft, id, contentVersion});
    assertBody(response, {id, status: 'in_progress'});
    await assertInBox(context, {session: drafter, box: 'drafted', id});
    await assertInBox(context, {session: approver, box: 'pending', id});
    return response.body;
  });

const checkDuplicateDraft = (context, draft, {id}) =>
  context.report.checkRule('duplicate-draft', async () => {
    const response = await sendDraft(context, draft, {
      statuses: [409],
      code: 'already_submitted',
    });
    assertBody(response, {documentId: id});
  });

/** Submits a document twice with one key. Resolves to the document, or to undefined. */
const checkIdempotencyKey = async context => {
  const {report} = context;
  const draft = createDraft(context);
  const options = {idempotencyKey: randomUUID()};
  const response = await report.checkRule('submit', () =>
    sendDraft(context, draft, options),
  );
  if (response) {
    const {id, updatedAt} = response.body;
    await report.checkRule('idempotency-key', async () =>
      assertBody(await sendDraft(context, draft, options), {id, updatedAt}),
    );
  }
  return response?.body;
};

const checkSelfApproval = context =>
  context.report.checkRule('self-approval', () =>
    sendDraft(
      context,
      createDraft(context, {approverIds: [context.drafter.member.id]}),
      {
        statuses: [422],
        code: 'validation_failed',
      },
    ),
  );

const checkDeleteDraft = context =>
  context.report.checkRule('delete-draft', async () => {
    const {api, drafter} = context;
    const {body} = await sendDraft(
      context,
      createDraft(context, {action: 'save'}),
    );
    const options = {session: drafter, parameters: {id: body.id}};
    await api.callOperation('deleteDraft', options);
    await api.callOperation('getDocument', {...options, statuses: [403, 404]});
  });

module.exports = {
  assertInBox,
  checkBodyEscaping,
  checkDeleteDraft,
  checkDuplicateDraft,
  checkIdempotencyKey,
  checkSave,
  checkSelfApproval,
  checkSubmit,
  sendDraft,
};
