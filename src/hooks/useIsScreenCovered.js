import {NavigationContext} from '@react-navigation/native';
import {useCallback, useContext, useSyncExternalStore} from 'react';

/** Whether another screen is in front of this one. Unlike useIsFocused, it also works outside a navigator. */
export const useIsScreenCovered = () => {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    listener => {
      const unsubscribers = ['focus', 'blur'].map(event =>
        navigation?.addListener(event, listener),
      );
      return () => unsubscribers.forEach(unsubscribe => unsubscribe?.());
    },
    [navigation],
  );
  return useSyncExternalStore(
    subscribe,
    () => navigation?.isFocused() === false,
  );
};
