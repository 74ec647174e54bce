import { useFormatters, useTranslation } from '../../i18n';
import AppText from '../AppText';
import ListRow from '../ListRow';
import RowAmount from '../payments/RowAmount';
import useItemDescription from './useItemDescription';

export default function QueuedItemRow({ item }) {
  const { t } = useTranslation();
  const { formatDateTime, joinParts } = useFormatters();
  const { icon, title, subject, amount } = useItemDescription()(item);
  return (
    <ListRow
      icon={icon}
      tone={item.isBlocked ? 'warning' : 'neutral'}
      title={title}
      subtitle={joinParts(subject, formatDateTime(item.at))}
      trailing={amount ? <RowAmount amount={amount} /> : null}
    >
      {item.isBlocked && (
        <AppText variant="label" color="warning">
          {t('sync.blocked')}
        </AppText>
      )}
    </ListRow>
  );
}
