import {View} from 'react-native';
import BrandMark from '../../components/BrandMark';
import {createThemedStyles} from '../../theme/useTheme';

/** Continues the native launch screen while storage opens or is wiped. */
const LaunchScreen = () => (
  <View style={useStyles().screen}>
    <BrandMark size={96} />
  </View>
);

export default LaunchScreen;

const useStyles = createThemedStyles(colors => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.headerStart,
  },
}));
