import {act, renderHook} from '@testing-library/react-native';
import {useSearchQuery} from './useSearchQuery';

const KEYSTROKE_INTERVAL_MS = 200;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTime(durationMs));

it('returns only the last text of continuous typing', () => {
  const queries = new Set();
  const {rerender} = renderHook(text => queries.add(useSearchQuery(text)), {
    initialProps: '',
  });

  for (const text of ['U', 'UP', 'UPS']) {
    rerender(text);
    advanceTime(KEYSTROKE_INTERVAL_MS);
  }
  advanceTime(KEYSTROKE_INTERVAL_MS);

  expect([...queries]).toEqual(['', 'UPS']);
});

it('clears the query without a delay', () => {
  const {result, rerender} = renderHook(useSearchQuery, {initialProps: 'UPS'});

  rerender('');

  expect(result.current).toBe('');
});
