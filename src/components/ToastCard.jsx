import {View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {COMPACT_FONT_SCALE, RADIUS, SPACING} from '../theme/tokens';
import {createThemedStyles} from '../theme/useTheme';
import Button from './Button';
import IconTile from './IconTile';
import Row from './Row';
import Typography from './Typography';

const APPEARANCES = {
  success: {icon: 'checkmark', tone: 'success'},
  error: {icon: 'alert', tone: 'danger'},
  info: {icon: 'notifications', tone: 'info'},
};

const ToastCard = ({
  type,
  isVisible,
  text1: title,
  text2: message,
  props: {actionLabel, onAction},
  hide,
}) => {
  const styles = useStyles();
  useAnnouncement(isVisible && title);
  const runAction = () => {
    hide();
    onAction();
  };
  return (
    // The library keeps a hidden toast mounted, off the screen.
    <Row gap="md" aria-hidden={!isVisible} style={styles.card}>
      <IconTile isRound size={32} {...APPEARANCES[type]} />
      <View style={styles.text}>
        <Typography
          variant="bodyStrong"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {title}
        </Typography>
        {message ? (
          <Typography
            variant="secondary"
            color="secondary"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {message}
          </Typography>
        ) : null}
      </View>
      {onAction && (
        <Button variant="link" label={actionLabel} onPress={runAction} />
      )}
    </Row>
  );
};

export default ToastCard;

const useStyles = createThemedStyles(colors => ({
  card: {
    alignSelf: 'stretch',
    minHeight: 56,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.toast,
    boxShadow: `0 6px 20px ${colors.floatingShadow}`,
  },
  text: {flex: 1},
}));
