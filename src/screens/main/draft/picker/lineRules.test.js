import {sanitizeLine} from '../../../../utils/draftRules';
import {
  isSameLine,
  listSuggestions,
  moveApprover,
  toggleApprover,
} from './lineRules';

const DRAFTER_ID = 'x';

/** One member for each character of `ids`. */
const createLine = ids => [...ids].map(id => ({id}));

it('removes the drafter and duplicates from a line', () => {
  expect(sanitizeLine(createLine('axbab'), DRAFTER_ID)).toEqual(
    createLine('ab'),
  );
});

it.each([
  ['ab', 'ab', true],
  ['ab', 'ba', false],
  ['ab', 'abc', false],
])('compares line %s with %s as %s', (firstIds, secondIds, expected) => {
  expect(isSameLine(createLine(firstIds), createLine(secondIds))).toBe(
    expected,
  );
});

it.each([
  ['c', 'abc'],
  ['a', 'b'],
])('toggles %s in line ab to give %s', (id, expectedIds) => {
  expect(toggleApprover(createLine('ab'), {id})).toEqual(
    createLine(expectedIds),
  );
});

it.each([
  [0, 1, 'bac'],
  [2, 1, 'acb'],
])('moves index %i to %i to give %s', (fromIndex, toIndex, expectedIds) => {
  expect(moveApprover(createLine('abc'), fromIndex, toIndex)).toEqual(
    createLine(expectedIds),
  );
});

describe('listSuggestions', () => {
  it('offers the default line before the recent ones, each sanitized', () => {
    const lines = {
      defaultLine: createLine('xab'),
      recentLines: [createLine('bbxa')],
    };

    expect(listSuggestions(lines, DRAFTER_ID)).toEqual([
      {kind: 'default', members: createLine('ab')},
      {kind: 'recent', members: createLine('ba')},
    ]);
  });

  it('offers lines that are equal after sanitizing once', () => {
    const lines = {
      defaultLine: createLine('xa'),
      recentLines: [createLine('a')],
    };

    expect(listSuggestions(lines, DRAFTER_ID)).toHaveLength(1);
  });

  it('omits a line of only the drafter', () => {
    const lines = {defaultLine: createLine('x'), recentLines: []};

    expect(listSuggestions(lines, DRAFTER_ID)).toEqual([]);
  });
});
