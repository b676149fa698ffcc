import {useEffect, useState} from 'react';
import {usePlatform} from '../../hooks/useServices';

const SECOND_MS = 1000;

/** Counts down from `durationSec`, starting at mount and again on `restart`. */
export const useCooldown = durationSec => {
  const {clock} = usePlatform();
  const [{startTime, currentTime}, setTimes] = useState(() => ({
    startTime: clock.now(),
    currentTime: clock.now(),
  }));
  const remainingSec = Math.max(
    0,
    durationSec - Math.floor((currentTime - startTime) / SECOND_MS),
  );

  useEffect(() => {
    return remainingSec > 0
      ? clock.startTimer(
          () => setTimes({startTime, currentTime: clock.now()}),
          SECOND_MS,
        )
      : undefined;
  }, [clock, startTime, currentTime, remainingSec]);

  return {
    remainingSec,
    restart: () => setTimes({startTime: clock.now(), currentTime: clock.now()}),
  };
};
