const {randomUUID} = require('node:crypto');
const fixtures = require('../fixtures/boards.json');
const {HttpError} = require('../HttpError');
const {
  compareNewestFirst,
  getDisplayName,
  presentContent,
  resolveHoursAgo,
} = require('./articles');
const {copyAttachment} = require('./attachments');

const getBoard = ({boards}, boardId) => {
  if (!boards.has(boardId)) {
    throw new HttpError(404, 'not_found');
  }
  return boards.get(boardId);
};

/** Stores a post, whose attachments every member can read, and returns its id. */
const storePost = (
  organization,
  {
    id = randomUUID(),
    time = Date.now(),
    pinned = false,
    attachmentIds = [],
    ...content
  },
) => {
  const attachments = attachmentIds.map(sourceId =>
    copyAttachment(organization, sourceId, {
      id: `${id}-${sourceId}`,
      isShared: true,
    }),
  );
  getBoard(organization, content.boardId).posts.set(id, {
    ...content,
    id,
    time,
    pinned,
    attachments,
  });
  return id;
};

const seedBoards = organization => {
  for (const {posts, ...board} of fixtures) {
    organization.boards.set(board.id, {...board, posts: new Map()});
    posts.forEach(post =>
      storePost(organization, {...resolveHoursAgo(post), boardId: board.id}),
    );
  }
};

const listPosts = (organization, boardId) =>
  [...getBoard(organization, boardId).posts.values()].sort(
    (first, second) =>
      Number(second.pinned) - Number(first.pinned) ||
      compareNewestFirst(first, second),
  );

const getPost = (organization, boardId, postId) => {
  const post = getBoard(organization, boardId).posts.get(postId);
  if (!post) {
    throw new HttpError(404, 'not_found');
  }
  return post;
};

const presentBoard = ({id, name, description}) => ({id, name, description});

const presentPostSummary = (organization, post) => ({
  id: post.id,
  boardId: post.boardId,
  title: post.title,
  author: getDisplayName(organization, post.authorId),
  postedAt: new Date(post.time).toISOString(),
  pinned: post.pinned,
});

const presentPost = (organization, post) => ({
  ...presentPostSummary(organization, post),
  ...presentContent(post),
});

module.exports = {
  getPost,
  listPosts,
  presentBoard,
  presentPost,
  presentPostSummary,
  seedBoards,
  storePost,
};
