import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import Typography from '../../../components/Typography';
import {useFormatters} from '../../../hooks/useFormatters';
import {COMPACT_FONT_SCALE, SPACING} from '../../../theme/tokens';
import {addMonths, getMonth} from '../../../utils/calendarMonth';
import DayCell from './DayCell';

const MONTH_TITLE_FORMAT = {year: 'numeric', month: 'long'};
const WEEKDAY_FORMAT = {weekday: 'narrow'};

/** The grid of the month that holds `selectedDate`. */
const MonthCard = ({
  weeks,
  eventsByDate,
  today,
  selectedDate,
  onSelectDate,
}) => {
  const {t} = useTranslation();
  const {formatCalendarDate} = useFormatters();
  const month = getMonth(selectedDate);

  const changeMonth = monthCount => {
    const newMonth = addMonths(month, monthCount);
    onSelectDate(newMonth === getMonth(today) ? today : `${newMonth}-01`);
  };

  return (
    <Card style={styles.card}>
      <Row style={styles.header}>
        <Typography
          role="heading"
          aria-live="polite"
          variant="heading"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}>
          {formatCalendarDate(selectedDate, MONTH_TITLE_FORMAT)}
        </Typography>
        <Button
          variant="text"
          label={t('calendar.today')}
          onPress={() => onSelectDate(today)}
        />
        <IconButton
          icon="chevron-back"
          size={20}
          color="text"
          label={t('calendar.previousMonth')}
          onPress={() => changeMonth(-1)}
        />
        <IconButton
          icon="chevron-forward"
          size={20}
          color="text"
          label={t('calendar.nextMonth')}
          onPress={() => changeMonth(1)}
        />
      </Row>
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
              isInMonth={getMonth(date) === month}
              isToday={date === today}
              isSelected={date === selectedDate}
              onSelect={onSelectDate}
            />
          ))}
        </View>
      ))}
    </Card>
  );
};

export default MonthCard;

const styles = StyleSheet.create({
  card: {gap: 0, padding: SPACING.xs},
  header: {gap: 0, paddingLeft: SPACING.md},
  title: {flex: 1},
  week: {flexDirection: 'row'},
  weekday: {flex: 1, paddingVertical: SPACING.xs},
});
