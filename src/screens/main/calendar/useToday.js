import {useEffect, useReducer} from 'react';
import {useSelector} from 'react-redux';
import {useFormatters} from '../../../hooks/useFormatters';
import {usePlatform} from '../../../hooks/useServices';
import {selectIsAppActive} from '../../../redux/lockSlice';
import {addCalendarDays} from '../../../utils/formatters';
import {getDayStart} from '../../../utils/wallTime';

/** The device's calendar date. It changes at midnight, and on a return to the foreground. */
export const useToday = () => {
  const {clock} = usePlatform();
  const formatters = useFormatters();
  const isAppActive = useSelector(selectIsAppActive);
  const [timerCount, incrementTimerCount] = useReducer(count => count + 1, 0);
  const today = formatters.toCalendarDate(clock.now());

  useEffect(() => {
    const midnight = getDayStart(formatters, addCalendarDays(today, 1));
    return clock.startTimer(incrementTimerCount, midnight - clock.now());
  }, [clock, formatters, today, isAppActive, timerCount]);

  return today;
};
