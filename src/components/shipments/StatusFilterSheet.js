import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { STATUSES } from '../../domain/rules';
import { useFormatters, useTranslation } from '../../i18n';
import { showSheet } from '../../store/overlayStore';
import { useShipmentList } from '../../store/shipments';
import { TOUCH_TARGET, spacing } from '../../theme';
import AppText from '../AppText';
import StatusBadge from '../StatusBadge';
import Touchable from '../Touchable';
import CheckMark from '../forms/CheckMark';
import DividedRows from '../layout/DividedRows';
import Row from '../layout/Row';
import Sheet from '../sheets/Sheet';

function StatusOption({ status, shipments, isChecked, onPress }) {
  const { formatNumber } = useFormatters();
  const count = useMemo(
    () => shipments.filter(shipment => shipment.status === status).length,
    [shipments, status],
  );
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.option}
    >
      <CheckMark isChecked={isChecked} />
      <Row isSpread style={styles.label}>
        <StatusBadge status={status} />
        <AppText variant="smallStrong" color="textSecondary">
          {formatNumber(count)}
        </AppText>
      </Row>
    </Touchable>
  );
}

function StatusFilterSheet({ filter, onClose }) {
  const { t } = useTranslation();
  const [statuses, setStatuses] = useState(filter.statuses ?? []);
  const shipments = useShipmentList({ ...filter, statuses: undefined });

  function toggleStatus(status) {
    setStatuses(
      statuses.includes(status)
        ? statuses.filter(other => other !== status)
        : [...statuses, status],
    );
  }

  return (
    <Sheet
      title={t('shipments.filterByStatus')}
      secondaryAction={{
        label: t('shipments.anyStatus'),
        onPress: () => onClose([]),
      }}
      primaryAction={{
        label: t('common.apply'),
        onPress: () => onClose(statuses),
      }}
    >
      <DividedRows>
        {STATUSES.map(status => (
          <StatusOption
            key={status}
            status={status}
            shipments={shipments}
            isChecked={statuses.includes(status)}
            onPress={() => toggleStatus(status)}
          />
        ))}
      </DividedRows>
    </Sheet>
  );
}

/** Resolves with the statuses that the user ticks, or undefined. The counts follow the rest of `filter`. */
export function pickStatuses(filter) {
  return showSheet(StatusFilterSheet, { filter });
}

const styles = StyleSheet.create({
  option: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: { flex: 1 },
});
