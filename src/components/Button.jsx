import {ActivityIndicator, View} from 'react-native';
import {BUTTON_HEIGHT, RADIUS, SPACING, TOUCH_TARGET} from '../theme/tokens';
import {createThemedStyles, useColors} from '../theme/useTheme';
import Icon from './Icon';
import Touchable from './Touchable';
import Typography from './Typography';

const VARIANTS = {
  primary: {container: 'primary', color: 'onPrimary'},
  secondary: {container: 'outline', color: 'text'},
  danger: {container: 'danger', color: 'onBadge'},
  dangerOutline: {container: 'outline', color: 'danger'},
  text: {container: 'plain', color: 'secondary'},
  link: {container: 'plain', color: 'info'},
  primaryOnHeader: {container: 'light', color: 'headerStart'},
  onHeader: {container: 'plain', color: 'onHeader'},
};

const Button = ({
  label,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
  onPress,
  style,
}) => {
  const styles = useStyles();
  const colors = useColors();
  const {container, color} = VARIANTS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[container],
        isDisabled && styles.disabled,
        style,
      ]}>
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Typography
          variant={container === 'plain' ? 'bodyStrong' : 'rowTitle'}
          color={color}
          isCentered
          maxFontSizeMultiplier={1.6}
          style={styles.label}>
          {label}
        </Typography>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
      </View>
      {isLoading && (
        <ActivityIndicator
          aria-hidden
          color={colors[color]}
          style={styles.spinner}
        />
      )}
    </Touchable>
  );
};

export default Button;

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: BUTTON_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  primary: {backgroundColor: colors.primary},
  light: {backgroundColor: colors.onHeader},
  danger: {backgroundColor: colors.dangerButton},
  outline: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  plain: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: SPACING.sm,
  },
  disabled: {opacity: 0.4},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: {flexShrink: 1},
  hidden: {opacity: 0},
  spinner: {position: 'absolute', alignSelf: 'center'},
}));
