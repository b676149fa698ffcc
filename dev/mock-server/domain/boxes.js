const {containsText} = require('../localize');

const hasOwnStep = (document, memberId, states) =>
  document.line.some(
    step => step.approverId === memberId && states.includes(step.state),
  );

const compareNewest = property => (first, second) =>
  Date.parse(second[property]) - Date.parse(first[property]) ||
  first.id.localeCompare(second.id);

const BOXES = {
  pending: {
    holds: (document, memberId) => hasOwnStep(document, memberId, ['current']),
    compare: (first, second) =>
      Number(Boolean(second.urgent)) - Number(Boolean(first.urgent)) ||
      compareNewest('createdAt')(first, second),
  },
  drafted: {
    holds: (document, memberId) => document.drafterId === memberId,
    compare: compareNewest('createdAt'),
  },
  completed: {
    holds: (document, memberId) =>
      document.status !== 'rejected' &&
      (hasOwnStep(document, memberId, ['approved']) ||
        (document.drafterId === memberId && document.status === 'approved')),
    compare: compareNewest('updatedAt'),
  },
  rejected: {
    holds: (document, memberId) =>
      document.status === 'rejected' &&
      (document.drafterId === memberId ||
        hasOwnStep(document, memberId, ['approved', 'rejected'])),
    compare: compareNewest('updatedAt'),
  },
};

const matchesQuery = (organization, document, query) =>
  [
    document.title,
    organization.members.get(document.drafterId).name,
    document.documentNumber ?? '',
  ].some(text => containsText(text, query));

const listBox = (organization, {box, memberId, query}) =>
  [...organization.documents.values()]
    .filter(document => BOXES[box].holds(document, memberId))
    .filter(document => !query || matchesQuery(organization, document, query))
    .sort(BOXES[box].compare);

module.exports = {listBox};
