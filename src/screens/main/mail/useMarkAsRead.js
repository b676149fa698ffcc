import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {markMessageRead} from '../../../api/mailApi';
import {selectIsOnline} from '../../../redux/connectionSlice';
import {useIsScreenVisible} from './useIsScreenVisible';

/** Marks `message` as read once it has loaded, the user can see it and the server is reachable. */
export const useMarkAsRead = message => {
  const dispatch = useDispatch();
  const isVisible = useIsScreenVisible();
  const isOnline = useSelector(selectIsOnline);

  useEffect(() => {
    if (message && isVisible && isOnline) {
      dispatch(markMessageRead(message));
    }
  }, [message, isVisible, isOnline, dispatch]);
};
