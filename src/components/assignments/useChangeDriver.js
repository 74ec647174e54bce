import { useTranslation } from '../../i18n';
import { reassignShipment } from '../../store/shipmentActions';
import { showToast } from '../feedback/Toaster';
import useAction from '../feedback/useAction';
import { pickDriver } from './pickDriver';

/** Returns a function that asks for another driver and gives them the Assigned `shipments`. */
export default function useChangeDriver() {
  const { t } = useTranslation();
  const { run } = useAction();
  return shipments =>
    run(async () => {
      const driverId = await pickDriver({
        excludedId: shipments[0].assigneeId,
      });
      if (driverId) {
        for (const { id } of shipments) {
          await reassignShipment(id, driverId);
        }
        showToast(t('assignments.driverChanged', { count: shipments.length }));
      }
    });
}
