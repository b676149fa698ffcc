import {StyleSheet, Text} from 'react-native';
import {MAX_FONT_SCALE, TEXT_VARIANTS} from '../theme/tokens';
import {useColors} from '../theme/useTheme';

/** `variant` names a text style and `color` a theme color. */
const Typography = ({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}) => (
  <Text
    lineBreakStrategyIOS="hangul-word"
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    style={[
      TEXT_VARIANTS[variant],
      {color: useColors()[color]},
      isCentered && styles.centered,
      style,
    ]}
    {...textProps}
  />
);

export default Typography;

const styles = StyleSheet.create({centered: {textAlign: 'center'}});
