import {useCallback, useMemo, useState} from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import {departmentMemberList} from '../../api/directoryApi';
import {hasNextPage} from '../../api/pageLoader';
import {
  buildDepartmentTree,
  listPathIds,
  listVisibleDepartments,
} from '../../utils/departmentTree';

/** The rows under an expanded department. `list` is undefined until its first page arrives. */
const listMemberRows = ({department, depth, hasChildren}, list) => {
  const rows = (list?.items ?? []).map(member => ({
    type: 'member',
    key: `member/${department.id}/${member.id}`,
    depth: depth + 1,
    member,
  }));
  if (!list || hasNextPage(list) || (rows.length === 0 && !hasChildren)) {
    rows.push({
      type: 'status',
      key: `status/${department.id}`,
      depth: depth + 1,
      department,
    });
  }
  return rows;
};

/**
 * Flattens `departments` and the loaded members into the rows of one list. The
 * path to `ownDepartmentId` starts expanded.
 */
export const useOrganizationRows = (departments, ownDepartmentId) => {
  const [toggledStates, setToggledStates] = useState(() => new Map());
  const tree = useMemo(
    () => buildDepartmentTree(departments ?? []),
    [departments],
  );

  const expandedIds = useMemo(() => {
    const states = new Map([
      ...listPathIds(tree, ownDepartmentId).map(id => [id, true]),
      ...toggledStates,
    ]);
    return [...states.keys()].filter(
      id => states.get(id) && tree.childrenById.has(id),
    );
  }, [tree, ownDepartmentId, toggledStates]);

  const memberLists = useSelector(
    state => expandedIds.map(id => departmentMemberList.selectList(state, id)),
    shallowEqual,
  );

  const memberRefreshError = useSelector(
    state =>
      expandedIds
        .map(id => departmentMemberList.endpoint.select(id)(state))
        .find(({data, isError}) => data && isError)?.error,
  );

  const rows = useMemo(() => {
    const listsById = new Map(
      expandedIds.map((id, index) => [id, memberLists[index]]),
    );
    return listVisibleDepartments(tree, new Set(expandedIds)).flatMap(node => {
      const {id} = node.department;
      const isExpanded = listsById.has(id);
      return [
        {type: 'department', key: `department/${id}`, isExpanded, ...node},
        ...(isExpanded ? listMemberRows(node, listsById.get(id)) : []),
      ];
    });
  }, [tree, expandedIds, memberLists]);

  const setExpanded = useCallback(
    (departmentId, isExpanded) =>
      setToggledStates(states => new Map(states).set(departmentId, isExpanded)),
    [],
  );

  return {rows, expandedIds, setExpanded, memberRefreshError};
};
