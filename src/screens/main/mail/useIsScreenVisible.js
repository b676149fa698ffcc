import {useIsFocused} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {selectIsAppActive, selectIsLocked} from '../../../redux/lockSlice';

/** Whether the calling screen is focused, in the foreground and not covered by the lock. */
export const useIsScreenVisible = () => {
  const isFocused = useIsFocused();
  const isAppActive = useSelector(selectIsAppActive);
  const isLocked = useSelector(selectIsLocked);
  return isFocused && isAppActive && !isLocked;
};
