import { syncNow, useSyncStore } from '../../store/syncStore';
import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

/** For a list of cached records that has no rows: `children` is its empty state, once the first sync is done. */
export default function SyncedPlaceholder({ shape, count, children }) {
  const hasSnapshot = useSyncStore(state => state.hasSnapshot);
  const isOnline = useSyncStore(state => state.isOnline);
  const lastPullError = useSyncStore(state => state.lastPullError);
  if (hasSnapshot) {
    return children;
  }
  if (lastPullError || !isOnline) {
    return (
      <ErrorState
        error={lastPullError ?? { code: 'network' }}
        onRetry={syncNow}
      />
    );
  }
  return <Skeleton shape={shape} count={count} />;
}
