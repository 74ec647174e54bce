import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { getTileFilter } from '../../domain/shipmentFilter';
import { useFormatters, useTranslation } from '../../i18n';
import { canOpenRoute } from '../../navigation/routeAccess';
import {
  useDeliveredCount,
  useFallbackFigures,
  useUnsyncedRevenue,
} from '../../store/dashboard';
import { useUser } from '../../store/sessionStore';
import { spacing } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import StatRow from '../StatRow';
import StaleDataNote from '../feedback/StaleDataNote';

/** Deliveries, revenue with its two parts, and the wallet. `query` holds the server's figures. */
export default function SummaryCard({ range, query }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const navigation = useNavigation();
  const user = useUser();
  const deliveredCount = useDeliveredCount(range);
  const unsyncedRevenue = useUnsyncedRevenue(range);
  const isUnavailable = !query.data && query.errorUpdatedAt > 0;
  const fallback = useFallbackFigures(range, { enabled: isUnavailable });
  const { revenue, walletBalance } = query.data ?? fallback;

  const createStat = (labelKey, value, route, params) => ({
    label: t(labelKey),
    value: value === undefined ? '–' : formatNumber(value),
    onPress: canOpenRoute(user, route)
      ? () => navigation.navigate(route, params)
      : undefined,
  });

  return (
    <Card style={styles.card}>
      <StatRow
        stats={[
          createStat('dashboard.delivered', deliveredCount, 'Shipments', {
            filter: {
              ...getTileFilter('delivered', range),
              direction: 'incoming',
            },
          }),
          createStat('dashboard.revenue', revenue?.total, 'Payments', {
            range,
          }),
          createStat('dashboard.wallet', walletBalance, 'Wallet'),
        ]}
      />
      {revenue?.total > 0 && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('dashboard.revenueParts', revenue)}
        </AppText>
      )}
      {unsyncedRevenue > 0 && (
        <AppText variant="label" color="warning" isCentered>
          {t('common.unsyncedAmount', { amount: formatMoney(unsyncedRevenue) })}
        </AppText>
      )}
      <StaleDataNote query={query.data ? query : fallback.todayQuery} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
