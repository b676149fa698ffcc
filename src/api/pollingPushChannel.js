import * as v from 'valibot';
import {waitForBackoff} from '../utils/backoff';

const POLL_TIMEOUT_MS = 40 * 1000;
const MIN_EMPTY_POLL_DURATION_MS = 1000;

/** The message type that says that messages may have been missed. It has no id. */
export const RESYNC_MESSAGE_TYPE = 'resync';

const eventBatchSchema = v.object({
  cursor: v.string(),
  items: v.array(v.object({type: v.string(), id: v.string()})),
});

/** A PushChannel that long-polls GET /events between `register` and `unregister`. */
export const createPollingPushChannel = (apiClient, clock) => {
  const listeners = new Set();
  let controller = null;
  let cursor;

  const emitMessage = (type, id) =>
    listeners.forEach(listener => listener(type, id));

  /** Resolves to false for a server that answers at once with nothing, instead of holding the request. */
  const pollOnce = async signal => {
    const startTime = clock.monotonicNow();
    const isFirstPoll = cursor === undefined;
    const batch = await apiClient.request({
      path: '/events',
      params: {after: cursor},
      schema: eventBatchSchema,
      timeoutMs: POLL_TIMEOUT_MS,
      isBackground: true,
      signal,
    });
    cursor = batch.cursor;
    if (isFirstPoll) {
      emitMessage(RESYNC_MESSAGE_TYPE);
    }
    batch.items.forEach(({type, id}) => emitMessage(type, id));
    return (
      isFirstPoll ||
      batch.items.length > 0 ||
      clock.monotonicNow() - startTime >= MIN_EMPTY_POLL_DURATION_MS
    );
  };

  const pollUntilAborted = async signal => {
    let failureCount = 0;
    while (!signal.aborted) {
      try {
        failureCount = (await pollOnce(signal)) ? 0 : failureCount + 1;
      } catch (error) {
        cursor = error.status === 410 ? undefined : cursor;
        failureCount += 1;
      }
      if (failureCount > 0) {
        await waitForBackoff(clock, failureCount, signal);
      }
    }
  };

  return {
    register: () => {
      if (!controller) {
        controller = new AbortController();
        pollUntilAborted(controller.signal);
      }
    },
    unregister: () => {
      controller?.abort();
      controller = null;
    },
    /** Calls `listener(type, id)` for each message, and returns a function that removes it. */
    onMessage: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
