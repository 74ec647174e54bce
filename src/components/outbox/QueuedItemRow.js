import { getKabulDay } from '../../domain/calendar';
import { useFormatters, useTranslation } from '../../i18n';
import { getToday } from '../../store/syncStore';
import AppText from '../AppText';
import ListRow from '../ListRow';
import RowAmount from '../payments/RowAmount';
import useItemActions from './useItemActions';
import useItemDescription from './useItemDescription';

export default function QueuedItemRow({ item }) {
  const { t } = useTranslation();
  const { formatDateTime, formatTime, joinParts } = useFormatters();
  const { icon, title, subject, amount } = useItemDescription()(item);
  const { openAction } = useItemActions(item);
  const isToday = getKabulDay(item.at) === getToday();
  const time = isToday ? formatTime(item.at) : formatDateTime(item.at);
  return (
    <ListRow
      icon={icon}
      tone={item.isBlocked ? 'warning' : 'neutral'}
      title={title}
      subtitle={joinParts(subject, time)}
      trailing={amount ? <RowAmount amount={amount} /> : undefined}
      onPress={openAction?.onPress}
    >
      {item.isBlocked && (
        <AppText variant="label" color="warning">
          {t('sync.blocked')}
        </AppText>
      )}
    </ListRow>
  );
}
