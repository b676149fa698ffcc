import {FlatList, StyleSheet} from 'react-native';
import {SPACING} from '../theme/tokens';
import ErrorState from './ErrorState';
import NextPageStatus from './NextPageStatus';
import PullToRefresh from './PullToRefresh';
import RefreshFailure from './RefreshFailure';
import Skeleton from './Skeleton';

const getItemId = item => item.id;

/** A virtualized list for `usePagedList`, with its loading, empty, error and paging states. */
const PagedList = ({
  pagedList,
  emptyState,
  contentContainerStyle,
  ...listProps
}) => {
  const {list, items, error, retry, restart, hasNextPage, nextPageTask} =
    pagedList;

  const loadNextPage = () => {
    if (hasNextPage && !nextPageTask.error) {
      nextPageTask.run();
    }
  };
  const pendingState = error ? (
    <ErrorState error={error} onRetry={retry} />
  ) : (
    <Skeleton />
  );

  return (
    <>
      <RefreshFailure error={list ? error : undefined} onRetry={retry} />
      <FlatList
        data={items}
        keyExtractor={getItemId}
        ListEmptyComponent={list ? emptyState : pendingState}
        ListFooterComponent={
          hasNextPage ? <NextPageStatus task={nextPageTask} /> : null
        }
        refreshControl={<PullToRefresh onRefresh={restart} />}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1.5}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.content, contentContainerStyle]}
        {...listProps}
      />
    </>
  );
};

export default PagedList;

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
