import {useState} from 'react';
import {useSelector} from 'react-redux';
import {selectDraft} from '../../../redux/localDraftsSlice';

/** Selects from a draft. A removed draft keeps its last value, so that its screen can render during the closing transition. */
export const useDraftSelector = (draftId, selectValue) => {
  const value = useSelector(state => {
    const draft = selectDraft(state, draftId);
    return draft && selectValue(draft);
  });
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) {
    setLastValue(value);
  }
  return value === undefined ? lastValue : value;
};
