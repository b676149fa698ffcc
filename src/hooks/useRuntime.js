import {useCallback, useEffect, useState} from 'react';
import {startRuntime} from '../redux/startRuntime';

/** Starts the runtime. A locked iPhone rejects keychain reads, so a failure is retried when the app is active again. */
export const useRuntime = platform => {
  const [{runtime, hasFailed, attemptNumber}, setState] = useState({
    runtime: null,
    hasFailed: false,
    attemptNumber: 1,
  });

  const retry = useCallback(
    () =>
      setState(previous => ({
        runtime: null,
        hasFailed: false,
        attemptNumber: previous.attemptNumber + 1,
      })),
    [],
  );

  useEffect(() => {
    const startup = startRuntime(platform).catch(() => startRuntime(platform));
    startup.then(
      startedRuntime =>
        setState({runtime: startedRuntime, hasFailed: false, attemptNumber}),
      () => setState({runtime: null, hasFailed: true, attemptNumber}),
    );
    return () => {
      startup.then(
        ({stop}) => stop(),
        () => {},
      );
    };
  }, [platform, attemptNumber]);

  useEffect(
    () =>
      hasFailed
        ? platform.appState.subscribe(state => state === 'active' && retry())
        : undefined,
    [platform, hasFailed, retry],
  );

  return {runtime, hasFailed, retry};
};
