import fc from 'fast-check';
import {PROPERTY_OPTIONS} from '../../tests/support/propertyOptions';
import {findPinProblem} from './pinRules';

const digit = fc.integer({min: 0, max: 9});

it.each([
  ['13579', 'length'],
  ['1357901', 'length'],
  ['13579a', 'length'],
  ['135790', null],
  ['123457', null],
  ['111112', null],
])('finds in %s the problem %s', (pin, problem) => {
  expect(findPinProblem(pin)).toBe(problem);
});

it('refuses any repeated digit', () => {
  fc.assert(
    fc.property(digit, value => {
      expect(findPinProblem(String(value).repeat(6))).toBe('repeated');
    }),
    PROPERTY_OPTIONS,
  );
});

it('refuses any ascending or descending run', () => {
  fc.assert(
    fc.property(digit, fc.constantFrom(1, 9), (start, step) => {
      const pin = Array.from(
        {length: 6},
        (_, index) => (start + index * step) % 10,
      ).join('');
      expect(findPinProblem(pin)).toBe('sequence');
    }),
    PROPERTY_OPTIONS,
  );
});
