import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useFormatters, useTranslation } from '../../i18n';
import { showSheet } from '../../store/overlayStore';
import { useShipmentsById } from '../../store/shipments';
import Button from '../Button';
import ListRow from '../ListRow';
import StatusBadge from '../StatusBadge';
import Banner from '../feedback/Banner';
import DividedRows from '../layout/DividedRows';
import Sheet from '../sheets/Sheet';

const PAGE_SIZE = 30;

function SkippedRow({ id, code, reason }) {
  const { formatCode, formatError } = useFormatters();
  const [shipment] = useShipmentsById([id]);
  return (
    <ListRow
      title={formatCode(code)}
      subtitle={formatError({ code: reason })}
      trailing={shipment && <StatusBadge status={shipment.status} />}
    />
  );
}

function BulkResultSheet({ plan: { changed, skipped }, to, onClose }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <Sheet
      title={t('bulk.result', {
        changedCount: changed.length,
        skippedCount: skipped.length,
      })}
      primaryAction={{ label: t('common.done'), onPress: onClose }}
    >
      {changed.length > 0 && (
        <Banner
          icon={CircleCheck}
          tone="success"
          message={t('bulk.changed', {
            count: changed.length,
            status: t(`status.${to}`),
          })}
        />
      )}
      <DividedRows>
        {skipped.slice(0, visibleCount).map(entry => (
          <SkippedRow key={entry.id} {...entry} />
        ))}
      </DividedRows>
      {skipped.length > visibleCount && (
        <Button
          variant="text"
          label={t('bulk.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
}

/** Lists each shipment that `plan` skipped on the way to status `to`, with its reason. */
export function showBulkResult(plan, to) {
  return showSheet(BulkResultSheet, { plan, to });
}
