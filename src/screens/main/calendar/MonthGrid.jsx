import {StyleSheet, View} from 'react-native';
import Typography from '../../../components/Typography';
import {useFormatters} from '../../../hooks/useFormatters';
import {COMPACT_FONT_SCALE, SPACING} from '../../../theme/tokens';
import {getMonth} from '../../../utils/calendarMonth';
import DayCell from './DayCell';

const WEEKDAY_FORMAT = {weekday: 'narrow'};

/** The `weeks` of the month that holds `selectedDate`. */
const MonthGrid = ({
  weeks,
  eventsByDate,
  today,
  selectedDate,
  onSelectDate,
}) => {
  const {formatCalendarDate} = useFormatters();
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weeks[0].map(date => (
          <Typography
            key={date}
            variant="caption"
            color="muted"
            isCentered
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.weekday}>
            {formatCalendarDate(date, WEEKDAY_FORMAT)}
          </Typography>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.week}>
          {week.map((date, dayIndex) => (
            <DayCell
              key={date}
              date={date}
              events={eventsByDate.get(date)}
              isSunday={dayIndex === 0}
              isInMonth={getMonth(date) === getMonth(selectedDate)}
              isToday={date === today}
              isSelected={date === selectedDate}
              onSelect={onSelectDate}
            />
          ))}
        </View>
      ))}
    </View>
  );
};

export default MonthGrid;

const styles = StyleSheet.create({
  grid: {paddingBottom: SPACING.xs},
  week: {flexDirection: 'row'},
  weekday: {flex: 1, paddingVertical: SPACING.xs},
});
