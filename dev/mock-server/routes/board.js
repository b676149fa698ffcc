const {Router} = require('express');
const {
  getPost,
  listPosts,
  presentBoard,
  presentPost,
  presentPostSummary,
} = require('../domain/boards');
const {requireModule} = require('../middleware/requireModule');
const {createPage} = require('./createPage');

const router = Router();

router.use('/boards', requireModule('board'));

router.get('/boards', ({organization}, response) =>
  response.reply({items: [...organization.boards.values()].map(presentBoard)}),
);

router.get('/boards/:id/posts', (request, response) => {
  const {organization, params} = request;
  response.reply(
    createPage(request, listPosts(organization, params.id), post =>
      presentPostSummary(organization, post),
    ),
  );
});

router.get('/boards/:id/posts/:postId', ({organization, params}, response) =>
  response.reply(
    presentPost(organization, getPost(organization, params.id, params.postId)),
  ),
);

module.exports = router;
