import { useState } from 'react';
import { useFormatters, useTranslation } from '../../i18n';
import DayChart from '../DayChart';
import SegmentedControl from '../forms/SegmentedControl';

const METRICS = ['revenue', 'booked', 'delivered'];

/** `days` is the server's list of `{date, revenue, booked, delivered}`. */
export default function TrendChart({ days }) {
  const { t } = useTranslation();
  const { formatMoney, formatRelativeDay, joinParts } = useFormatters();
  const [metric, setMetric] = useState(METRICS[0]);

  const describePoint = ({ date, value }) =>
    joinParts(
      formatRelativeDay(date),
      metric === 'revenue'
        ? formatMoney(value)
        : t('common.shipmentCount', { count: value }),
    );

  return (
    <>
      <SegmentedControl
        options={METRICS.map(value => ({
          value,
          label: t(`dashboard.metrics.${value}`),
        }))}
        value={metric}
        onChange={setMetric}
      />
      <DayChart
        label={t(`dashboard.metrics.${metric}`)}
        points={days.map(day => ({ date: day.date, value: day[metric] }))}
        describePoint={describePoint}
      />
    </>
  );
}
