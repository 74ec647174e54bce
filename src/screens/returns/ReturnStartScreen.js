import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo } from 'react';
import EmptyState from '../../components/feedback/EmptyState';
import ShipmentPicker from '../../components/shipments/ShipmentPicker';
import useStatusChange from '../../components/shipments/useStatusChange';
import { getTransitionBlocker } from '../../domain/transitions';
import { useTranslation } from '../../i18n';
import { useUser } from '../../store/sessionStore';
import { useShipmentList } from '../../store/shipments';

export default function ReturnStartScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const requestStatusChange = useStatusChange();
  const shipments = useShipmentList({ direction: 'incoming' });
  const returnableShipments = useMemo(
    () =>
      shipments.filter(
        shipment => !getTransitionBlocker(shipment, 'returned', user),
      ),
    [shipments, user],
  );

  async function startReturns(selectedShipments) {
    if (await requestStatusChange(selectedShipments, 'returned')) {
      navigation.popTo('Returns', { group: 'ownBranch' });
    }
  }

  return (
    <ShipmentPicker
      title={t('returns.start')}
      shipments={returnableShipments}
      getSubmitLabel={number => t('returns.returnCount', { number })}
      onSubmit={startReturns}
      emptyState={
        <EmptyState
          icon={Undo2}
          title={t('returns.noneReturnable')}
          message={t('returns.noneReturnableHint')}
        />
      }
    />
  );
}
