import PackageOpen from 'lucide-react-native/icons/package-open';
import Truck from 'lucide-react-native/icons/truck';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useTranslation } from '../../i18n';
import Badge from '../Badge';

const STATE_APPEARANCES = {
  open: { icon: PackageOpen, tone: 'waiting' },
  dispatched: { icon: Truck, tone: 'in_transit' },
  received: { icon: Warehouse, tone: 'arrived' },
};

export default function BatchStateBadge({ state }) {
  const { t } = useTranslation();
  return (
    <Badge label={t(`batches.states.${state}`)} {...STATE_APPEARANCES[state]} />
  );
}
