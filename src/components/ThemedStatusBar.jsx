import {use} from 'react';
import {StatusBar} from 'react-native';
import {ColorSchemeContext} from '../theme/useTheme';

/** The status bar of a screen without the dark header, where the app's light icons would be invisible. */
const ThemedStatusBar = () => (
  <StatusBar
    barStyle={
      use(ColorSchemeContext) === 'light' ? 'dark-content' : 'light-content'
    }
  />
);

export default ThemedStatusBar;
