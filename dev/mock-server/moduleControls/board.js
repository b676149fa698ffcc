const {createSequence} = require('../domain/articles');
const {storePost} = require('../domain/boards');
const {publishEvent} = require('../domain/events');

const DEFAULT_POST = {
  boardId: 'announcements',
  authorId: 'facilities',
  title: {
    ko: '교직원 식당 임시 휴무',
    en: 'The faculty restaurant is closed tomorrow',
  },
  bodyText: {
    ko: '학생회관 식당을 이용해 주세요.',
    en: 'Please use the cafeteria in the student union.',
  },
};

const createBoardControls = getOrganization => ({
  /** Publishes a post with an event, and returns its id. `content` overrides DEFAULT_POST. */
  publishPost: content => {
    const organization = getOrganization();
    const id = storePost(organization, {...DEFAULT_POST, ...content});
    publishEvent(organization, {
      type: 'board',
      id,
      memberIds: [...organization.members.keys()],
    });
    return id;
  },

  /** Stores "Post 1" (the newest) to "Post `count`", with ids `post-1` and so on, and no event. */
  addPosts: ({count, ...content}) => {
    for (const {number, time} of createSequence(count)) {
      storePost(getOrganization(), {
        ...DEFAULT_POST,
        id: `post-${number}`,
        title: `Post ${number}`,
        time,
        ...content,
      });
    }
  },
});

module.exports = {createBoardControls};
