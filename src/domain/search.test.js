import { buildShipment } from '../../test/factories';
import { searchShipments } from './search';

const shipment = buildShipment({
  code: 'KBL-000123',
  tempCode: 'TMP-7K2M9XQ4AB',
  senderName: 'كريم',
  senderPhone: '+93771112233',
  receiverName: 'Mohammad Rahimi',
});
const shipments = [buildShipment({ code: 'KBL-000900' }), shipment];

describe('searchShipments', () => {
  test.each([
    'کریم',
    'kbl 000123',
    'kbl ۱۲۳',
    'tmp-7k2m',
    '۰۷۷ ۱۱۱',
    '+93 77 111 2233',
    '0093771112233',
    'Mohamad Rahimi',
  ])('finds the shipment by "%s"', query => {
    expect(searchShipments(shipments, query)).toEqual([shipment]);
  });

  test('does not match a similar code', () => {
    expect(searchShipments(shipments, 'KBL-000124')).toEqual([]);
  });
});
