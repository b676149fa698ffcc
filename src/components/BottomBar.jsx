import {View} from 'react-native';
import {useBottomInset} from '../hooks/useBottomInset';
import {SPACING} from '../theme/tokens';
import {createThemedStyles} from '../theme/useTheme';
import Typography from './Typography';

/** Holds a screen's main action. `hint` says why it is disabled. */
const BottomBar = ({hint, children}) => (
  <View
    style={[
      useStyles().bar,
      {paddingBottom: Math.max(useBottomInset() + SPACING.xs, SPACING.md)},
    ]}>
    {hint ? (
      <Typography variant="secondary" color="muted" isCentered>
        {hint}
      </Typography>
    ) : null}
    {children}
  </View>
);

export default BottomBar;

const useStyles = createThemedStyles(colors => ({
  bar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
