import {createSerialQueue} from '../utils/createSerialQueue';

/**
 * Wraps the `storage` of one persisted value. It calls `onWrite(hasFailed)` after each write,
 * which redux-persist would only log, and skips the values that a newer one replaced while they waited.
 */
export const createReportingStorage = (storage, onWrite) => {
  const enqueue = createSerialQueue();
  let pendingValue = null;

  const writePendingValue = async name => {
    const value = pendingValue;
    pendingValue = null;
    if (value !== null) {
      await storage.setItem(name, value).then(
        () => onWrite(false),
        () => onWrite(true),
      );
    }
  };

  return {
    ...storage,
    setItem: (name, value) => {
      pendingValue = value;
      return enqueue(() => writePendingValue(name));
    },
  };
};
