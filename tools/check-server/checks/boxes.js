const {assertEqual} = require('../Violation');

const hasOwnStep = ({line}, memberId, states) =>
  line.some(
    step => step.approverId === memberId && states.includes(step.state),
  );

const compareNewest = property => (first, second) =>
  Date.parse(second[property]) - Date.parse(first[property]);

// The table in the description of GET /approvals, which a schema cannot express.
const BOXES = {
  pending: {
    holdsDocument: (summary, memberId) =>
      summary.status === 'in_progress' &&
      hasOwnStep(summary, memberId, ['current']),
    compareDocuments: (first, second) =>
      Boolean(second.urgent) - Boolean(first.urgent) ||
      compareNewest('createdAt')(first, second),
  },
  drafted: {
    holdsDocument: (summary, memberId) => summary.drafterId === memberId,
    compareDocuments: compareNewest('createdAt'),
  },
  completed: {
    holdsDocument: (summary, memberId) =>
      summary.status !== 'rejected' &&
      (hasOwnStep(summary, memberId, ['approved']) ||
        (summary.drafterId === memberId && summary.status === 'approved')),
    compareDocuments: compareNewest('updatedAt'),
  },
  rejected: {
    holdsDocument: (summary, memberId) =>
      summary.status === 'rejected' &&
      (summary.drafterId === memberId ||
        hasOwnStep(summary, memberId, ['approved', 'rejected'])),
    compareDocuments: compareNewest('updatedAt'),
  },
};

const listIds = items => items.map(item => item.id);

/** Checks the page of `box` in `response`. */
const checkBox = async ({report}, box, session, response) => {
  const {holdsDocument, compareDocuments} = BOXES[box];
  const {items} = response.body;
  await report.checkRule('box-contents', () =>
    assertEqual(response, `the ids that do not belong in ${box}`, {
      expected: [],
      actual: listIds(
        items.filter(item => !holdsDocument(item, session.member.id)),
      ),
    }),
  );
  await report.checkRule('box-order', () =>
    assertEqual(response, 'the ids of items', {
      expected: listIds(items.toSorted(compareDocuments)),
      actual: listIds(items),
    }),
  );
};

module.exports = {checkBox};
