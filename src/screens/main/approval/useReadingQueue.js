import {useState} from 'react';
import {useBox} from '../../../hooks/useBox';

/**
 * Where `documentId` stands in Pending and what follows it. `handledCount` documents
 * were handled before it in this run, so the position advances while the total holds.
 */
export const useReadingQueue = (documentId, handledCount) => {
  const {items, list} = useBox('pending', {refetchOnMountOrArgChange: false});
  const index = items.findIndex(item => item.id === documentId);
  const isPending = index >= 0;
  // A handled document leaves the list, and the following one takes its index.
  const [lastIndex, setLastIndex] = useState(index);
  if (isPending && index !== lastIndex) {
    setLastIndex(index);
  }
  const otherItems = items.filter(item => item.id !== documentId);
  const remainingCount = (list?.totalCount ?? 0) - (isPending ? 1 : 0);
  return {
    isInQueue: lastIndex >= 0,
    position: handledCount + Math.min(lastIndex, remainingCount) + 1,
    total: handledCount + remainingCount + 1,
    remainingCount,
    nextDocumentId: (otherItems[lastIndex] ?? otherItems[0])?.id,
  };
};
