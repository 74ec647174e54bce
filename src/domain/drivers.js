import { summarizeShipments } from './batches';
import { sumAmounts } from './money';
import { LIMITS } from './rules';

const OVERDUE_MS = LIMITS.overdueHours * 60 * 60 * 1000;

export function isWithDriver({ status }) {
  return status === 'assigned' || status === 'out_for_delivery';
}

export function isOverdue(shipment, now) {
  return (
    isWithDriver(shipment) && now - Date.parse(shipment.assignedAt) > OVERDUE_MS
  );
}

/** Lists every active driver, and any other employee who holds a shipment. */
export function getDriverLoads(employees, shipments, now) {
  const heldShipments = shipments.filter(isWithDriver);
  return employees
    .map(driver => {
      const load = heldShipments.filter(
        shipment => shipment.assigneeId === driver.id,
      );
      const assignedCount = load.filter(
        shipment => shipment.status === 'assigned',
      ).length;
      return {
        driver,
        shipments: load,
        assignedCount,
        outForDeliveryCount: load.length - assignedCount,
        overdueCount: load.filter(shipment => isOverdue(shipment, now)).length,
        amountDue: summarizeShipments(load).receiverDue,
      };
    })
    .filter(
      ({ driver, shipments: load }) =>
        load.length > 0 || (driver.role === 'driver' && driver.active),
    );
}

export function isHeldByDriver(payment) {
  return (
    payment.isDriverCash && !payment.handoverId && payment.state === 'recorded'
  );
}

/** Groups the cash that drivers still hold by driver, largest amount first. */
export function getDriverCash(branchPayments) {
  const heldPayments = branchPayments.filter(isHeldByDriver);
  const driverIds = new Set(heldPayments.map(payment => payment.collectedBy));
  return Array.from(driverIds, driverId => {
    const payments = heldPayments.filter(
      payment => payment.collectedBy === driverId,
    );
    return {
      driverId,
      driverName: payments[0].collectedByName,
      amount: sumAmounts(payments),
      payments,
    };
  }).sort((first, second) => second.amount - first.amount);
}
