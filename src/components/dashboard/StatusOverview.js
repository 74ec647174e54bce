import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { STATUSES } from '../../domain/rules';
import { getTileFilter } from '../../domain/shipmentFilter';
import { useFormatters, useTranslation } from '../../i18n';
import { usePermission } from '../../store/sessionStore';
import { radius, spacing, useTheme } from '../../theme';
import AppText from '../AppText';
import OptionalTouchable from '../OptionalTouchable';
import ProgressBar from '../ProgressBar';
import Column from '../layout/Column';
import Row from '../layout/Row';
import StatusDonut from './StatusDonut';

function StatusTile({ status, count, onPress }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { tones } = useTheme();
  return (
    <OptionalTouchable
      accessible
      onPress={onPress}
      style={[styles.tile, { backgroundColor: tones[status].fill }]}
    >
      <AppText variant="code" tone={status}>
        {formatNumber(count)}
      </AppText>
      <AppText variant="label" tone={status}>
        {t(`status.${status}`)}
      </AppText>
    </OptionalTouchable>
  );
}

function Performance({ figures }) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const { completionRate, averageDeliveryHours } = figures ?? {};
  return (
    <Column gap="sm" isFlexible>
      <Row isSpread>
        <AppText variant="smallStrong" style={styles.rateLabel}>
          {t('dashboard.completionRate')}
        </AppText>
        <AppText variant="title">{formatPercent(completionRate)}</AppText>
      </Row>
      <ProgressBar ratio={completionRate} />
      {figures && (
        <AppText variant="caption" color="textSecondary">
          {averageDeliveryHours == null
            ? t('dashboard.noDriverDeliveries')
            : t('dashboard.averageDelivery', {
                hours: formatNumber(averageDeliveryHours, 1),
              })}
        </AppText>
      )}
    </Column>
  );
}

/** The nine status counts. Each tile opens the list that has exactly that many rows. */
export default function StatusOverview({ counts, figures, range }) {
  const navigation = useNavigation();
  const canOpenList = usePermission('operate_shipments');
  const openList = status =>
    navigation.navigate('Shipments', { filter: getTileFilter(status, range) });
  return (
    <>
      <Row gap="lg">
        <StatusDonut counts={counts} />
        <Performance figures={figures} />
      </Row>
      <View style={styles.tiles}>
        {STATUSES.map(status => (
          <StatusTile
            key={status}
            status={status}
            count={counts[status]}
            onPress={canOpenList ? () => openList(status) : undefined}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  rateLabel: { flexShrink: 1 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    minHeight: 50,
    paddingStart: spacing.sm,
    paddingEnd: 2,
    paddingVertical: 6,
    borderRadius: radius.md,
  },
});
