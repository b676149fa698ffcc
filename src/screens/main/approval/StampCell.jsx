import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Typography from '../../../components/Typography';
import {useFormatters} from '../../../hooks/useFormatters';
import {COMPACT_FONT_SCALE, SPACING} from '../../../theme/tokens';
import {createThemedStyles} from '../../../theme/useTheme';
import Stamp from './Stamp';

const StampCell = ({
  cell: {member, roleLabel, kind, actedAt},
  width,
  isFirst,
}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatMonthDay} = useFormatters();
  const date = actedAt ? formatMonthDay(actedAt) : '';
  const textProps = {
    isCentered: true,
    maxFontSizeMultiplier: COMPACT_FONT_SCALE,
  };
  const spokenParts = [
    member.name,
    roleLabel,
    t(`approval.steps.${kind}`, {defaultValue: kind}),
    date,
  ];
  return (
    <View
      accessible
      aria-label={spokenParts.filter(Boolean).join(', ')}
      style={[{width}, !isFirst && styles.separated]}>
      <View style={styles.heading}>
        <Typography
          variant="caption"
          color="secondary"
          numberOfLines={1}
          {...textProps}>
          {roleLabel || ' '}
        </Typography>
      </View>
      <View
        style={[
          styles.content,
          ['mine', 'current'].includes(kind) && styles.current,
        ]}>
        <Stamp kind={kind} />
        <Typography
          variant="captionStrong"
          numberOfLines={2}
          style={styles.name}
          {...textProps}>
          {member.name}
        </Typography>
        <Typography variant="caption" color="muted" {...textProps}>
          {date}
        </Typography>
      </View>
    </View>
  );
};

export default StampCell;

const useStyles = createThemedStyles(colors => ({
  separated: {borderLeftWidth: 1, borderColor: colors.border},
  heading: {
    paddingHorizontal: 2,
    paddingVertical: 5,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: SPACING.sm,
  },
  current: {backgroundColor: colors.currentStep},
  name: {marginTop: SPACING.xs},
}));
