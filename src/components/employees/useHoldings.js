import { useDriverLoads } from '../../store/employees';
import { useDriverCash } from '../../store/handovers';

/** The shipments and the cash that an employee of the user's own branch holds now. */
export default function useHoldings(employeeId) {
  const load = useDriverLoads().find(({ driver }) => driver.id === employeeId);
  const cash = useDriverCash().find(({ driverId }) => driverId === employeeId);
  return {
    shipmentCount: load?.shipments.length ?? 0,
    cashAmount: cash?.amount ?? 0,
  };
}
