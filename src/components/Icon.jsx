import Ionicons from '@react-native-vector-icons/ionicons/static';
import {useColors} from '../theme/useTheme';

/** A decorative Ionicon. `color` names a theme color. */
const Icon = ({name, size = 20, color = 'text', style}) => (
  <Ionicons
    aria-hidden
    name={name}
    size={size}
    color={useColors()[color]}
    style={style}
  />
);

export default Icon;
