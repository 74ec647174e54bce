import { StyleSheet, View } from 'react-native';
import { useFormatters, useTranslation } from '../../i18n';
import { selectBranch, useBranch } from '../../store/branches';
import { useBranchComparison } from '../../store/reports';
import { spacing } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import ProgressBar from '../ProgressBar';
import StatRow from '../StatRow';
import Touchable from '../Touchable';
import QueryPlaceholder from '../feedback/QueryPlaceholder';
import DividedRows from '../layout/DividedRows';
import Row from '../layout/Row';

function BranchRow({ figures, maxRevenue }) {
  const { t } = useTranslation();
  const { formatBranchName, formatMoney, formatNumber, formatPercent } =
    useFormatters();
  const branch = useBranch(figures.branchId);
  return (
    <Touchable
      onPress={() => selectBranch(figures.branchId)}
      style={styles.row}
    >
      <Row isSpread>
        <AppText variant="strong" numberOfLines={1} style={styles.name}>
          {formatBranchName(branch)}
        </AppText>
        <AppText variant="code">{formatMoney(figures.revenue)}</AppText>
      </Row>
      <ProgressBar ratio={figures.revenue / maxRevenue} tone="neutral" />
      <View style={styles.stats}>
        <StatRow
          variant="smallStrong"
          stats={[
            {
              label: t('dashboard.metrics.booked'),
              value: formatNumber(figures.booked),
            },
            {
              label: t('dashboard.metrics.delivered'),
              value: formatNumber(figures.delivered),
            },
            {
              label: t('dashboard.completion'),
              value: formatPercent(figures.completionRate),
            },
            {
              label: t('dashboard.balance'),
              value: formatNumber(figures.walletBalance),
            },
          ]}
        />
      </View>
    </Touchable>
  );
}

/** Every branch by revenue in `range`, for an administrator. A tap selects the branch. */
export default function BranchComparison({ range }) {
  const { t } = useTranslation();
  const query = useBranchComparison(range);
  if (!query.data) {
    return <QueryPlaceholder query={query} shape="card" count={2} isCompact />;
  }
  const rows = [...query.data].sort((a, b) => b.revenue - a.revenue);
  return (
    <Card title={t('dashboard.branchesByRevenue')} padding="rows">
      <DividedRows>
        {rows.map(figures => (
          <BranchRow
            key={figures.branchId}
            figures={figures}
            maxRevenue={rows[0].revenue}
          />
        ))}
      </DividedRows>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
  stats: { marginHorizontal: -spacing.md },
  name: { flexShrink: 1 },
});
