const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30 * 1000;

/** Resolves after an exponential delay for `failureCount`, or when `signal` aborts. */
export const waitForBackoff = (clock, failureCount, signal) =>
  new Promise(resolve => {
    const finishWaiting = () => {
      cancelTimer();
      signal.removeEventListener('abort', finishWaiting);
      resolve();
    };
    const cancelTimer = clock.startTimer(
      finishWaiting,
      Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS),
    );
    signal.addEventListener('abort', finishWaiting);
    if (signal.aborted) {
      finishWaiting();
    }
  });
