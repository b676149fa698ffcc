const {createSequence} = require('../domain/articles');
const {publishEvent} = require('../domain/events');
const {storeMessage} = require('../domain/mailboxes');

const DEFAULT_MESSAGE = {
  senderId: 'harin.noh',
  recipientIds: ['jiwoo.kim'],
  subject: {
    ko: '오후 회의 장소 변경',
    en: 'This afternoon’s meeting has moved',
  },
  bodyText: {
    ko: '본관 302호에서 뵙겠습니다.',
    en: 'We meet in room 302 of the main building.',
  },
};

const createMailControls = getOrganization => ({
  /** Delivers an unread message with an event, and returns its id. `content` overrides DEFAULT_MESSAGE. */
  deliverMail: content => {
    const message = {...DEFAULT_MESSAGE, ...content};
    const id = storeMessage(getOrganization(), message);
    publishEvent(getOrganization(), {
      type: 'mail',
      id,
      memberIds: message.recipientIds,
    });
    return id;
  },

  /** Stores "Message 1" (the newest) to "Message `count`", with ids `message-1` and so on, and no event. */
  addMessages: ({count, ...content}) => {
    for (const {number, time} of createSequence(count)) {
      storeMessage(getOrganization(), {
        ...DEFAULT_MESSAGE,
        id: `message-${number}`,
        subject: `Message ${number}`,
        time,
        ...content,
      });
    }
  },
});

module.exports = {createMailControls};
