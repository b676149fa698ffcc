import {createSerialQueue} from '../utils/createSerialQueue';
import {estimateByteCount} from '../utils/text';

// Android's SQLite writes a row over 2 MB but cannot read it back, and base64 adds a third.
const MAX_VALUE_BYTES = 1400 * 1024;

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
    if (estimateByteCount(value) > MAX_VALUE_BYTES) {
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
