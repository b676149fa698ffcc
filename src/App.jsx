import {useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import ErrorBoundary from './components/ErrorBoundary';
import FailureScreen from './components/FailureScreen';
import LocaleProvider from './components/LocaleProvider';
import {
  ReducedMotionContext,
  useReducedMotionSetting,
} from './hooks/useReducedMotion';
import {useRuntime} from './hooks/useRuntime';
import {ServicesContext} from './hooks/useServices';
import {createI18n} from './i18n/createI18n';
import {resolveLanguage} from './i18n/languages';
import LockGate from './routes/LockGate';
import RootNavigator from './routes/RootNavigator';
import LaunchScreen from './screens/auth/LaunchScreen';
import {ColorSchemeContext} from './theme/useTheme';

/** `platform` holds everything that needs a device. An entry point builds it. */
const App = ({platform}) => {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const isMotionReduced = useReducedMotionSetting();
  const [i18n] = useState(() =>
    createI18n(resolveLanguage('system', platform.locale.getLanguageTag())),
  );
  const {runtime, hasFailed, retry} = useRuntime(platform);

  const renderContent = () => {
    if (!runtime) {
      return hasFailed ? (
        <FailureScreen textKey="common.launchFailure" onRetry={retry} />
      ) : (
        <LaunchScreen />
      );
    }
    return (
      <Provider store={runtime.store}>
        <ServicesContext value={runtime.services}>
          <LocaleProvider>
            <ErrorBoundary>
              <LockGate>
                <RootNavigator />
              </LockGate>
            </ErrorBoundary>
          </LocaleProvider>
        </ServicesContext>
      </Provider>
    );
  };

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <ColorSchemeContext value={colorScheme}>
            <ReducedMotionContext value={isMotionReduced}>
              <StatusBar barStyle="light-content" />
              {renderContent()}
            </ReducedMotionContext>
          </ColorSchemeContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;

const styles = StyleSheet.create({root: {flex: 1}});
