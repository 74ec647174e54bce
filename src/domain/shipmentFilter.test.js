import { buildShipment } from '../../test/factories';
import { countByStatus } from './shipmentFilter';

const TODAY = '2027-01-11';
const THIS_MORNING = '2027-01-11T05:00:00Z';
const LAST_WEEK = '2027-01-04T05:00:00Z';

test('open statuses count at any age, final ones by their closing day', () => {
  const createdAt = LAST_WEEK;
  const shipments = [
    buildShipment({ createdAt }),
    buildShipment({ createdAt, status: 'delivered' }),
    buildShipment({ createdAt, status: 'delivered', statusAt: THIS_MORNING }),
  ];

  expect(countByStatus(shipments, { from: TODAY, to: TODAY })).toMatchObject({
    pending: 1,
    delivered: 1,
  });
});
