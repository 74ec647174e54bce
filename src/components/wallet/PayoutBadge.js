import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from '../../i18n';
import Badge from '../Badge';

export const PAYOUT_APPEARANCES = {
  requested: { icon: Clock, tone: 'warning' },
  approved: { icon: Check, tone: 'info' },
  paid: { icon: CircleCheck, tone: 'success' },
  rejected: { icon: CircleX, tone: 'danger' },
};

export default function PayoutBadge({ state }) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`payouts.states.${state}`)}
      {...PAYOUT_APPEARANCES[state]}
    />
  );
}
