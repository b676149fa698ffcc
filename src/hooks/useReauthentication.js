import {useRef, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectPolicy} from '../redux/serverProfileSlice';

/**
 * `runVerified(task)` runs `task` at once, or, when the policy asks for it, after
 * the identity check of the ReauthenticatedSheet that is given `onVerified`. One
 * verification lasts while the calling component stays mounted.
 */
export const useReauthentication = () => {
  const isRequired = useSelector(state => selectPolicy(state).reauthOnApproval);
  const [waitingTask, setWaitingTask] = useState(null);
  const isVerifiedRef = useRef(false);

  const runWaitingTask = () => {
    isVerifiedRef.current = true;
    setWaitingTask(null);
    waitingTask();
  };

  return {
    runVerified: task =>
      isRequired && !isVerifiedRef.current
        ? setWaitingTask(() => task)
        : task(),
    onVerified: waitingTask && runWaitingTask,
  };
};
