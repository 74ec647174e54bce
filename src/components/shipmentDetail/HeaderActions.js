import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Printer from 'lucide-react-native/icons/printer';

import { useTranslation } from '../../i18n';
import HeaderButton from '../layout/HeaderButton';
import { printLabels } from '../printing/print';
import useActionPicker from './useActionPicker';
import useMenuActions from './useMenuActions';

export default function HeaderActions({ shipment, user }) {
  const { t } = useTranslation();
  const pickAction = useActionPicker(shipment);
  const actions = useMenuActions(shipment, user);
  return (
    <>
      <HeaderButton
        icon={Printer}
        label={t('shipmentDetail.quickPrint')}
        onPress={() => printLabels([shipment.id])}
      />
      <HeaderButton
        icon={EllipsisVertical}
        label={t('common.more')}
        onPress={() => pickAction({ actions })}
      />
    </>
  );
}
