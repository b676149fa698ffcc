const {Router} = require('express');
const {createPage} = require('./createPage');

const router = Router();

router.get('/mail', (request, response) =>
  response.reply({...createPage(request, []), unreadCount: 0}),
);

module.exports = router;
