import {View} from 'react-native';
import {RADIUS, SPACING} from '../theme/tokens';
import {createThemedStyles} from '../theme/useTheme';
import Row from './Row';
import Touchable from './Touchable';
import Typography from './Typography';

/** A surface with an optional `title` and `action`. With `onPress` it takes Touchable's props. */
const Card = ({title, action, isList, style, children, ...containerProps}) => {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, isList && styles.list, style]}
      {...containerProps}>
      {title && (
        <Row>
          <Typography role="heading" variant="rowTitle" style={styles.title}>
            {title}
          </Typography>
          {action && <View style={styles.action}>{action}</View>}
        </Row>
      )}
      {children}
    </Container>
  );
};

export default Card;

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  list: {gap: 0, paddingVertical: 0},
  title: {flex: 1},
  // The 44-point target overlaps the padding instead of making the row taller.
  action: {marginVertical: -SPACING.md, marginRight: -SPACING.sm},
}));
