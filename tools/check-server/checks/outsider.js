/** The outsider is signed in, but neither drafted `document` nor is in its line. */
const checkOutsider = async ({api, report, outsider}, document, attachment) => {
  const checkRefusal = (ruleId, operationId, id, body) =>
    report.checkRule(ruleId, () =>
      api.callOperation(operationId, {
        session: outsider,
        parameters: {id},
        body,
        statuses: [403, 404],
      }),
    );

  await checkRefusal('outsider-read', 'getDocument', document.id);
  if (attachment) {
    await checkRefusal(
      'outsider-attachment',
      'downloadAttachment',
      attachment.id,
    );
  }
  await checkRefusal('outsider-approve', 'approveDocument', document.id, {
    contentVersion: document.contentVersion,
  });
};

module.exports = {checkOutsider};
