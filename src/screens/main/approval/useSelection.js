import {useCallback, useState} from 'react';
import {wasEdited} from '../../../utils/approvalRules';

/**
 * The selected rows of `items`, each as it was when selected. `summaries` is null
 * outside selection mode. A row that leaves `items` leaves the selection, and one
 * whose content changes is deselected and named in `editedTitles`.
 */
export const useSelection = items => {
  const [summaries, setSummaries] = useState(null);
  const [editedTitles, setEditedTitles] = useState([]);

  if (summaries?.size > 0) {
    const selectedItems = items.filter(item => summaries.has(item.id));
    const isUnchanged = item => !wasEdited(summaries.get(item.id), item);
    const unchangedItems = selectedItems.filter(isUnchanged);
    if (unchangedItems.length < summaries.size) {
      setSummaries(
        new Map(unchangedItems.map(({id}) => [id, summaries.get(id)])),
      );
    }
    if (unchangedItems.length < selectedItems.length) {
      setEditedTitles(
        selectedItems
          .filter(item => !isUnchanged(item))
          .map(item => item.title),
      );
    }
  }

  const toggleRow = useCallback(
    summary =>
      setSummaries(previous => {
        const next = new Map(previous);
        return next.delete(summary.id) ? next : next.set(summary.id, summary);
      }),
    [],
  );

  const replaceSelection = nextSummaries => {
    setSummaries(nextSummaries);
    setEditedTitles([]);
  };

  return {
    summaries,
    editedTitles,
    toggleRow,
    clear: () => replaceSelection(new Map()),
    selectAll: () =>
      replaceSelection(new Map(items.map(item => [item.id, item]))),
    stopSelecting: () => replaceSelection(null),
    dismissEditedTitles: () => setEditedTitles([]),
  };
};
