import ErrorState from './ErrorState';
import RefreshFailure from './RefreshFailure';
import ScrollContent from './ScrollContent';
import Skeleton from './Skeleton';

/** Renders `children(data)` for an RTK Query result, or its loading or error state. Data outlasts a failed refresh. */
const QueryContent = ({
  query: {currentData, error, isFetching, refetch},
  children,
}) => {
  const settledError = isFetching ? undefined : error;
  if (currentData === undefined) {
    return (
      <ScrollContent>
        {settledError ? (
          <ErrorState error={settledError} onRetry={refetch} />
        ) : (
          <Skeleton />
        )}
      </ScrollContent>
    );
  }
  return (
    <>
      <RefreshFailure error={settledError} onRetry={refetch} />
      {children(currentData)}
    </>
  );
};

export default QueryContent;
