import {useIsFocused} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {selectIsInUse} from '../../../redux/lockSlice';

/** Whether the calling screen is focused, in the foreground and not covered by the lock. */
export const useIsScreenVisible = () => {
  const isFocused = useIsFocused();
  return useSelector(selectIsInUse) && isFocused;
};
