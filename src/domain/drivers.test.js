import { buildIncomingShipment, DRIVER, MANAGER } from '../../test/factories';
import { getDriverLoads } from './drivers';

const NOW = Date.parse('2027-01-11T05:00:00Z');
const LAST_WEEK = '2027-01-04T05:00:00Z';

test("a driver's load has its overdue count and the amount to collect", () => {
  const overdueShipment = buildIncomingShipment({
    status: 'assigned',
    assigneeId: DRIVER.id,
    assignedAt: LAST_WEEK,
    itemValue: 700,
  });

  expect(
    getDriverLoads([MANAGER, DRIVER], [overdueShipment], NOW),
  ).toMatchObject([{ driver: DRIVER, overdueCount: 1, amountDue: 700 }]);
});
