import {View} from 'react-native';
import {RADIUS, SPACING} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/useTheme';
import Divider from '../Divider';

// Deeper levels share one indent, which leaves room for a name on a narrow phone.
const MAX_INDENTED_DEPTH = 4;

/** One row's slice of the card that a virtualized list draws. */
const DirectoryCell = ({isFirst, isLast, hasDivider, depth = 0, children}) => {
  const styles = useStyles();
  const paddingLeft = Math.min(depth, MAX_INDENTED_DEPTH) * SPACING.lg;
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {hasDivider && !isFirst && <Divider />}
      <View style={{paddingLeft}}>{children}</View>
    </View>
  );
};

export default DirectoryCell;

const useStyles = createThemedStyles(colors => ({
  cell: {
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
