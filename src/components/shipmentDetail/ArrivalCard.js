import BellRing from 'lucide-react-native/icons/bell-ring';
import UserCheck from 'lucide-react-native/icons/user-check';

import { useTranslation } from '../../i18n';
import { useBranch } from '../../store/branches';
import Card from '../Card';
import ListRow from '../ListRow';
import DividedRows from '../layout/DividedRows';
import useStatusChange from '../shipments/useStatusChange';
import { openArrivalMessageSheet } from './ArrivalMessageSheet';

/** The two ways in which an Arrived `shipment` reaches a receiver who is not at the counter. */
export default function ArrivalCard({ shipment }) {
  const { t } = useTranslation();
  const branch = useBranch(shipment.destBranchId);
  const requestStatusChange = useStatusChange();
  return (
    <Card padding="rows">
      <DividedRows>
        <ListRow
          icon={BellRing}
          tone="arrived"
          title={t('pickup.tellReceiver')}
          subtitle={t('pickup.tellReceiverHint')}
          onPress={() => openArrivalMessageSheet(shipment, branch)}
        />
        <ListRow
          icon={UserCheck}
          tone="assigned"
          title={t('shipmentDetail.actions.assign')}
          onPress={() => requestStatusChange([shipment], 'assigned')}
        />
      </DividedRows>
    </Card>
  );
}
