import {Linking} from 'react-native';

export const linking = {
  openUrl: url => Linking.openURL(url),
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe: listener => {
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
