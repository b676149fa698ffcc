export const clock = {
  now: () => Date.now(),
  monotonicNow: () => performance.now(),
  /** Calls `callback` after `delayMs`, and returns a function that cancels it. */
  startTimer: (callback, delayMs) => {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
