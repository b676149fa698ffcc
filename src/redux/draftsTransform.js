import {createTransform} from 'redux-persist';
import {MAX_VALUE_BYTES} from '../services/reportingStorage';
import {exceedsByteCount} from '../utils/text';
import {omitTransientDrafts} from './localDraftsSlice';

// The recent lines share the stored value with the drafts.
const MAX_DRAFTS_BYTES = MAX_VALUE_BYTES - 100 * 1024;

// redux-persist serializes each key of the state, and then the whole again.
const exceedsLimit = drafts =>
  exceedsByteCount(JSON.stringify(JSON.stringify(drafts)), MAX_DRAFTS_BYTES);

/**
 * Creates the redux-persist `transform` that selects the drafts to store. A draft that would
 * exceed MAX_DRAFTS_BYTES stays at its last stored version, so that it blocks no other draft's
 * write. `getOversizedIds()` returns the ids of those drafts.
 */
export const createDraftsTransform = () => {
  let storedDrafts = {};
  let oversizedIds = [];

  const selectDraftsToStore = allDrafts => {
    const drafts = omitTransientDrafts(allDrafts);
    storedDrafts = Object.fromEntries(
      Object.entries(storedDrafts).filter(([id]) => id in drafts),
    );
    oversizedIds = [];
    const changedDrafts = Object.values(drafts).filter(
      draft => draft !== storedDrafts[draft.id],
    );
    for (const draft of changedDrafts) {
      const nextDrafts = {...storedDrafts, [draft.id]: draft};
      if (exceedsLimit(nextDrafts)) {
        oversizedIds.push(draft.id);
      } else {
        storedDrafts = nextDrafts;
      }
    }
    return storedDrafts;
  };

  const restoreDrafts = drafts => {
    storedDrafts = drafts;
    return drafts;
  };

  return {
    transform: createTransform(selectDraftsToStore, restoreDrafts, {
      whitelist: ['drafts'],
    }),
    getOversizedIds: () => oversizedIds,
  };
};
