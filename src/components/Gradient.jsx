import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useColors} from '../theme/useTheme';

const DIRECTIONS = {
  horizontal: {x1: 0, y1: 0, x2: 1, y2: 0},
  vertical: {x1: 0.35, y1: 0.25, x2: 0.65, y2: 1.05},
};

/** A View on the charcoal gradient. */
const Gradient = ({
  direction = 'horizontal',
  style,
  children,
  ...viewProps
}) => {
  const colors = useColors();
  const gradientId = useId();
  return (
    <View style={[{backgroundColor: colors.headerStart}, style]} {...viewProps}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 1 1"
          preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} {...DIRECTIONS[direction]}>
              <Stop offset="0" stopColor={colors.headerStart} />
              <Stop offset="1" stopColor={colors.headerEnd} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
};

export default Gradient;
