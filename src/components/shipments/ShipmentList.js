import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { memo, useEffect, useMemo, useRef } from 'react';
import { LIMITS } from '../../domain/rules';
import { hasCriteria } from '../../domain/shipmentFilter';
import { useTranslation } from '../../i18n';
import { useHasShipments, useTotalMatchCount } from '../../store/shipments';
import { syncNow } from '../../store/syncStore';
import AppText from '../AppText';
import Fab from '../Fab';
import Banner from '../feedback/Banner';
import EmptyState from '../feedback/EmptyState';
import NoResults from '../feedback/NoResults';
import Skeleton from '../feedback/Skeleton';
import SyncBanner from '../feedback/SyncBanner';
import SyncedPlaceholder from '../feedback/SyncedPlaceholder';
import List from '../layout/List';
import SectionTitle from '../layout/SectionTitle';
import ShipmentCard from './ShipmentCard';
import ShipmentFilters from './ShipmentFilters';
import useOlderShipments from './useOlderShipments';
import useOpenShipment from './useOpenShipment';

const HISTORY_HEADING = { id: 'history-heading' };
const HISTORY_VALUES = { dayCount: LIMITS.cacheDays };

const getItemType = row => (row === HISTORY_HEADING ? 'heading' : 'shipment');

function MatchCount({ totalCount, loadedCount, hasMore }) {
  const { t } = useTranslation();
  return (
    <SectionTitle accessibilityLiveRegion="polite">
      {hasMore && totalCount === undefined
        ? t('shipments.moreThan', { loadedCount })
        : t('common.shipmentCount', { count: totalCount ?? loadedCount })}
    </SectionTitle>
  );
}

function HistoryNote({ history }) {
  const { t } = useTranslation();
  if (history.hasFailed) {
    return (
      <Banner
        icon={RefreshCw}
        message={t('shipments.historyFailed')}
        onPress={history.retry}
      />
    );
  }
  if (history.needsConnection) {
    return (
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('shipments.historyOffline', HISTORY_VALUES)}
      </AppText>
    );
  }
  return null;
}

function Placeholder({ isBranchEmpty, isLoading, onCreate, onClear }) {
  const { t } = useTranslation();
  if (isBranchEmpty) {
    return (
      <EmptyState
        title={t('shipments.empty')}
        message={t('shipments.emptyHint')}
        action={{
          label: t('shipments.newShipment'),
          icon: Plus,
          onPress: onCreate,
        }}
      />
    );
  }
  return isLoading ? (
    <Skeleton shape="card" count={3} />
  ) : (
    <NoResults onClear={onClear} />
  );
}

/**
 * The filters, the cached `shipments` that match `filter`, and the older matches from the server.
 * Older shipments are closed, so they take no part in a selection.
 */
function ShipmentList({
  shipments,
  filter,
  isSelecting,
  selectedIds,
  onToggle,
  onFilterChange,
  onFilterClear,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listRef = useRef(null);
  const history = useOlderShipments(filter, {
    hasCachedMatches: shipments.length > 0,
  });
  const rows = useMemo(
    () =>
      history.items.length > 0
        ? shipments.concat(HISTORY_HEADING, history.items)
        : shipments,
    [shipments, history.items],
  );
  const matchCount = shipments.length + history.items.length;
  const totalCount = useTotalMatchCount(filter, shipments);
  const isFiltered = hasCriteria(filter);
  const isBranchEmpty = !useHasShipments() && !isFiltered && matchCount === 0;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  const openShipment = useOpenShipment();
  const openForm = () => navigation.navigate('ShipmentForm');

  function renderRow({ item, index }) {
    if (item === HISTORY_HEADING) {
      return (
        <SectionTitle>{t('shipments.history', HISTORY_VALUES)}</SectionTitle>
      );
    }
    if (index > shipments.length) {
      return <ShipmentCard shipment={item} onPress={openShipment} />;
    }
    return (
      <ShipmentCard
        shipment={item}
        isSelected={isSelecting ? selectedIds.has(item.id) : undefined}
        onPress={isSelecting ? onToggle : openShipment}
        onLongPress={onToggle}
      />
    );
  }

  return (
    <>
      <List
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        getItemType={getItemType}
        header={
          <>
            <SyncBanner />
            {!isBranchEmpty && (
              <ShipmentFilters
                filter={filter}
                onChange={onFilterChange}
                onClear={onFilterClear}
              />
            )}
            {isFiltered && matchCount > 0 && (
              <MatchCount
                totalCount={totalCount}
                loadedCount={matchCount}
                hasMore={history.hasMore}
              />
            )}
          </>
        }
        placeholder={
          <SyncedPlaceholder shape="card">
            <Placeholder
              isBranchEmpty={isBranchEmpty}
              isLoading={history.isLoading}
              onCreate={openForm}
              onClear={onFilterClear}
            />
          </SyncedPlaceholder>
        }
        footer={!isBranchEmpty && <HistoryNote history={history} />}
        hasFab={!isSelecting}
        isLoadingMore={history.isLoading && matchCount > 0}
        onEndReached={history.loadMore}
        onRefresh={syncNow}
      />
      {!isSelecting && !isBranchEmpty && (
        <Fab label={t('shipments.newShipment')} onPress={openForm} />
      )}
    </>
  );
}

export default memo(ShipmentList);
