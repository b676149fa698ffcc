import {KeyboardAvoidingView, View} from 'react-native';
import {createThemedStyles} from '../theme/useTheme';

/** The root of a screen. It keeps its content, a BottomBar included, above the keyboard. */
const Screen = ({children}) => {
  const styles = useStyles();
  return (
    // With edge-to-edge Android does not resize the window, so both platforms need the padding.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={styles.screen}>{children}</View>
    </KeyboardAvoidingView>
  );
};

export default Screen;

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
}));
