import { FlashList } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ScanLine from 'lucide-react-native/icons/scan-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useFormatters, useTranslation } from '../../i18n';
import { useBranch, useOwnBranch } from '../../store/branches';
import { TOUCH_TARGET, spacing } from '../../theme';
import AppText from '../AppText';
import EllipsizedText from '../EllipsizedText';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Column from '../layout/Column';
import Row from '../layout/Row';

const LOG_HEIGHT_RATIO = 0.2;
const NO_SCROLL_ANCHORING = { disabled: true };

function useRefusalMessage({ code, shipment, refusal }) {
  const { t } = useTranslation();
  const { formatBranchCity, formatError } = useFormatters();
  const ownBranch = useOwnBranch();
  const origin = formatBranchCity(useBranch(shipment?.originBranchId));
  const destination = formatBranchCity(useBranch(shipment?.destBranchId));

  if (!shipment) {
    return t(
      code ? `batches.scan.unknown.${refusal}` : 'batches.scan.notLabel',
    );
  }
  const status = t(`status.${shipment.status}`);
  switch (refusal) {
    case 'not_in_batch':
      return shipment.destBranchId === ownBranch?.id
        ? t('batches.scan.otherDelivery', { origin, status })
        : t('batches.scan.otherDestination', { destination });
    case 'wrong_destination':
      return t('batches.scan.wrongDestination', { destination });
    case 'origin_only':
      return t('batches.scan.wrongOrigin', { origin });
    case 'invalid_transition':
      return t('batches.scan.wrongStatus', { status });
    default:
      return formatError({ code: refusal });
  }
}

function RefusalCaption({ entry }) {
  const message = useRefusalMessage(entry);
  return (
    <AppText variant="caption" tone="waiting" numberOfLines={2}>
      {message}
    </AppText>
  );
}

function ShipmentCaption({ entry: { shipment, isDuplicate } }) {
  const { t } = useTranslation();
  return (
    <Row>
      <EllipsizedText variant="caption" color="textSecondary">
        {shipment.receiverName}
      </EllipsizedText>
      <AppText variant="label" color="textSecondary">
        {isDuplicate
          ? t('batches.scan.duplicate')
          : t('common.pieces', { count: shipment.pieces })}
      </AppText>
    </Row>
  );
}

function ScanRow({ entry, onUndo }) {
  const { t } = useTranslation();
  const { formatCode } = useFormatters();
  const isRefused = Boolean(entry.refusal);
  return (
    <Row gap="md" style={styles.row}>
      <Icon
        icon={isRefused ? TriangleAlert : CircleCheck}
        tone={isRefused ? 'waiting' : 'success'}
        size={24}
      />
      <Column isFlexible accessible>
        <AppText variant="smallStrong">
          {entry.code ? formatCode(entry.code) : t('batches.scan.unknownCode')}
        </AppText>
        {isRefused ? (
          <RefusalCaption entry={entry} />
        ) : (
          <ShipmentCaption entry={entry} />
        )}
      </Column>
      {onUndo && !isRefused && (
        <IconButton
          icon={X}
          size={18}
          color="textSecondary"
          label={t('batches.scan.undo', { code: entry.code })}
          onPress={() => onUndo(entry.id)}
        />
      )}
    </Row>
  );
}

/** Shows the `entries` of `useScanLog`. `onUndo` receives the id of an accepted shipment. */
export default function ScanLog({ entries, onUndo }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const height = useWindowDimensions().height * LOG_HEIGHT_RATIO;
  const [newestEntry] = entries;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestEntry]);

  if (!newestEntry) {
    return (
      <View style={[styles.placeholder, { height }]}>
        <Icon icon={ScanLine} size={28} color="textSecondary" />
        <AppText variant="small" color="textSecondary" isCentered>
          {t('batches.scan.empty')}
        </AppText>
      </View>
    );
  }
  return (
    <View style={{ height }}>
      <FlashList
        ref={listRef}
        data={entries}
        keyExtractor={entry => entry.id}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        renderItem={({ item }) => <ScanRow entry={item} onUndo={onUndo} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET + spacing.xs },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
