const {Router} = require('express');
const {createProposal} = require('../domain/createProposal');
const {HttpError} = require('../HttpError');
const {requireModule} = require('../middleware/requireModule');

const router = Router();

router.post(
  '/ai/proposals',
  requireModule('ai'),
  ({organization, body}, response) => {
    const proposal = createProposal(organization.templates, body);
    if (!proposal) {
      throw new HttpError(422, 'unrecognized_request');
    }
    response.reply(proposal);
  },
);

module.exports = router;
