import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSelector} from 'react-redux';
import Icon from '../../../../components/Icon';
import Notice from '../../../../components/Notice';
import Row from '../../../../components/Row';
import Touchable from '../../../../components/Touchable';
import Typography from '../../../../components/Typography';
import {selectConnectionStatus} from '../../../../redux/connectionSlice';
import {RADIUS, SPACING, TOUCH_TARGET} from '../../../../theme/tokens';
import {createThemedStyles} from '../../../../theme/useTheme';
import {isSameLine} from './lineRules';

const ICONS = {default: 'star-outline', recent: 'time-outline'};
const MAX_NAME_COUNT = 3;

/** The names of a short line, or the first and last around the count of those between. */
const summarizeNames = names =>
  (names.length > MAX_NAME_COUNT
    ? [names[0], `+${names.length - 2}`, names.at(-1)]
    : names
  ).join(' → ');

/** Chips that each replace `line` with the form's default line or a recent one. */
const SuggestedLines = ({suggestions, line, onSelect}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const isOffline = useSelector(selectConnectionStatus) === 'offline';

  const renderChip = ({kind, members}, index) => {
    const names = members.map(({name}) => name);
    const isSelected = isSameLine(members, line);
    const color = isSelected ? 'onPrimary' : 'secondary';
    return (
      <Touchable
        key={index}
        label={t(`directory.picker.suggestions.${kind}`, {
          names: names.join(', '),
        })}
        aria-selected={isSelected}
        onPress={() => onSelect(members)}
        style={styles.target}>
        <Row gap="xs" style={[styles.chip, isSelected && styles.selected]}>
          <Icon name={ICONS[kind]} size={14} color={color} />
          <Typography variant="label" color={color}>
            {summarizeNames(names)}
          </Typography>
        </Row>
      </Touchable>
    );
  };

  return (
    <>
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.chips}>
          {suggestions.map(renderChip)}
        </ScrollView>
      )}
      {isOffline && (
        <View style={styles.notice}>
          <Notice tone="warning" message={t('directory.picker.offline')} />
        </View>
      )}
    </>
  );
};

export default SuggestedLines;

const useStyles = createThemedStyles(colors => ({
  // The chips scroll to the screen's edges, past the list's padding.
  scroller: {
    marginHorizontal: -SPACING.lg,
    marginTop: -SPACING.sm,
    marginBottom: SPACING.sm,
  },
  chips: {gap: SPACING.sm, paddingHorizontal: SPACING.lg},
  target: {minHeight: TOUCH_TARGET, justifyContent: 'center'},
  chip: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
  notice: {marginBottom: SPACING.md},
}));
