/**
 * Whether the time between two `{wallTime, monotonicTime}` readings locks the app.
 * The wall clock can be changed and the monotonic clock can stop during sleep,
 * so the greater duration counts, and a clock that moved backwards locks.
 */
export const hasLockTimeoutElapsed = (departure, arrival, lockTimeoutSec) => {
  const durations = [
    arrival.wallTime - departure.wallTime,
    arrival.monotonicTime - departure.monotonicTime,
  ];
  return (
    Math.min(...durations) < 0 ||
    Math.max(...durations) >= lockTimeoutSec * 1000
  );
};
