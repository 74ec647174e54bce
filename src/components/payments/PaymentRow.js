import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from '../../i18n';
import Badge from '../Badge';
import ListRow from '../ListRow';
import SyncBadge from '../SyncBadge';
import Row from '../layout/Row';
import { METHOD_ICONS } from './PaymentMethodFields';
import RowAmount from './RowAmount';

/** `rowProps` are the `title`, `subtitle` and `onPress` of a `ListRow`. */
export default function PaymentRow({ payment, ...rowProps }) {
  const { t } = useTranslation();
  const isVoided = payment.state === 'voided';
  return (
    <ListRow
      icon={METHOD_ICONS[payment.method]}
      tone={isVoided ? 'muted' : 'neutral'}
      trailing={<RowAmount amount={payment.amount} isVoided={isVoided} />}
      {...rowProps}
    >
      {isVoided && (
        <Row>
          <Badge label={t('payments.voided')} icon={Ban} tone="muted" />
        </Row>
      )}
      <SyncBadge record={payment} />
    </ListRow>
  );
}
