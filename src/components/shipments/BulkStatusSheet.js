import Lock from 'lucide-react-native/icons/lock';
import { getBulkOptions, planStatusChange } from '../../domain/transitions';
import { useTranslation } from '../../i18n';
import { showSheet } from '../../store/overlayStore';
import { useUser } from '../../store/sessionStore';
import ListRow from '../ListRow';
import { STATUS_ICONS } from '../StatusBadge';
import Banner from '../feedback/Banner';
import EmptyState from '../feedback/EmptyState';
import DividedRows from '../layout/DividedRows';
import Sheet from '../sheets/Sheet';

function BulkStatusSheet({ shipments, onClose }) {
  const { t } = useTranslation();
  const user = useUser();
  const options = getBulkOptions(shipments, user);
  const unpaidCount = planStatusChange(
    shipments,
    'delivered',
    user,
  ).skipped.filter(({ reason }) => reason === 'payment_due').length;
  const totalCount = shipments.length;
  return (
    <Sheet
      title={t('bulk.changeStatus')}
      subtitle={t('common.selectedCount', { count: totalCount })}
    >
      {unpaidCount > 0 && (
        <Banner message={t('bulk.unpaid', { count: unpaidCount })} />
      )}
      {options.length === 0 && (
        <EmptyState
          isCompact
          icon={Lock}
          title={t('bulk.noOptions')}
          message={t('bulk.noOptionsHint')}
        />
      )}
      <DividedRows>
        {options.map(({ to, count }) => (
          <ListRow
            key={to}
            icon={STATUS_ICONS[to]}
            tone={to}
            title={t(`status.${to}`)}
            subtitle={
              count === totalCount
                ? t('common.shipmentCount', { count })
                : t('bulk.appliesTo', { allowedCount: count, totalCount })
            }
            onPress={() => onClose(to)}
          />
        ))}
      </DividedRows>
    </Sheet>
  );
}

/** Offers each status that some of `shipments` can move to. Resolves with the choice, or undefined. */
export function pickBulkStatus(shipments) {
  return showSheet(BulkStatusSheet, { shipments });
}
