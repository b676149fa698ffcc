import {PAGE_SIZE} from '../config/limits';
import {concatUnique, mergeFirstPage} from '../utils/paging';

const MAX_RELOADED_PAGE_COUNT = 5;

// A list is the latest page's properties, with the `items` of all loaded pages.
// `fetchPage(pageNumber)` resolves to `{items, totalCount}`.

/** Fetches the first page, and the later loaded pages only when their rows changed. */
export const refreshList = async (list, fetchPage) => {
  const firstPage = await fetchPage(1);
  const loadedPageCount =
    list && !list.shouldRestart ? Math.ceil(list.items.length / PAGE_SIZE) : 1;
  if (loadedPageCount <= 1 || firstPage.totalCount <= firstPage.items.length) {
    return firstPage;
  }
  const mergedItems = mergeFirstPage(list, firstPage);
  if (mergedItems) {
    return {...firstPage, items: mergedItems};
  }
  const laterPageCount = Math.min(loadedPageCount, MAX_RELOADED_PAGE_COUNT) - 1;
  const laterPages = await Promise.all(
    Array.from({length: laterPageCount}, (_, index) => fetchPage(index + 2)),
  );
  return {
    ...firstPage,
    items: concatUnique(firstPage.items, ...laterPages.map(page => page.items)),
  };
};

// Rows that left the list shift the pages, so the page number follows from the row count.
const fetchNextPage = (list, fetchPage) =>
  fetchPage(Math.floor(list.items.length / PAGE_SIZE) + 1);

/** Appends the next page. A changed totalCount means that rows moved, so it refreshes first. */
export const extendList = async (list, fetchPage) => {
  let currentList = list;
  let nextPage = await fetchNextPage(currentList, fetchPage);
  if (nextPage.totalCount !== list.totalCount) {
    currentList = await refreshList({...list, shouldRestart: false}, fetchPage);
    nextPage = await fetchNextPage(currentList, fetchPage);
  }
  const items = concatUnique(currentList.items, nextPage.items);
  // isExhausted stops the paging of a server whose totalCount is too high.
  return {
    ...currentList,
    items,
    isExhausted: items.length === currentList.items.length,
  };
};

export const hasNextPage = list =>
  !list.isExhausted && list.items.length < list.totalCount;
