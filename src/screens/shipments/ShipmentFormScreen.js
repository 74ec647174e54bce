import { useState } from 'react';

import SyncedPlaceholder from '../../components/feedback/SyncedPlaceholder';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import ShipmentPlaceholder from '../../components/shipmentDetail/ShipmentPlaceholder';
import ShipmentForm from '../../components/shipmentForm/ShipmentForm';
import { useFormatters, useTranslation } from '../../i18n';
import { useOwnBranch } from '../../store/branches';
import { useUser } from '../../store/sessionStore';
import { useShipment } from '../../store/shipments';

function FormLoader({ query, isEditing, senderShipmentId }) {
  const user = useUser();
  const ownBranch = useOwnBranch();
  const senderShipment = useShipment(senderShipmentId).shipment;
  const [loadCount, setLoadCount] = useState(0);

  // The branches arrive with the first sync.
  if (!ownBranch) {
    return (
      <ScrollContent>
        <SyncedPlaceholder shape="card" count={4} />
      </ScrollContent>
    );
  }
  if (isEditing && !query.shipment) {
    return <ShipmentPlaceholder query={query} />;
  }
  return (
    <ShipmentForm
      key={loadCount}
      shipment={query.shipment}
      senderShipment={senderShipment}
      user={user}
      onReload={() => setLoadCount(loadCount + 1)}
    />
  );
}

export default function ShipmentFormScreen({ route }) {
  const { shipmentId, senderShipmentId } = route.params ?? {};
  const { t } = useTranslation();
  const { formatCode } = useFormatters();
  const query = useShipment(shipmentId);
  return (
    <Screen>
      <Header
        title={t(
          shipmentId ? 'shipmentDetail.actions.edit' : 'shipments.newShipment',
        )}
        subtitle={query.shipment && formatCode(query.shipment.code)}
        hasCloseIcon
        actions={null}
      />
      <FormLoader
        query={query}
        isEditing={Boolean(shipmentId)}
        senderShipmentId={senderShipmentId}
      />
    </Screen>
  );
}
