import { useFormatters, useTranslation } from '../../i18n';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Card from '../Card';
import StatRow from '../StatRow';
import SyncBadge from '../SyncBadge';
import Column from '../layout/Column';
import Row from '../layout/Row';
import describeDifference from './describeDifference';

export default function HandoverCard({ handover }) {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber, formatSignedNumber, joinParts } =
    useFormatters();
  const { driverName, expected, counted, difference, note } = handover;
  return (
    <Card>
      <Row gap="md">
        <Avatar name={driverName} />
        <Column isFlexible>
          <AppText variant="strong" numberOfLines={2}>
            {driverName}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {joinParts(
              formatDateTime(handover.at),
              t('driverCash.receivedBy', { name: handover.receivedByName }),
            )}
          </AppText>
        </Column>
      </Row>
      <StatRow
        variant="strong"
        stats={[
          { label: t('driverCash.expected'), value: formatNumber(expected) },
          { label: t('driverCash.counted'), value: formatNumber(counted) },
          {
            label: t('driverCash.difference'),
            value: formatSignedNumber(difference),
            tone: describeDifference(difference).tone,
          },
        ]}
      />
      {note ? (
        <AppText variant="small" color="textSecondary">
          {note}
        </AppText>
      ) : null}
      <SyncBadge record={handover} />
    </Card>
  );
}
