import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import Typography from '../../../components/Typography';
import {useFormatters} from '../../../hooks/useFormatters';
import {COMPACT_FONT_SCALE, SPACING} from '../../../theme/tokens';
import {addMonths, getMonth} from '../../../utils/calendarMonth';

const MONTH_TITLE_FORMAT = {year: 'numeric', month: 'long'};

/** Names the month that holds `selectedDate` and moves to another, above `children`. */
const MonthCard = ({today, selectedDate, onSelectDate, children}) => {
  const {t} = useTranslation();
  const {formatCalendarDate} = useFormatters();

  const changeMonth = monthCount => {
    const newMonth = addMonths(getMonth(selectedDate), monthCount);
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
      {children}
    </Card>
  );
};

export default MonthCard;

const styles = StyleSheet.create({
  card: {gap: 0, padding: SPACING.xs},
  header: {gap: 0, paddingLeft: SPACING.md},
  title: {flex: 1},
});
