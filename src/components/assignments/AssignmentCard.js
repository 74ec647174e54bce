import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { buildCallUrl } from '../../domain/contactUrls';
import { isOverdue } from '../../domain/drivers';
import { useFormatters, useTranslation } from '../../i18n';
import { getNow } from '../../store/syncStore';
import { spacing } from '../../theme';
import Badge from '../Badge';
import ButtonRow from '../ButtonRow';
import Row from '../layout/Row';
import ShipmentCard from '../shipments/ShipmentCard';
import useOpenShipment from '../shipments/useOpenShipment';
import useStatusChange from '../shipments/useStatusChange';
import useOpenLink from '../useOpenLink';
import { requestFailedAttempt } from './requestFailedAttempt';
import useChangeDriver from './useChangeDriver';

function AssignedActions({ shipment }) {
  const { t } = useTranslation();
  const requestStatusChange = useStatusChange();
  const changeDriver = useChangeDriver();
  return (
    <ButtonRow
      secondaryAction={{
        variant: 'text',
        label: t('assignments.unassign'),
        onPress: () => requestStatusChange([shipment], 'arrived'),
      }}
      primaryAction={{
        variant: 'text',
        label: t('assignments.changeDriver'),
        onPress: () => changeDriver([shipment]),
      }}
    />
  );
}

function DeliveryActions({ shipment }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <ButtonRow
      secondaryAction={{
        variant: 'text',
        label: t('assignments.callReceiver'),
        onPress: () => openLink(buildCallUrl(shipment.receiverPhone)),
      }}
      primaryAction={{
        variant: 'text',
        label: t('assignments.failedAttempt'),
        onPress: () => requestFailedAttempt(shipment),
      }}
    />
  );
}

/** A shipment of a driver's load, with the actions that its status allows. */
function AssignmentCard({ shipment }) {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const openShipment = useOpenShipment();
  const Actions =
    shipment.status === 'assigned' ? AssignedActions : DeliveryActions;
  return (
    <ShipmentCard shipment={shipment} onPress={openShipment}>
      {isOverdue(shipment, getNow()) && (
        <Row>
          <Badge
            icon={ClockAlert}
            tone="danger"
            label={t('assignments.assignedAgo', {
              time: formatTimeAgo(shipment.assignedAt),
            })}
          />
        </Row>
      )}
      <View style={styles.actions}>
        <Actions key={shipment.id} shipment={shipment} />
      </View>
    </ShipmentCard>
  );
}

export default memo(AssignmentCard);

const styles = StyleSheet.create({
  // Text buttons bring their own padding.
  actions: { margin: -spacing.md },
});
