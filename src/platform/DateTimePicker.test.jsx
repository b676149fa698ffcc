import NativeDateTimePicker from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';
import {setPlatformOs} from '../../tests/support/setPlatformOs';
import DateTimePicker from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const PROPS = {
  mode: 'date',
  value: new Date('2026-03-02T00:00:00Z'),
  timeZone: 'Asia/Seoul',
  onChange: jest.fn(),
};

const getNativeProps = () => NativeDateTimePicker.mock.lastCall[0];

describe('DateTimePicker', () => {
  it.each([
    ['ios', 'date', 'inline'],
    ['ios', 'time', 'spinner'],
    ['android', 'date', 'default'],
  ])('on %s displays a %s as %s, in the time zone', (osName, mode, display) => {
    setPlatformOs(osName);

    render(<DateTimePicker {...PROPS} mode={mode} />);

    expect(getNativeProps()).toMatchObject({
      mode,
      display,
      timeZoneName: 'Asia/Seoul',
    });
  });

  it('reports the date without the event', () => {
    const date = new Date('2026-03-05T00:00:00Z');
    render(<DateTimePicker {...PROPS} />);

    getNativeProps().onValueChange({nativeEvent: {}}, date);

    expect(PROPS.onChange).toHaveBeenCalledWith(date);
  });

  it("keeps its callback across renders, so that Android's dialog keeps the selection", () => {
    render(<DateTimePicker {...PROPS} />);
    const {onValueChange} = getNativeProps();

    screen.rerender(<DateTimePicker {...PROPS} />);

    expect(getNativeProps().onValueChange).toBe(onValueChange);
  });
});
