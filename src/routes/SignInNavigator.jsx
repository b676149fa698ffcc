import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useSelector} from 'react-redux';
import {ROUTES} from '../config/routes';
import {selectProfile} from '../redux/serverProfileSlice';
import ServerSetupScreen from '../screens/auth/ServerSetupScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import TwoFactorScreen from '../screens/auth/TwoFactorScreen';
import {useStackOptions} from './useStackOptions';

const Stack = createNativeStackNavigator();

const SignInNavigator = () => {
  const hasProfile = useSelector(state => selectProfile(state) !== null);
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      {hasProfile ? (
        <>
          <Stack.Screen name={ROUTES.signIn} component={SignInScreen} />
          <Stack.Screen name={ROUTES.twoFactor} component={TwoFactorScreen} />
        </>
      ) : (
        <Stack.Screen name={ROUTES.serverSetup} component={ServerSetupScreen} />
      )}
    </Stack.Navigator>
  );
};

export default SignInNavigator;
