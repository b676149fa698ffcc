const {addDays} = require('date-fns/addDays');
const {format} = require('date-fns/format');
const fixtures = require('../fixtures/documents.json');
const {actOnDocument} = require('./documentActions');
const {storeDocument} = require('./drafts');

const MINUTE_MS = 60 * 1000;
const HOUR_MS = 60 * MINUTE_MS;
const ACTION_INTERVAL_MS = 17 * MINUTE_MS;

const resolveFieldValue = value =>
  value.daysFromToday === undefined
    ? value
    : format(addDays(new Date(), value.daysFromToday), 'yyyy-MM-dd');

/** Submits each fixture and replays its actions, so that seeded documents obey the state rules. */
const seedDocuments = organization => {
  const oldestFirst = [...fixtures].sort(
    (first, second) => second.hoursAgo - first.hoursAgo,
  );
  oldestFirst.forEach(
    ({hoursAgo, isSaved, actions, fieldValues, ...content}, index) => {
      const time =
        Date.now() - hoursAgo * HOUR_MS - ((index * 7) % 50) * MINUTE_MS;
      storeDocument(organization, {
        ...content,
        time,
        action: isSaved ? 'save' : 'submit',
        fieldValues: Object.fromEntries(
          Object.entries(fieldValues).map(([key, value]) => [
            key,
            resolveFieldValue(value),
          ]),
        ),
      });
      for (const attachmentId of content.attachmentIds) {
        organization.attachments.get(attachmentId).uploaderId ??=
          content.drafterId;
      }
      actions.forEach((action, actionIndex) =>
        actOnDocument(organization, {
          ...action,
          documentId: content.id,
          time: time + (actionIndex + 1) * ACTION_INTERVAL_MS,
        }),
      );
    },
  );
};

module.exports = {seedDocuments};
