import {Pressable, StyleSheet} from 'react-native';

/** The base of every control. `label` is what a screen reader speaks. */
const Touchable = ({
  label,
  role = 'button',
  isDisabled = false,
  onPress,
  style,
  ...pressableProps
}) => (
  <Pressable
    role={role}
    aria-label={label}
    aria-disabled={isDisabled}
    disabled={isDisabled}
    onPress={() => onPress()}
    style={({pressed}) => [style, pressed && styles.pressed]}
    {...pressableProps}
  />
);

export default Touchable;

const styles = StyleSheet.create({pressed: {opacity: 0.6}});
