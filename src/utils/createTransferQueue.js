import {createSerialQueue} from './createSerialQueue';

/**
 * Runs one transfer at a time. Parallel transfers would wait in the system's
 * connection pool without progress, and time out.
 */
export const createTransferQueue = () => {
  const enqueue = createSerialQueue();
  const transfers = new Map();
  return {
    /** The promise of the queued or running transfer with this `key`, if any. */
    getResult: key => transfers.get(key)?.result,

    /** Queues `task(signal)`. It is also called after a cancellation, with an aborted signal. */
    addTransfer: (key, task) => {
      const controller = new AbortController();
      const result = enqueue(() => task(controller.signal)).finally(() => {
        if (!controller.signal.aborted) {
          transfers.delete(key);
        }
      });
      transfers.set(key, {controller, result});
      return result;
    },

    cancelTransfer: key => {
      transfers.get(key)?.controller.abort();
      transfers.delete(key);
    },
  };
};
