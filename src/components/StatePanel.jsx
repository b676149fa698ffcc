import {View} from 'react-native';
import {RADIUS, SPACING} from '../theme/tokens';
import {createThemedStyles} from '../theme/useTheme';
import Icon from './Icon';
import Typography from './Typography';

/** The centered panel of an empty, failed or unavailable screen. `children` are its actions. */
const StatePanel = ({icon, illustration, title, message, children}) => {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <View style={styles.tile}>
        {illustration ?? <Icon name={icon} size={36} color="muted" />}
      </View>
      <Typography role="heading" variant="heading" isCentered>
        {title}
      </Typography>
      {message ? (
        <Typography color="secondary" isCentered>
          {message}
        </Typography>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
};

export default StatePanel;

const useStyles = createThemedStyles(colors => ({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xxl,
  },
  tile: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.sheet + 4,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  actions: {minWidth: 128, gap: SPACING.sm, marginTop: SPACING.sm},
}));
