import {useRef, useState} from 'react';

/**
 * Wraps an asynchronous `task` for a button: `run` ignores calls while it is
 * running, and a rejection becomes `error` unless the request was cancelled.
 */
export const useAsyncTask = task => {
  const [state, setState] = useState({isRunning: false, error: null});
  // State is too late for two taps within one frame.
  const isRunningRef = useRef(false);

  const run = async (...parameters) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setState({isRunning: true, error: null});
    let error = null;
    try {
      await task(...parameters);
    } catch (reason) {
      error = reason.code === 'cancelled' ? null : reason;
    }
    isRunningRef.current = false;
    setState({isRunning: false, error});
  };

  return {
    ...state,
    run,
    clearError: () =>
      setState(previous =>
        previous.error ? {...previous, error: null} : previous,
      ),
  };
};
