import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useKeyboardVisibility} from './useKeyboardVisibility';

/** The bottom safe-area inset, or 0 while the keyboard covers that area. */
export const useBottomInset = () => {
  const {bottom} = useSafeAreaInsets();
  return useKeyboardVisibility() ? 0 : bottom;
};
