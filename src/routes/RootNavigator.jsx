import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectSessionStatus} from '../redux/sessionSlice';
import LaunchScreen from '../screens/auth/LaunchScreen';
import LockSetupScreen from '../screens/auth/LockSetupScreen';
import {useColors} from '../theme/useTheme';
import SignedInNavigator from './SignedInNavigator';
import SignInNavigator from './SignInNavigator';

const CONTENT_BY_STATUS = {
  signedOut: SignInNavigator,
  ending: LaunchScreen,
  needsLockSetup: LockSetupScreen,
  signedIn: SignedInNavigator,
};

const RootNavigator = () => {
  const status = useSelector(selectSessionStatus);
  const {background} = useColors();
  const theme = useMemo(
    () => ({...DefaultTheme, colors: {...DefaultTheme.colors, background}}),
    [background],
  );
  const Content = CONTENT_BY_STATUS[status];
  return (
    // The key discards the routes and parameters of the previous session.
    <NavigationContainer key={status} theme={theme}>
      <Content />
    </NavigationContainer>
  );
};

export default RootNavigator;
