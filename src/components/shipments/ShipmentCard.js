import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { View } from 'react-native';
import {
  getAmountsDue,
  getCollectBlocker,
  getRefundDue,
} from '../../domain/money';
import { useFormatters, useTranslation } from '../../i18n';
import { createThemedStyles, radius, spacing } from '../../theme';
import AppText from '../AppText';
import Badge from '../Badge';
import EllipsizedText from '../EllipsizedText';
import StatusBadge from '../StatusBadge';
import SyncBadge from '../SyncBadge';
import Touchable from '../Touchable';
import CheckMark from '../forms/CheckMark';
import Row from '../layout/Row';
import RouteLabel from './RouteLabel';

function AmountDue({ shipment }) {
  const { t } = useTranslation();
  const { total, paid } = getAmountsDue(shipment);
  if (getRefundDue(shipment) > 0) {
    return (
      <AppText variant="smallStrong" color="danger">
        {t('shipments.refundDue')}
      </AppText>
    );
  }
  if (getCollectBlocker(shipment)) {
    return null;
  }
  if (total > 0) {
    return (
      <AppText variant="smallStrong">
        {t('shipments.due', { amount: total })}
      </AppText>
    );
  }
  return (
    <AppText variant="smallStrong" color="success">
      {t(paid > 0 ? 'shipments.paid' : 'shipments.nothingToCollect')}
    </AppText>
  );
}

/**
 * A shipment in a list. A boolean `isSelected` shows the selection strip. The handlers receive the
 * shipment; keep them stable, so that a change to one shipment renders one card.
 */
function ShipmentCard({
  shipment,
  isSelected,
  onPress,
  onLongPress,
  children,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatCode, formatWeight, joinParts } = useFormatters();
  const isSelectable = isSelected !== undefined;
  return (
    <View style={[styles.card, isSelected && styles.selectedCard]}>
      <Touchable
        role={isSelectable ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        onPress={() => onPress(shipment)}
        onLongPress={onLongPress && (() => onLongPress(shipment))}
        style={styles.row}
      >
        {isSelectable && (
          <View style={styles.selectionStrip}>
            <CheckMark isChecked={isSelected} />
          </View>
        )}
        <View style={[styles.body, isSelectable && styles.selectableBody]}>
          <Row isSpread>
            <AppText variant="code">{formatCode(shipment.code)}</AppText>
            <StatusBadge status={shipment.status} />
          </Row>
          <Row isSpread>
            <EllipsizedText>{shipment.receiverName}</EllipsizedText>
            <AmountDue shipment={shipment} />
          </Row>
          <Row isSpread>
            <RouteLabel record={shipment} />
            <AppText variant="caption" color="textSecondary">
              {joinParts(
                t('common.pieces', { count: shipment.pieces }),
                formatWeight(shipment.weightKg),
              )}
            </AppText>
          </Row>
          {shipment.isMissing && (
            <Row>
              <Badge
                icon={TriangleAlert}
                tone="danger"
                label={t('shipments.missing')}
              />
            </Row>
          )}
          <SyncBadge record={shipment} />
        </View>
      </Touchable>
      {children ? <View style={styles.extra}>{children}</View> : null}
    </View>
  );
}

export default memo(ShipmentCard);

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
  selectedCard: { borderColor: colors.primary },
  row: { flexDirection: 'row' },
  selectionStrip: {
    width: 36,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tint,
  },
  body: {
    flex: 1,
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  selectableBody: { paddingHorizontal: 10 },
  extra: {
    gap: spacing.sm,
    marginHorizontal: 14,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
