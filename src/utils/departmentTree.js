import {concatUnique} from './paging';

/** `departmentId` and the ids of its ancestors, nearest first. */
export const listPathIds = ({parentIds}, departmentId) => {
  const pathIds = [];
  for (let id = departmentId; id; id = parentIds.get(id)) {
    pathIds.push(id);
  }
  return pathIds;
};

/**
 * Links `departments` by parentId, in their order. A department whose parentId
 * is unknown or would close a cycle becomes a root, so each is reachable once.
 */
export const buildDepartmentTree = departments => {
  const uniqueDepartments = concatUnique(departments);
  const tree = {
    roots: [],
    childrenById: new Map(uniqueDepartments.map(({id}) => [id, []])),
    parentIds: new Map(),
  };
  for (const department of uniqueDepartments) {
    const {id, parentId} = department;
    if (
      tree.childrenById.has(parentId) &&
      !listPathIds(tree, parentId).includes(id)
    ) {
      tree.parentIds.set(id, parentId);
      tree.childrenById.get(parentId).push(department);
    } else {
      tree.roots.push(department);
    }
  }
  return tree;
};

/** The visible departments in display order, as `{department, depth, hasChildren}`. */
export const listVisibleDepartments = (tree, expandedIds) => {
  const visibleNodes = [];
  // An explicit stack, because the server controls the depth.
  const stack = [];
  const pushLevel = (departments, depth) =>
    [...departments]
      .reverse()
      .forEach(department => stack.push({department, depth}));

  pushLevel(tree.roots, 0);
  while (stack.length > 0) {
    const {department, depth} = stack.pop();
    const children = tree.childrenById.get(department.id);
    visibleNodes.push({department, depth, hasChildren: children.length > 0});
    if (expandedIds.has(department.id)) {
      pushLevel(children, depth + 1);
    }
  }
  return visibleNodes;
};
