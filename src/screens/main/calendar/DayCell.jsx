import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Touchable from '../../../components/Touchable';
import Typography from '../../../components/Typography';
import {useFormatters} from '../../../hooks/useFormatters';
import {COMPACT_FONT_SCALE, RADIUS, TOUCH_TARGET} from '../../../theme/tokens';
import {createThemedStyles, useColors} from '../../../theme/useTheme';
import {DAY_TITLE_FORMAT} from '../../../utils/calendarMonth';
import {describeScope} from './eventScopes';

const CIRCLE_SIZE = 32;
const MARK_SIZE = 5;
const MAX_MARK_COUNT = 3;

const getNumberColor = ({isSelected, isInMonth, isSunday}) => {
  if (isSelected) {
    return 'onPrimary';
  }
  if (!isInMonth) {
    return 'muted';
  }
  return isSunday ? 'danger' : 'text';
};

/** A day of the month grid, with one mark for each scope among its `events`. */
const DayCell = ({
  date,
  events,
  isSunday,
  isInMonth,
  isToday,
  isSelected,
  onSelect,
}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const {formatCalendarDate} = useFormatters();
  const scopes = [...new Set(events.map(({scope}) => scope))]
    .sort()
    .slice(0, MAX_MARK_COUNT);
  const label = [
    formatCalendarDate(date, DAY_TITLE_FORMAT),
    isToday && t('calendar.today'),
    events.length > 0 && t('calendar.eventCount', {count: events.length}),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      onPress={() => onSelect(date)}
      style={styles.cell}>
      <View
        style={[
          styles.circle,
          isToday && styles.today,
          isSelected && styles.selected,
        ]}>
        <Typography
          variant={isSelected || isToday ? 'bodyStrong' : 'body'}
          color={getNumberColor({isSelected, isInMonth, isSunday})}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={!isInMonth && styles.outsideNumber}>
          {Number(date.slice(-2))}
        </Typography>
      </View>
      <View style={styles.marks}>
        {scopes.map(scope => (
          <View
            key={scope}
            style={[
              styles.mark,
              scope === 'department' && styles.departmentMark,
              {backgroundColor: colors[describeScope(t, scope).markColor]},
            ]}
          />
        ))}
      </View>
    </Touchable>
  );
};

export default memo(DayCell);

const useStyles = createThemedStyles(colors => ({
  cell: {
    flex: 1,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CIRCLE_SIZE / 2,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  today: {borderColor: colors.primary},
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
  // A paler color than `muted` would miss the contrast minimum.
  outsideNumber: {fontSize: 12},
  marks: {flexDirection: 'row', height: MARK_SIZE, gap: 3},
  mark: {width: MARK_SIZE, height: MARK_SIZE, borderRadius: RADIUS.round},
  // The shape tells the scopes apart without color.
  departmentMark: {width: MARK_SIZE * 2},
}));
