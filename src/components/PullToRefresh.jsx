import {RefreshControl} from 'react-native';
import {useAsyncTask} from '../hooks/useAsyncTask';
import {useToast} from '../hooks/useToast';
import {useColors} from '../theme/useTheme';

/** A `refreshControl` whose `onRefresh` resolves to `{error?}`. Android passes it the list as a child. */
const PullToRefresh = ({onRefresh, ...controlProps}) => {
  const colors = useColors();
  const {showError} = useToast();
  const refreshTask = useAsyncTask(async () => {
    const {error} = await onRefresh();
    if (error && error.code !== 'cancelled') {
      showError(error);
    }
  });
  return (
    <RefreshControl
      refreshing={refreshTask.isRunning}
      onRefresh={refreshTask.run}
      tintColor={colors.muted}
      {...controlProps}
    />
  );
};

export default PullToRefresh;
