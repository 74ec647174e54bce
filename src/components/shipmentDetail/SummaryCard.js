import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { DELIVERY_STATUSES } from '../../domain/primaryAction';
import { useFormatters, useTranslation } from '../../i18n';
import { createThemedStyles, radius, spacing, useTheme } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import StatusBadge from '../StatusBadge';
import SyncBadge from '../SyncBadge';
import Banner from '../feedback/Banner';
import Column from '../layout/Column';
import Row from '../layout/Row';
import RouteLabel from '../shipments/RouteLabel';

const QR_SIZE = 105;
// Four modules of the 21 that a shipment code needs.
const QUIET_ZONE = 20;

function ShipmentQr({ code }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('shipmentDetail.qrCode')}
      style={styles.qr}
    >
      <QRCode
        value={code}
        size={QR_SIZE}
        quietZone={QUIET_ZONE}
        color={colors.ink}
        backgroundColor={colors.paper}
      />
    </View>
  );
}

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
        <ShipmentQr code={shipment.code} />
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
  qr: {
    marginTop: -spacing.xs,
    marginEnd: -spacing.xs,
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: colors.paper,
  },
  step: {
    flex: 1,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  completedStep: { backgroundColor: colors.primary },
}));
