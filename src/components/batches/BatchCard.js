import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { summarizeShipments } from '../../domain/batches';
import { useFormatters, useTranslation } from '../../i18n';
import { useShipmentsById } from '../../store/shipments';
import { radius, spacing } from '../../theme';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import SyncBadge from '../SyncBadge';
import Row from '../layout/Row';
import RouteLabel from '../shipments/RouteLabel';
import BatchStateBadge from './BatchStateBadge';
import useBatchLabels from './useBatchLabels';

function BatchCard({ batch }) {
  const { t } = useTranslation();
  const { formatDateTime, formatWeight, joinParts } = useFormatters();
  const navigation = useNavigation();
  const { name } = useBatchLabels(batch);
  const { weightKg, missingCount } = summarizeShipments(
    useShipmentsById(batch.shipmentIds),
  );
  return (
    <Card
      padding="none"
      style={styles.card}
      onPress={() => navigation.navigate('BatchDetail', { batchId: batch.id })}
    >
      <Row isSpread>
        <AppText variant="code">{name}</AppText>
        <BatchStateBadge state={batch.state} />
      </Row>
      <Row isSpread>
        <RouteLabel record={batch} variant="body" color="text" />
        <AppText variant="smallStrong">
          {t('common.shipmentCount', { count: batch.shipmentIds.length })}
        </AppText>
      </Row>
      <Row>
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          style={styles.details}
        >
          {joinParts(
            formatDateTime(
              batch.receivedAt ?? batch.dispatchedAt ?? batch.createdAt,
            ),
            batch.vehiclePlate,
          )}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatWeight(weightKg)}
        </AppText>
      </Row>
      {missingCount > 0 && (
        <Row>
          <Badge
            icon={TriangleAlert}
            tone="danger"
            label={t('batches.missingCount', { number: missingCount })}
          />
        </Row>
      )}
      <SyncBadge record={batch} />
    </Card>
  );
}

export default memo(BatchCard);

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.md,
  },
  details: { flex: 1 },
});
