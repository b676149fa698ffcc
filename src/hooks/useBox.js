import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {boxList} from '../api/approvalsApi';
import {readCachedBox} from '../api/cachedDocuments';
import {selectIsOnline} from '../redux/connectionSlice';
import {matchesSearch} from '../utils/approvalRules';
import {usePagedList} from './usePagedList';
import {useServices} from './useServices';

const readCachedList = (documentCache, box, query) => {
  const cachedList = readCachedBox(documentCache, box);
  if (!query || !cachedList) {
    return cachedList;
  }
  const items = cachedList.items.filter(summary =>
    matchesSearch(summary, query),
  );
  return {...cachedList, items, totalCount: items.length};
};

/** A box, from the cache until the server answers. Offline, `query` searches the cache. */
export const useBox = (box, {query, ...queryOptions} = {}) => {
  const {documentCache} = useServices();
  const isOnline = useSelector(selectIsOnline);
  const argument = query ? {box, query} : {box};
  const isLoaded = useSelector(
    state => boxList.selectList(state, argument) !== undefined,
  );
  const needsCache = !isLoaded && (!query || !isOnline);
  const fallbackList = useMemo(
    () => (needsCache ? readCachedList(documentCache, box, query) : null),
    [needsCache, documentCache, box, query],
  );
  return usePagedList(boxList, argument, {fallbackList, ...queryOptions});
};
