import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {usePlatform} from '../../../hooks/useServices';
import {selectIsOnline} from '../../../redux/connectionSlice';
import {selectProfile} from '../../../redux/serverProfileSlice';
import {useIsScreenVisible} from './useIsScreenVisible';

export const POLL_INTERVAL_MS = 30 * 1000;

/** For a server without events, calls `refetch` when the inbox becomes visible, then at each interval. */
export const useInboxPolling = refetch => {
  const {clock} = usePlatform();
  const isVisible = useIsScreenVisible();
  const isOnline = useSelector(selectIsOnline);
  const hasEvents = useSelector(state => selectProfile(state).eventsEnabled);
  const shouldPoll = isVisible && isOnline && !hasEvents;

  useEffect(() => {
    if (!shouldPoll) {
      return undefined;
    }
    let cancelTimer;
    const pollInbox = () => {
      refetch();
      cancelTimer = clock.startTimer(pollInbox, POLL_INTERVAL_MS);
    };
    pollInbox();
    return () => cancelTimer();
  }, [shouldPoll, refetch, clock]);
};
