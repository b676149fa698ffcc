import {createFakeClock} from '../../dev/fakes/clock';
import {clock} from './clock';

beforeEach(() => jest.useFakeTimers({now: 1000000}));
afterEach(() => jest.useRealTimers());

describe.each([
  ['the adapter', () => clock],
  ['the fake', createFakeClock],
])('the clock contract: %s', (name, createClock) => {
  it("follows the device's date setting in the wall clock only", () => {
    const subject = createClock();
    const monotonicTime = subject.monotonicNow();

    jest.setSystemTime(5000);

    expect(subject.now()).toBe(5000);
    expect(subject.monotonicNow()).toBe(monotonicTime);
  });

  it.each([
    [999, 0],
    [1000, 1],
  ])('after %d ms has fired a 1 s timer %d times', (elapsedMs, callCount) => {
    const callback = jest.fn();
    createClock().startTimer(callback, 1000);

    jest.advanceTimersByTime(elapsedMs);

    expect(callback).toHaveBeenCalledTimes(callCount);
  });

  it('does not fire a cancelled timer', () => {
    const callback = jest.fn();
    const cancelTimer = createClock().startTimer(callback, 1000);

    cancelTimer();
    jest.runAllTimers();

    expect(callback).not.toHaveBeenCalled();
  });
});
