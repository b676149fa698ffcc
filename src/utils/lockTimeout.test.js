import {hasLockTimeoutElapsed} from './lockTimeout';

const BACKGROUND_TIME = {wallTime: 1000000, monotonicTime: 0};

it.each([
  ['just under the timeout', 299999, 299999, 300, false],
  ['the timeout', 300000, 300000, 300, true],
  ['a sleep that stopped the monotonic clock', 400000, 10, 300, true],
  [
    'a wall clock that was set back by less than the absence',
    10,
    400000,
    300,
    true,
  ],
  ['a wall clock that moved backwards', -1, 10, 300, true],
  ['any return with a timeout of 0', 0, 0, 0, true],
])(
  'decides on %s',
  (description, wallMs, monotonicTime, lockTimeoutSec, expected) => {
    expect(
      hasLockTimeoutElapsed(
        BACKGROUND_TIME,
        {wallTime: BACKGROUND_TIME.wallTime + wallMs, monotonicTime},
        lockTimeoutSec,
      ),
    ).toBe(expected);
  },
);
