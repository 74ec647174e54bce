import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

/** For a server `query` that has nothing to show: its error, a skeleton, or the empty state in `children`. */
export default function QueryPlaceholder({
  query,
  shape,
  count,
  isCompact,
  children = null,
}) {
  if (query.error) {
    return (
      <ErrorState
        error={query.error}
        onRetry={query.refetch}
        isCompact={isCompact}
      />
    );
  }
  return query.isPending ? <Skeleton shape={shape} count={count} /> : children;
}
