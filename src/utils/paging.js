const collectIds = items => new Set(items.map(item => item.id));

/** Concatenates lists and keeps the first item of each id. */
export const concatUnique = (...itemLists) => {
  const seenIds = new Set();
  return itemLists.flat().filter(({id}) => !seenIds.has(id) && seenIds.add(id));
};

/**
 * Puts a fresh first page in front of the later rows of `list`. Returns null when
 * the changes in the first page do not account for the new totalCount, because
 * rows were then added or removed further down.
 */
export const mergeFirstPage = (list, firstPage) => {
  const firstPageIds = collectIds(firstPage.items);
  const boundaryIndex = list.items.findIndex(
    item => item.id === firstPage.items.at(-1)?.id,
  );
  const laterItems = list.items
    .slice(boundaryIndex + 1)
    .filter(item => !firstPageIds.has(item.id));
  const items = [...firstPage.items, ...laterItems];
  const unloadedCount = list.totalCount - list.items.length;
  return boundaryIndex >= 0 &&
    items.length + unloadedCount === firstPage.totalCount
    ? items
    : null;
};
