import fc from 'fast-check';
import {
  buildDepartmentTree,
  listPathIds,
  listVisibleDepartments,
} from './departmentTree';

/** Parses "a b>a" into departments, where b's parentId is a. */
const parseDepartments = text =>
  text.split(' ').map(link => {
    const [id, parentId] = link.split('>');
    return {id, parentId};
  });

const listNodes = (departments, expandedIds = departments.map(({id}) => id)) =>
  listVisibleDepartments(
    buildDepartmentTree(departments),
    new Set(expandedIds),
  );

const formatNodes = nodes =>
  nodes.map(({department, depth}) => `${department.id}${depth}`).join(' ');

it.each([
  ['children in display order', 'a d c>a b>a', 'a0 c1 b1 d0'],
  ['a child that precedes its parent', 'b>a a', 'a0 b1'],
  ['an orphan as a root', 'a b>missing c>b', 'a0 b0 c1'],
  ['its own parent as a root', 'a>a b>a', 'a0 b1'],
  ['a cycle and its descendants', 'd>a a>b b>c c>a', 'c0 b1 a2 d3'],
  ['a duplicate id once', 'a b>a a>b', 'a0 b1'],
])('lists %s', (_, links, expectedNodes) => {
  expect(formatNodes(listNodes(parseDepartments(links)))).toBe(expectedNodes);
});

it('hides an expanded department under a collapsed one', () => {
  const nodes = listNodes(parseDepartments('a b>a c>b'), ['b']);

  expect(formatNodes(nodes)).toBe('a0');
});

it('lists every department exactly once for any parentId values', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(12), {maxLength: 10}), parentIndexes => {
      const departments = parentIndexes.map((parentIndex, index) => ({
        id: String(index),
        parentId: String(parentIndex),
      }));

      const listedIds = listNodes(departments).map(node => node.department.id);

      expect(listedIds.sort()).toEqual(departments.map(({id}) => id));
    }),
    {seed: 1},
  );
});

it('lists a cycle of 2,000 departments', () => {
  const departments = Array.from({length: 2000}, (_, index) => ({
    id: String(index),
    parentId: String((index + 1) % 2000),
  }));

  expect(listNodes(departments).at(-1).depth).toBe(1999);
});

it('lists the path from a department to its root', () => {
  const tree = buildDepartmentTree(parseDepartments('a b>a c>b d>a'));

  expect(listPathIds(tree, 'c')).toEqual(['c', 'b', 'a']);
});
