import {MAX_CACHE_BYTES, MAX_CACHED_DOCUMENT_COUNT} from '../config/limits';

/**
 * Returns the ids to evict so that `entries`, `[{id, byteCount}]` from least to most
 * recently used, fit the limits. Those in `pendingIds` are evicted last.
 */
export const selectEvictedIds = (entries, pendingIds) => {
  const candidates = [
    ...entries.filter(({id}) => !pendingIds.has(id)),
    ...entries.filter(({id}) => pendingIds.has(id)),
  ];
  let totalBytes = entries.reduce((sum, entry) => sum + entry.byteCount, 0);
  const evictedIds = [];
  while (
    candidates.length > MAX_CACHED_DOCUMENT_COUNT ||
    totalBytes > MAX_CACHE_BYTES
  ) {
    const {id, byteCount} = candidates.shift();
    totalBytes -= byteCount;
    evictedIds.push(id);
  }
  return evictedIds;
};
