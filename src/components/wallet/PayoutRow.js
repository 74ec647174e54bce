import Send from 'lucide-react-native/icons/send';
import { useFormatters } from '../../i18n';
import { showSheet } from '../../store/overlayStore';
import AppText from '../AppText';
import ListRow from '../ListRow';
import PayoutBadge from './PayoutBadge';
import PayoutSheet from './PayoutSheet';

export default function PayoutRow({ payout, title, subtitle }) {
  const { formatMoney, formatNote } = useFormatters();
  return (
    <ListRow
      icon={Send}
      title={title ?? formatMoney(payout.amount)}
      subtitle={subtitle}
      trailing={<PayoutBadge state={payout.state} />}
      onPress={() => showSheet(PayoutSheet, { payout })}
    >
      {payout.state === 'rejected' && payout.decisionNote ? (
        <AppText variant="caption" color="danger" numberOfLines={2}>
          {formatNote(payout.decisionNote)}
        </AppText>
      ) : null}
    </ListRow>
  );
}
