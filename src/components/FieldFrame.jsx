import {View} from 'react-native';
import {BUTTON_HEIGHT, RADIUS, SPACING} from '../theme/tokens';
import {createThemedStyles} from '../theme/useTheme';
import FieldError from './FieldError';
import Row from './Row';
import Typography from './Typography';

/** The label, box, error and counter around an input. */
const FieldFrame = ({
  label,
  isRequired,
  isFocused,
  error,
  counter,
  children,
}) => {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      {label ? (
        <Typography aria-hidden variant="label" color="secondary">
          {isRequired ? `${label} *` : label}
        </Typography>
      ) : null}
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}>
        {children}
      </View>
      {error || counter ? (
        <Row>
          {error ? <FieldError message={error} /> : null}
          {counter ? (
            <Typography
              variant="secondary"
              color="muted"
              style={styles.counter}>
              {counter}
            </Typography>
          ) : null}
        </Row>
      ) : null}
    </View>
  );
};

export default FieldFrame;

const useStyles = createThemedStyles(colors => ({
  field: {gap: SPACING.sm - 2},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: BUTTON_HEIGHT,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  focused: {borderColor: colors.primary},
  invalid: {borderColor: colors.danger},
  counter: {marginLeft: 'auto'},
}));
