import ErrorState from './ErrorState';
import ScrollContent from './ScrollContent';
import Skeleton from './Skeleton';

/** Renders `children(data)` for an RTK Query result, or its loading or error state. Data outlasts a failed refresh. */
const QueryContent = ({
  query: {currentData, error, isFetching, refetch},
  children,
}) => {
  if (currentData !== undefined) {
    return children(currentData);
  }
  return (
    <ScrollContent>
      {error && !isFetching ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <Skeleton />
      )}
    </ScrollContent>
  );
};

export default QueryContent;
