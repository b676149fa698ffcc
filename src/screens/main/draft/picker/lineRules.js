import {haveSameIds, sanitizeLine} from '../../../../utils/draftRules';

// A line is an array of members in approval order.

export const isSameLine = (firstLine, secondLine) =>
  haveSameIds(
    firstLine,
    secondLine.map(({id}) => id),
  );

/** Removes `member` from `line`, or appends a member who is not in it. */
export const toggleApprover = (line, member) =>
  line.some(({id}) => id === member.id)
    ? line.filter(({id}) => id !== member.id)
    : [...line, member];

export const moveApprover = (line, fromIndex, toIndex) => {
  const nextLine = line.filter((_, index) => index !== fromIndex);
  nextLine.splice(toIndex, 0, line[fromIndex]);
  return nextLine;
};

/** The distinct, non-empty lines to offer, as `{kind, members}`, with the default line first. */
export const listSuggestions = ({defaultLine, recentLines}, drafterId) =>
  [
    {kind: 'default', members: sanitizeLine(defaultLine, drafterId)},
    ...(recentLines ?? []).map(line => ({
      kind: 'recent',
      members: sanitizeLine(line, drafterId),
    })),
  ].filter(
    ({members}, index, suggestions) =>
      members.length > 0 &&
      suggestions.findIndex(other => isSameLine(other.members, members)) ===
        index,
  );
