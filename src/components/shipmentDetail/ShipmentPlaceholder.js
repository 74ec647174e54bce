import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';

import { useTranslation } from '../../i18n';
import EmptyState from '../feedback/EmptyState';
import ErrorState from '../feedback/ErrorState';
import Skeleton from '../feedback/Skeleton';
import SyncBanner from '../feedback/SyncBanner';
import ScrollContent from '../layout/ScrollContent';

function QueryState({ query: { error, refetch } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (error?.code === 'not_found') {
    return (
      <EmptyState
        icon={SearchX}
        title={t('common.shipmentNotFound')}
        message={t('shipmentDetail.notFoundHint')}
        action={{
          label: t('shipmentDetail.goBack'),
          onPress: navigation.goBack,
        }}
      />
    );
  }
  return error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <Skeleton shape="card" count={4} />
  );
}

/** The body of a screen while the `query` of `useShipment` has no shipment. */
export default function ShipmentPlaceholder({ query }) {
  return (
    <ScrollContent>
      <SyncBanner />
      <QueryState query={query} />
    </ScrollContent>
  );
}
