import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from '../../i18n';
import { showSheet } from '../../store/overlayStore';
import Banner from '../feedback/Banner';
import Sheet from '../sheets/Sheet';
import SkippedList from './SkippedList';

function BulkResultSheet({ plan: { changed, skipped }, to, onClose }) {
  const { t } = useTranslation();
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
      <SkippedList entries={skipped} />
    </Sheet>
  );
}

/** Lists each shipment that `plan` skipped on the way to status `to`, with its reason. */
export function showBulkResult(plan, to) {
  return showSheet(BulkResultSheet, { plan, to });
}
