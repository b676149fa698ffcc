import {View} from 'react-native';
import {RADIUS, SPACING} from '../theme/tokens';
import {createThemedStyles} from '../theme/useTheme';
import Divider from './Divider';

/** One row of a virtualized list whose rows together look like a single card. */
const GroupedRow = ({isFirst, isLast, hasDivider = true, children}) => {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {hasDivider && !isLast && <Divider />}
    </View>
  );
};

export default GroupedRow;

const useStyles = createThemedStyles(colors => ({
  row: {
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
