/** Runs in real time. `advance` skips ahead and fires the timers that became due. */
export const createFakeClock = () => {
  const timers = new Set();
  let skippedMs = 0;
  let wallOffsetMs = 0;

  const monotonicNow = () => performance.now() + skippedMs;

  const cancelTimer = timer => {
    clearTimeout(timer.id);
    timers.delete(timer);
  };

  const scheduleTimer = timer => {
    clearTimeout(timer.id);
    timer.id = setTimeout(
      () => {
        timers.delete(timer);
        timer.callback();
      },
      Math.max(0, timer.dueTime - monotonicNow()),
    );
  };

  return {
    now: () => Date.now() + skippedMs + wallOffsetMs,
    monotonicNow,
    startTimer: (callback, delayMs) => {
      const timer = {callback, dueTime: monotonicNow() + delayMs};
      timers.add(timer);
      scheduleTimer(timer);
      return () => cancelTimer(timer);
    },

    advance: durationMs => {
      skippedMs += durationMs;
      timers.forEach(scheduleTimer);
    },
    /** Changes the wall clock alone, as the phone's date setting does. */
    shiftWallClock: offsetMs => {
      wallOffsetMs += offsetMs;
    },
  };
};
