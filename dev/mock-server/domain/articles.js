const {createLocalizedText, localize} = require('../localize');
const {presentAttachment} = require('./attachments');
const {renderParagraph} = require('./presentDocument');

// An article is a mail message or a board post: {id, time, bodyText, tableHtml?, attachments}.

const MINUTE_MS = 60 * 1000;
const HOUR_MS = 60 * MINUTE_MS;

const resolveHoursAgo = ({hoursAgo, ...fixture}) => ({
  ...fixture,
  time: Date.now() - hoursAgo * HOUR_MS,
});

/** Returns `{number, time}` for the numbers 1 (the newest) to `count`, one minute apart. */
const createSequence = count => {
  const startTime = Date.now();
  return Array.from({length: count}, (_, index) => ({
    number: index + 1,
    time: startTime - (index + 1) * MINUTE_MS,
  }));
};

const compareNewestFirst = (first, second) => second.time - first.time;

/** `id` identifies a member or a department. */
const getDisplayName = ({members, departments}, id) =>
  (members.get(id) ?? departments.find(department => department.id === id))
    .name;

const presentContent = ({bodyText, tableHtml = '', attachments}) => ({
  bodyHtml: createLocalizedText(
    language =>
      renderParagraph(bodyText, language) + localize(tableHtml, language),
  ),
  attachments: attachments.map(presentAttachment),
});

module.exports = {
  compareNewestFirst,
  createSequence,
  getDisplayName,
  presentContent,
  resolveHoursAgo,
};
