export const readClock = clock => ({
  wallTime: clock.now(),
  monotonicTime: clock.monotonicNow(),
});

/**
 * Whether the time between two results of `readClock` locks the app.
 * The wall clock can be changed and the monotonic clock can stop during sleep,
 * so the greater duration counts, and a clock that moved backwards locks.
 */
export const hasLockTimeoutElapsed = (
  backgroundTime,
  foregroundTime,
  lockTimeoutSec,
) => {
  const durations = [
    foregroundTime.wallTime - backgroundTime.wallTime,
    foregroundTime.monotonicTime - backgroundTime.monotonicTime,
  ];
  return (
    Math.min(...durations) < 0 ||
    Math.max(...durations) >=
      Math.max(lockTimeoutSec, backgroundTime.minTimeoutSec ?? 0) * 1000
  );
};
