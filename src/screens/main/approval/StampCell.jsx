import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Touchable from '../../../components/Touchable';
import Typography from '../../../components/Typography';
import {useFormatters} from '../../../hooks/useFormatters';
import {COMPACT_FONT_SCALE, SPACING} from '../../../theme/tokens';
import {createThemedStyles} from '../../../theme/useTheme';
import Stamp from './Stamp';

/** One cell of the stamp table. With `onOpenMember` it is a button. */
const StampCell = ({
  cell: {member, roleLabel, kind, actedAt},
  width,
  isFirst,
  onOpenMember,
}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatMonthDay} = useFormatters();
  const date = actedAt ? formatMonthDay(actedAt) : '';
  const stateLabel = t(`approval.steps.${kind}`, {defaultValue: ''});
  const textProps = {
    isCentered: true,
    maxFontSizeMultiplier: COMPACT_FONT_SCALE,
  };
  const spokenParts = [member.name, roleLabel, stateLabel || kind, date];
  const label = spokenParts.filter(Boolean).join(', ');
  const style = [{width}, !isFirst && styles.separated];
  const content = (
    <>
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
        {/* A state that has no stamp shows as the server sent it. */}
        {!stateLabel && (
          <Typography variant="caption" color="secondary" {...textProps}>
            {kind}
          </Typography>
        )}
        <Typography variant="caption" color="muted" {...textProps}>
          {date}
        </Typography>
      </View>
    </>
  );
  return onOpenMember ? (
    <Touchable label={label} onPress={() => onOpenMember(member)} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={style}>
      {content}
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
