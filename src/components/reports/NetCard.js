import { groupNetByPeriod } from '../../domain/reports';
import { useFormatters, useTranslation } from '../../i18n';
import Amount from '../Amount';
import AppText from '../AppText';
import Card from '../Card';
import DayChart from '../DayChart';
import ValueRow from '../ValueRow';
import Column from '../layout/Column';
import Divider from '../layout/Divider';

function NetChart({ days }) {
  const { t } = useTranslation();
  const { formatDateRange, formatMoney, formatRelativeDay, joinParts } =
    useFormatters();
  const points = groupNetByPeriod(days).map(({ from, to, net }) => ({
    date: to,
    from,
    value: net,
  }));
  const describePoint = ({ from, date, value }) =>
    joinParts(
      from === date
        ? formatRelativeDay(date)
        : formatDateRange({ from, to: date }),
      formatMoney(value),
    );
  return (
    <DayChart
      label={t('reports.net')}
      points={points}
      describePoint={describePoint}
    />
  );
}

/** Net over time, and the figures that it is made of. */
export default function NetCard({ report: { net, days, revenue, expenses } }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const hasChart = days.length > 1 && revenue.total + expenses.total > 0;
  return (
    <Card>
      <Column>
        <AppText variant="caption" color="textSecondary">
          {t('reports.net')}
        </AppText>
        <Amount amount={net} tone={net < 0 ? 'danger' : undefined} />
      </Column>
      {hasChart && <NetChart days={days} />}
      <Divider />
      <Column gap="sm">
        <ValueRow
          label={t('reports.shipping')}
          value={formatNumber(revenue.shipping)}
        />
        <ValueRow
          label={t('reports.item')}
          value={formatNumber(revenue.item)}
        />
        <ValueRow
          label={t('reports.revenue')}
          value={formatNumber(revenue.total)}
          isTotal
        />
        <ValueRow
          label={t('reports.expenses')}
          value={formatNumber(-expenses.total)}
          isTotal
        />
      </Column>
    </Card>
  );
}
