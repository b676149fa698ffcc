import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {RADIUS, SPACING} from '../theme/tokens';
import {useColors} from '../theme/useTheme';
import Icon from './Icon';
import Typography from './Typography';

const ICONS = {
  danger: 'alert-circle',
  warning: 'warning',
  info: 'information-circle',
  success: 'checkmark-circle',
  neutral: 'information-circle',
};

/** A tinted message inside a screen or a sheet. */
const Notice = ({tone = 'info', title, message}) => {
  useAnnouncement([title, message].filter(Boolean).join(' '));
  return (
    <View
      accessible
      role="alert"
      style={[styles.notice, {backgroundColor: useColors()[`${tone}Tint`]}]}>
      <Icon name={ICONS[tone]} size={18} color={tone} />
      <View style={styles.text}>
        {title ? (
          <Typography variant="label" color={tone}>
            {title}
          </Typography>
        ) : null}
        {message ? (
          <Typography variant="secondary" color={tone}>
            {message}
          </Typography>
        ) : null}
      </View>
    </View>
  );
};

export default Notice;

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
  },
  text: {flex: 1, gap: 2},
});
