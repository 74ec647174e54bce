import { useState } from 'react';
import { useFormatters, useTranslation } from '../../i18n';
import { useShipmentsById } from '../../store/shipments';
import Button from '../Button';
import ListRow from '../ListRow';
import StatusBadge from '../StatusBadge';
import DividedRows from '../layout/DividedRows';

const PAGE_SIZE = 30;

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
export default function SkippedList({ entries, initialCount = PAGE_SIZE }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  return (
    <>
      <DividedRows>
        {entries.slice(0, visibleCount).map(entry => (
          <SkippedRow key={entry.id} {...entry} />
        ))}
      </DividedRows>
      {entries.length > visibleCount && (
        <Button
          variant="text"
          label={t('bulk.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
