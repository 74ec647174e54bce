import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { getTileFilter } from '../../domain/shipmentFilter';
import { useFormatters, useTranslation } from '../../i18n';
import { canOpenRoute } from '../../navigation/routeAccess';
import { useSelectedBranchId } from '../../store/branches';
import {
  useCachedRevenue,
  useDeliveredCount,
  useUnsyncedRevenue,
} from '../../store/dashboard';
import { useUser } from '../../store/sessionStore';
import { useLastWalletBalance } from '../../store/wallet';
import { spacing } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import StatRow from '../StatRow';
import StaleDataNote from '../feedback/StaleDataNote';

/** Deliveries, revenue with its two parts, and the wallet. `query` holds the server's figures. */
export default function SummaryCard({ range, query }) {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney, formatNumber } = useFormatters();
  const navigation = useNavigation();
  const user = useUser();
  const selectedBranchId = useSelectedBranchId();
  const deliveredLabelKey =
    user?.branchId || selectedBranchId
      ? 'dashboard.delivered'
      : 'dashboard.metrics.delivered';
  const deliveredCount = useDeliveredCount(range);
  const unsyncedRevenue = useUnsyncedRevenue(range);
  const isUnavailable = !query.data && query.errorUpdatedAt > 0;
  const cachedRevenue = useCachedRevenue(range, { enabled: isUnavailable });
  const lastBalance = useLastWalletBalance(
    query.data?.walletBalance,
    query.dataUpdatedAt,
  );
  const revenue = query.data?.revenue ?? cachedRevenue;
  const walletBalance = isUnavailable
    ? lastBalance?.amount
    : query.data?.walletBalance;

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
          createStat(deliveredLabelKey, deliveredCount, 'Shipments', {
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
      {isUnavailable && lastBalance && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('wallet.balanceAsOf', {
            time: formatDateTime(lastBalance.updatedAt),
          })}
        </AppText>
      )}
      <StaleDataNote query={query} />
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
