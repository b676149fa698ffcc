import {createSerialQueue} from '../utils/createSerialQueue';
import {exceedsByteCount} from '../utils/text';

// On Android, AsyncStorage writes a row of any size but reads it through a 2 MB CursorWindow. Base64 adds a third.
export const MAX_VALUE_BYTES = 1500 * 1024;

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
    if (value === null) {
      return;
    }
    if (exceedsByteCount(value, MAX_VALUE_BYTES)) {
      onWrite(true);
      return;
    }
    await storage.setItem(name, value).then(
      () => onWrite(false),
      () => onWrite(true),
    );
  };

  return {
    ...storage,
    setItem: (name, value) => {
      pendingValue = value;
      return enqueue(() => writePendingValue(name));
    },
  };
};
