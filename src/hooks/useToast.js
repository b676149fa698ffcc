import {useMemo} from 'react';
import Toast from 'react-native-toast-message';
import {useErrorText} from './useErrorText';

/** A toast shows under an open sheet, so a sheet reports its own errors with ErrorNotice. */
export const useToast = () => {
  const describeError = useErrorText();
  return useMemo(
    () => ({
      showSuccess: (title, message) =>
        Toast.show({
          type: 'success',
          text1: title,
          text2: message,
          visibilityTime: 2000,
        }),
      showNotice: (title, actionLabel, onAction) =>
        Toast.show({
          type: 'info',
          text1: title,
          props: {actionLabel, onAction},
          visibilityTime: 6000,
        }),
      showError: error => {
        const {title, message} = describeError(error);
        Toast.show({type: 'error', text1: title, text2: message});
      },
    }),
    [describeError],
  );
};
