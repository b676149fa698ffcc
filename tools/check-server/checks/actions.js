const {createDraft} = require('../sampleDraft');
const {assertBody, assertEqual} = require('../Violation');
const {assertInBox, sendDraft} = require('./drafts');

const COMMENT = '연동 점검 의견입니다.';

/** `options` are those of callOperation, and its `body` is added to the contentVersion. */
const sendAction = ({api}, operationId, {id, contentVersion}, options) =>
  api.callOperation(operationId, {
    ...options,
    parameters: {id},
    body: {contentVersion, ...options.body},
  });

const assertApproverStep = ({approver}, response, expected) => {
  const {state, comment} =
    response.body.line.find(step => step.approverId === approver.member.id) ??
    {};
  assertEqual(response, "the approver's step", {
    expected: {comment: undefined, ...expected},
    actual: {comment: comment || undefined, state},
  });
};

const checkContentVersion = async (context, document) => {
  if (!document.contentVersion) {
    context.report.skipRule(
      'content-version',
      'documents have no contentVersion',
    );
    return;
  }
  await context.report.checkRule('content-version', () =>
    sendAction(context, 'approveDocument', document, {
      session: context.approver,
      body: {contentVersion: `${document.contentVersion}0`},
      statuses: [409],
      code: 'document_changed',
    }),
  );
};

/** Resolves to the approved document, or to undefined. */
const checkApprove = (context, document) =>
  context.report.checkRule('approve', async () => {
    const session = context.approver;
    const response = await sendAction(context, 'approveDocument', document, {
      session,
      body: {comment: COMMENT},
    });
    assertApproverStep(context, response, {
      state: 'approved',
      comment: COMMENT,
    });
    assertBody(response, {
      // The groupware may append steps of its own to the line.
      status: document.line.length === 1 ? 'approved' : 'in_progress',
      contentVersion: document.contentVersion,
    });
    await assertInBox(context, {session, box: 'completed', id: document.id});
    return response.body;
  });

const checkSecondAction = async (context, approvedDocument) => {
  const {report, approver, drafter} = context;
  const actions = [
    ['approveDocument', {session: approver}],
    ['rejectDocument', {session: approver, body: {comment: COMMENT}}],
    ['withdrawDocument', {session: drafter}],
  ];
  for (const [operationId, options] of actions) {
    await report.checkRule('second-action', () =>
      sendAction(context, operationId, approvedDocument, {
        ...options,
        statuses: [409],
        code: 'already_processed',
      }),
    );
  }
};

const checkReject = async (context, document) => {
  const {report, approver: session, drafter} = context;
  await report.checkRule('reject-comment', () =>
    sendAction(context, 'rejectDocument', document, {session, statuses: [422]}),
  );
  await report.checkRule('reject', async () => {
    const response = await sendAction(context, 'rejectDocument', document, {
      session,
      body: {comment: COMMENT},
    });
    assertBody(response, {status: 'rejected'});
    assertApproverStep(context, response, {
      state: 'rejected',
      comment: COMMENT,
    });
    await assertInBox(context, {
      session: drafter,
      box: 'rejected',
      id: document.id,
    });
  });
};

const checkWithdraw = context =>
  context.report.checkRule('withdraw', async () => {
    const {body: document} = await sendDraft(context, createDraft(context));
    const response = await sendAction(context, 'withdrawDocument', document, {
      session: context.drafter,
    });
    assertBody(response, {status: 'withdrawn'});
    assertApproverStep(context, response, {state: 'skipped'});
  });

module.exports = {
  checkApprove,
  checkContentVersion,
  checkReject,
  checkSecondAction,
  checkWithdraw,
};
