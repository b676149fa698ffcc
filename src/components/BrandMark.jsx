import {View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {useColors} from '../theme/useTheme';

/** The app's mark: a double ring around a check. */
const BrandMark = ({size = 64, color = 'onHeader'}) => (
  <View aria-hidden>
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <G
        fill="none"
        stroke={useColors()[color]}
        strokeLinecap="round"
        strokeLinejoin="round">
        <Circle cx="32" cy="32" r="29.5" strokeWidth="4" />
        <Circle cx="32" cy="32" r="22.5" strokeWidth="1.5" />
        <Path d="M21 33l8 8 15-17" strokeWidth="5" />
      </G>
    </Svg>
  </View>
);

export default BrandMark;
