import {act} from '@testing-library/react-native';
import {getList} from './user';

/** Refreshes the list in front, and resolves when it has no request in progress. */
export const refreshList = () =>
  act(() => getList().props.refreshControl.props.onRefresh());
