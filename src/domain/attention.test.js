import {
  buildIncomingShipment,
  buildShipment,
  DRIVER,
  MANAGER,
} from '../../test/factories';
import { getAttentionItems } from './attention';

const NOW = Date.parse('2027-01-11T05:00:00Z');
const LAST_WEEK = '2027-01-04T05:00:00Z';

test("attention items leave out the other branch's work", () => {
  const overdueShipment = buildIncomingShipment({
    status: 'assigned',
    assigneeId: DRIVER.id,
    assignedAt: LAST_WEEK,
  });
  const shipments = [overdueShipment, buildShipment({ status: 'arrived' })];

  expect(getAttentionItems(shipments, { user: MANAGER, now: NOW })).toEqual([
    { kind: 'overdue', count: 1, filter: { attention: 'overdue' } },
  ]);
});
