import Bike from 'lucide-react-native/icons/bike';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { memo } from 'react';
import { useTranslation } from '../i18n';
import Badge from './Badge';

export const STATUS_ICONS = {
  pending: Clock,
  waiting: Hourglass,
  in_transit: Truck,
  arrived: Warehouse,
  assigned: UserCheck,
  out_for_delivery: Bike,
  delivered: CircleCheck,
  cancelled: CircleX,
  returned: Undo2,
};

function StatusBadge({ status }) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`status.${status}`)}
      icon={STATUS_ICONS[status]}
      tone={status}
    />
  );
}

export default memo(StatusBadge);
