import { useFormatters, useTranslation } from '../../i18n';
import AppText from '../AppText';
import Card from '../Card';
import DriverHeading from '../employees/DriverHeading';
import StatRow from '../StatRow';
import SyncBadge from '../SyncBadge';
import describeDifference from './describeDifference';

export default function HandoverCard({ handover }) {
  const { t } = useTranslation();
  const {
    formatDateTime,
    formatNote,
    formatNumber,
    formatSignedNumber,
    joinParts,
  } = useFormatters();
  const { driverName, expected, counted, difference, note } = handover;
  return (
    <Card>
      <DriverHeading
        name={driverName}
        caption={joinParts(
          formatDateTime(handover.at),
          t('driverCash.receivedBy', { name: handover.receivedByName }),
        )}
      />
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
          {formatNote(note)}
        </AppText>
      ) : null}
      <SyncBadge record={handover} />
    </Card>
  );
}
