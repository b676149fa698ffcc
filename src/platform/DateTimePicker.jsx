import NativeDateTimePicker from '@react-native-community/datetimepicker';
import {useCallback} from 'react';
import {Platform} from 'react-native';

const IOS_DISPLAYS = {date: 'inline', time: 'spinner'};

/**
 * Picks a `mode` (date or time) of the Date `value` in `timeZone`. iOS draws it
 * inline. Android shows a dialog while it is mounted: see `isDialog`.
 */
const DateTimePicker = ({mode, value, timeZone, onChange, onDismiss}) => {
  // Android reopens its dialog, and resets the selection, whenever this callback changes.
  const reportValue = useCallback((event, date) => onChange(date), [onChange]);
  return (
    <NativeDateTimePicker
      mode={mode}
      value={value}
      timeZoneName={timeZone}
      display={Platform.OS === 'ios' ? IOS_DISPLAYS[mode] : 'default'}
      onValueChange={reportValue}
      onDismiss={onDismiss}
    />
  );
};

DateTimePicker.isDialog = Platform.OS === 'android';

export default DateTimePicker;
