const {randomUUID} = require('node:crypto');
const fixtures = require('../fixtures/messages.json');
const {HttpError} = require('../HttpError');
const {createLocalizedText, localize} = require('../localize');
const {
  compareNewestFirst,
  getDisplayName,
  presentContent,
  resolveHoursAgo,
} = require('./articles');
const {copyAttachment} = require('./attachments');

const getMailbox = ({mailboxes}, memberId) => {
  if (!mailboxes.has(memberId)) {
    mailboxes.set(memberId, new Map());
  }
  return mailboxes.get(memberId);
};

/** Stores one copy of the message and its attachments for each recipient, and returns its id. */
const storeMessage = (
  organization,
  {
    id = randomUUID(),
    time = Date.now(),
    read = false,
    attachmentIds = [],
    ...content
  },
) => {
  for (const memberId of content.recipientIds) {
    const attachments = attachmentIds.map(sourceId =>
      copyAttachment(organization, sourceId, {
        id: `${memberId}-${id}-${sourceId}`,
        uploaderId: memberId,
      }),
    );
    getMailbox(organization, memberId).set(id, {
      ...content,
      id,
      time,
      read,
      attachments,
    });
  }
  return id;
};

const seedMailboxes = organization =>
  fixtures.forEach(fixture =>
    storeMessage(organization, resolveHoursAgo(fixture)),
  );

const listMessages = (organization, memberId) =>
  [...getMailbox(organization, memberId).values()].sort(compareNewestFirst);

/** Throws 404 for a message that is not in the mailbox of `memberId`. */
const getMessage = (organization, memberId, messageId) => {
  const message = getMailbox(organization, memberId).get(messageId);
  if (!message) {
    throw new HttpError(404, 'not_found');
  }
  return message;
};

const presentMessageSummary = (organization, message) => ({
  id: message.id,
  from: getDisplayName(organization, message.senderId),
  subject: message.subject,
  preview: createLocalizedText(
    language => localize(message.bodyText, language).split('\n')[0],
  ),
  receivedAt: new Date(message.time).toISOString(),
  read: message.read,
});

const presentMessage = (organization, message) => ({
  ...presentMessageSummary(organization, message),
  ...presentContent(message),
  to: message.recipientIds.map(id => getDisplayName(organization, id)),
});

module.exports = {
  getMessage,
  listMessages,
  presentMessage,
  presentMessageSummary,
  seedMailboxes,
  storeMessage,
};
