import { useFormatters, useTranslation } from '../../i18n';
import { useShipmentsById } from '../../store/shipments';
import ListRow from '../ListRow';
import StatusBadge from '../StatusBadge';
import PagedRows from '../sheets/PagedRows';

function SkippedRow({ id, code, reason }) {
  const { t } = useTranslation();
  const { formatCode, formatError } = useFormatters();
  const [shipment] = useShipmentsById([id]);
  const knownCode = code ?? shipment?.code;
  return (
    <ListRow
      title={knownCode ? formatCode(knownCode) : t('sync.unknownShipment')}
      subtitle={formatError({ code: reason })}
      trailing={shipment && <StatusBadge status={shipment.status} />}
    />
  );
}

/** Lists skipped `entries`, each `{id, code?, reason}`, with the status that the shipment has now. */
export default function SkippedList({ entries, initialCount }) {
  return (
    <PagedRows
      items={entries}
      initialCount={initialCount}
      renderRow={entry => <SkippedRow key={entry.id} {...entry} />}
    />
  );
}
