import {PIN_LENGTH} from '../config/limits';

// Both wrap around, as on a keypad: 789012 and 210987 are sequences too.
const ASCENDING_DIGITS = '012345678901234';
const DESCENDING_DIGITS = '987654321098765';

/** Returns why `pin` is not allowed (length, repeated or sequence), or null. */
export const findPinProblem = pin => {
  if (pin.length !== PIN_LENGTH || !/^\d+$/.test(pin)) {
    return 'length';
  }
  if (new Set(pin).size === 1) {
    return 'repeated';
  }
  return ASCENDING_DIGITS.includes(pin) || DESCENDING_DIGITS.includes(pin)
    ? 'sequence'
    : null;
};
