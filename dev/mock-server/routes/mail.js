const {Router} = require('express');
const {
  getMessage,
  listMessages,
  presentMessage,
  presentMessageSummary,
} = require('../domain/mailboxes');
const {requireModule} = require('../middleware/requireModule');
const {createPage} = require('./createPage');

const router = Router();

router.use('/mail', requireModule('mail'));

router.get('/mail', (request, response) => {
  const {organization, memberId} = request;
  const messages = listMessages(organization, memberId);
  response.reply({
    ...createPage(request, messages, message =>
      presentMessageSummary(organization, message),
    ),
    unreadCount: messages.filter(message => !message.read).length,
  });
});

router.get('/mail/:id', ({organization, memberId, params}, response) =>
  response.reply(
    presentMessage(organization, getMessage(organization, memberId, params.id)),
  ),
);

router.post('/mail/:id/read', ({organization, memberId, params}, response) => {
  getMessage(organization, memberId, params.id).read = true;
  response.reply();
});

module.exports = router;
