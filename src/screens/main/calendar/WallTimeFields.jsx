import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import DateField from '../../../components/DateField';
import DateTimeSheet from '../../../components/DateTimeSheet';
import FieldError from '../../../components/FieldError';
import PickerField from '../../../components/PickerField';
import {useFormatters} from '../../../hooks/useFormatters';
import {SPACING} from '../../../theme/tokens';
import {
  parseWallTime,
  toTimestamp,
  toUtcWallTime,
} from '../../../utils/wallTime';

// At the default text size, the two fields fit side by side from this window width on.
const MIN_ROW_WIDTH = 375;

/** Picks the date and, with `hasTime`, the time of a wall time. Both pickers run in UTC, so no time zone shifts it. */
const WallTimeFields = ({
  dateLabel,
  timeLabel,
  hasTime,
  value,
  error,
  onChange,
}) => {
  const formatters = useFormatters();
  const {width, fontScale} = useWindowDimensions();
  const [isPickingTime, setIsPickingTime] = useState(false);
  const isRow = width / fontScale >= MIN_ROW_WIDTH;
  return (
    <View style={styles.group}>
      <View style={[styles.group, isRow && styles.row]}>
        <View style={isRow && styles.date}>
          <DateField
            label={dateLabel}
            value={value.date}
            onChange={date => onChange({...value, date})}
          />
        </View>
        {hasTime && (
          <View style={isRow && styles.time}>
            <PickerField
              label={timeLabel}
              icon="time-outline"
              // A time that a daylight-saving change skips shows as it will be saved.
              text={formatters.formatTime(toTimestamp(formatters, value))}
              onPress={() => setIsPickingTime(true)}
            />
          </View>
        )}
      </View>
      {error ? <FieldError message={error} /> : null}
      {isPickingTime && (
        <DateTimeSheet
          title={timeLabel}
          mode="time"
          timeZone="UTC"
          initialValue={new Date(parseWallTime(value))}
          onSelect={utcDate =>
            onChange({...value, time: toUtcWallTime(utcDate).time})
          }
          onClose={() => setIsPickingTime(false)}
        />
      )}
    </View>
  );
};

export default WallTimeFields;

const styles = StyleSheet.create({
  group: {gap: SPACING.sm},
  row: {flexDirection: 'row'},
  date: {flex: 10},
  time: {flex: 7},
});
