const {Router} = require('express');
const {listBox} = require('../domain/boxes');
const {
  actOnDocument,
  findReadableDocument,
} = require('../domain/documentActions');
const {receiveDraft} = require('../domain/drafts');
const {presentDocument, presentSummary} = require('../domain/presentDocument');
const {HttpError} = require('../HttpError');
const {requireModule} = require('../middleware/requireModule');
const {createPage} = require('./createPage');

const router = Router();

router.use(['/approvals', '/templates'], requireModule('approval'));

router.get('/approvals', (request, response) => {
  const {organization, memberId, query} = request;
  const documents = listBox(organization, {
    box: query.box,
    memberId,
    query: query.q,
  });
  response.reply(
    createPage(request, documents, document =>
      presentSummary(organization, document),
    ),
  );
});

router.post('/approvals', ({organization, memberId, body}, response) =>
  response.reply(
    presentDocument(
      organization,
      receiveDraft(organization, memberId, body),
      memberId,
    ),
  ),
);

router.get('/approvals/:id', ({organization, memberId, params}, response) =>
  response.reply(
    presentDocument(
      organization,
      findReadableDocument(organization, params.id, memberId),
      memberId,
    ),
  ),
);

router.delete(
  '/approvals/:id',
  ({organization, memberId, params}, response) => {
    if (
      findReadableDocument(organization, params.id, memberId).status !== 'draft'
    ) {
      throw new HttpError(409, 'already_processed');
    }
    organization.documents.delete(params.id);
    response.reply();
  },
);

for (const action of ['approve', 'reject', 'withdraw']) {
  router.post(
    `/approvals/:id/${action}`,
    ({organization, memberId, params, body}, response) => {
      const document = actOnDocument(organization, {
        documentId: params.id,
        memberId,
        action,
        comment: body.comment?.trim() || undefined,
        contentVersion: body.contentVersion,
      });
      response.reply(presentDocument(organization, document, memberId));
    },
  );
}

router.get('/templates', ({organization, memberId}, response) =>
  response.reply({
    items: organization.templates.map(({defaultApproverIds, ...template}) => ({
      ...template,
      // A member's default line starts above them.
      defaultApprovers: defaultApproverIds
        .slice(defaultApproverIds.indexOf(memberId) + 1)
        .map(id => organization.members.get(id)),
    })),
  }),
);

module.exports = router;
