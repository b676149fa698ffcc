import {StyleSheet} from 'react-native';
import {TOUCH_TARGET} from '../theme/tokens';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({
  icon,
  size = 24,
  color = 'secondary',
  isDisabled,
  style,
  ...touchableProps
}) => (
  <Touchable
    isDisabled={isDisabled}
    style={[styles.button, isDisabled && styles.disabled, style]}
    {...touchableProps}>
    <Icon name={icon} size={size} color={color} />
  </Touchable>
);

export default IconButton;

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: {opacity: 0.35},
});
