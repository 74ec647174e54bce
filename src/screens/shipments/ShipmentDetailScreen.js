import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useDeferredValue } from 'react';

import Banner from '../../components/feedback/Banner';
import SyncBanner from '../../components/feedback/SyncBanner';
import Deferred from '../../components/layout/Deferred';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import BalanceCard from '../../components/shipmentDetail/BalanceCard';
import BookedCard from '../../components/shipmentDetail/BookedCard';
import DetailFooter from '../../components/shipmentDetail/DetailFooter';
import HeaderActions from '../../components/shipmentDetail/HeaderActions';
import LowerCards from '../../components/shipmentDetail/LowerCards';
import ShipmentPlaceholder from '../../components/shipmentDetail/ShipmentPlaceholder';
import SummaryCard from '../../components/shipmentDetail/SummaryCard';
import { useFormatters, useTranslation } from '../../i18n';
import { useUser } from '../../store/sessionStore';
import { useShipment } from '../../store/shipments';
import { syncNow } from '../../store/syncStore';

export default function ShipmentDetailScreen({ route }) {
  const { shipmentId, isNew } = route.params;
  const { t } = useTranslation();
  const { formatCode, formatNote } = useFormatters();
  const user = useUser();
  const query = useShipment(shipmentId);
  const { shipment } = query;
  // A booking shows its confirmation first, and the rest of the screen in the next render.
  const isComplete = useDeferredValue(true, isNew ? false : undefined);

  if (!shipment) {
    return (
      <Screen>
        <Header title={t('shipmentDetail.title')} />
        <ShipmentPlaceholder query={query} />
      </Screen>
    );
  }

  const isJustBooked =
    isNew && shipment.status === 'pending' && !shipment.hasSyncFailure;

  return (
    <Screen>
      <Header
        title={formatCode(shipment.code)}
        titleVariant={shipment.code === shipment.tempCode ? 'code' : 'title'}
        actions={
          isComplete && <HeaderActions shipment={shipment} user={user} />
        }
      />
      <ScrollContent key={shipment.id} onRefresh={syncNow}>
        <SyncBanner />
        {isJustBooked && <BookedCard shipment={shipment} />}
        {isComplete && (
          <>
            <SummaryCard shipment={shipment} />
            {shipment.notes !== '' && (
              <Banner
                icon={StickyNote}
                tone="neutral"
                message={formatNote(shipment.notes)}
              />
            )}
            <BalanceCard shipment={shipment} />
            <Deferred>
              <LowerCards shipment={shipment} user={user} />
            </Deferred>
          </>
        )}
      </ScrollContent>
      {isComplete && <DetailFooter shipment={shipment} user={user} />}
    </Screen>
  );
}
