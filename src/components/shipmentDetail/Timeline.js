import { memo } from 'react';
import { View } from 'react-native';

import { useFormatters, useTranslation } from '../../i18n';
import { useBranch } from '../../store/branches';
import { useShipment, useShipmentTimeline } from '../../store/shipments';
import { createThemedStyles, radius, spacing, useTheme } from '../../theme';
import AppText from '../AppText';
import Column from '../layout/Column';

const EVENT_TONES = {
  note: 'muted',
  edit: 'muted',
  failed_attempt: 'warning',
  missing: 'danger',
  return: 'returned',
};

function getEventKey({ kind, from, to, returnState }) {
  if (kind === 'return') {
    return `return.${returnState}`;
  }
  if (kind !== 'status') {
    return kind;
  }
  return from === 'assigned' && to === 'arrived' ? 'unassigned' : to;
}

function TimelineRow({ event, origin, destination, isLatest, isOldest }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { formatDateTime, formatNote, joinParts } = useFormatters();
  const isPickup = event.kind === 'pickup';
  const tone =
    tones[EVENT_TONES[event.kind] ?? (isLatest ? event.to : 'neutral')];
  return (
    <View role="listitem" style={styles.row}>
      <View style={styles.rail}>
        <View style={[styles.halo, isLatest && { backgroundColor: tone.fill }]}>
          <View style={[styles.dot, { backgroundColor: tone.text }]} />
        </View>
        {!isOldest && <View style={styles.line} />}
      </View>
      <Column isFlexible style={!isOldest && styles.spacedBody}>
        <AppText variant="smallStrong">
          {t(`shipmentDetail.events.${getEventKey(event)}`, {
            origin,
            destination,
            name: isPickup ? event.note : event.assigneeName,
          })}
        </AppText>
        {event.note && !isPickup ? (
          <AppText variant="small">{formatNote(event.note)}</AppText>
        ) : null}
        <AppText variant="caption" color="textSecondary">
          {joinParts(formatDateTime(event.at), event.byUserName)}
        </AppText>
      </Column>
    </View>
  );
}

const MemoizedRow = memo(TimelineRow);

/**
 * A shipment's events, newest first. It reads the current shipment itself: an earlier one would
 * repeat its queued events beside their stored copies.
 */
export default function Timeline({ shipmentId }) {
  const { shipment } = useShipment(shipmentId);
  const { formatBranchName } = useFormatters();
  const events = [...useShipmentTimeline(shipment)].reverse();
  const branchNames = {
    origin: formatBranchName(useBranch(shipment.originBranchId)),
    destination: formatBranchName(useBranch(shipment.destBranchId)),
  };
  return (
    <View role="list">
      {events.map((event, index) => (
        <MemoizedRow
          key={event.id}
          event={event}
          {...branchNames}
          isLatest={index === 0}
          isOldest={index === events.length - 1}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  rail: { alignItems: 'center' },
  halo: { padding: spacing.xs, borderRadius: radius.pill },
  dot: { width: 12, height: 12, borderRadius: radius.pill },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  spacedBody: { paddingBottom: spacing.lg },
}));
