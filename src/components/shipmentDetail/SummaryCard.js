import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { DELIVERY_STATUSES } from '../../domain/primaryAction';
import { useFormatters, useTranslation } from '../../i18n';
import { createThemedStyles, radius } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import StatusBadge from '../StatusBadge';
import SyncBadge from '../SyncBadge';
import Banner from '../feedback/Banner';
import Column from '../layout/Column';
import Row from '../layout/Row';
import RouteLabel from '../shipments/RouteLabel';
import ShipmentQrCode from './ShipmentQrCode';

function ProgressSteps({ status }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const currentIndex = DELIVERY_STATUSES.indexOf(status);
  if (currentIndex < 0) {
    return null;
  }
  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={t('shipmentDetail.progress', {
        step: currentIndex + 1,
        total: DELIVERY_STATUSES.length,
      })}
    >
      {DELIVERY_STATUSES.map((step, index) => (
        <View
          key={step}
          style={[styles.step, index <= currentIndex && styles.completedStep]}
        />
      ))}
    </Row>
  );
}

export default function SummaryCard({ shipment }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatWeight, joinParts } = useFormatters();
  return (
    <Card>
      <Row style={styles.summary}>
        <Column gap="sm" isFlexible>
          <Row>
            <StatusBadge status={shipment.status} />
          </Row>
          <Column>
            <RouteLabel record={shipment} variant="title" color="text" />
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {shipment.description}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {joinParts(
                t('common.pieces', { count: shipment.pieces }),
                formatWeight(shipment.weightKg),
              )}
            </AppText>
          </Column>
          <SyncBadge record={shipment} />
        </Column>
        <ShipmentQrCode code={shipment.code} />
      </Row>
      <ProgressSteps status={shipment.status} />
      {shipment.isMissing && (
        <Banner
          icon={TriangleAlert}
          tone="danger"
          message={t('shipmentDetail.missing')}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: { alignItems: 'flex-start' },
  step: {
    flex: 1,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  completedStep: { backgroundColor: colors.primary },
}));
