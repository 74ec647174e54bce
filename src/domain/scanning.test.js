import { buildShipment } from '../../test/factories';
import { createScanDeduplicator, findShipmentByCode } from './scanning';

describe('findShipmentByCode', () => {
  const shipment = buildShipment({
    code: 'KBL-000123',
    tempCode: 'TMP-7K2M9XQ4AB',
  });

  test.each([
    ['a typed code', 'kbl ۱۲۳'],
    ['a temporary code', 'TMP-7K2M9XQ4AB'],
    [
      'a tracking URL',
      `https://a.test/track/${shipment.trackingToken}?lang=ps`,
    ],
  ])('finds a shipment by %s', (_name, text) => {
    expect(findShipmentByCode([shipment], text)).toBe(shipment);
  });

  test('finds nothing for a foreign QR code', () => {
    expect(findShipmentByCode([buildShipment()], 'WIFI:S:shop;;')).toBeNull();
  });
});

describe('createScanDeduplicator', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('accepts each code once, however long it stays in view', () => {
    const { accept } = createScanDeduplicator();
    const frames = [...Array(200).fill('KBL-000123'), 'KBL-000124'];

    const accepted = frames.filter(code => {
      jest.advanceTimersByTime(50);
      return accept(code);
    });

    expect(accepted).toEqual(['KBL-000123', 'KBL-000124']);
  });

  test('suppresses a code that stayed in view during a slow lookup', () => {
    const { accept, extend } = createScanDeduplicator();
    accept('KBL-000123');

    jest.advanceTimersByTime(1500);
    extend('KBL-000123');
    jest.advanceTimersByTime(1500);

    expect(accept('KBL-000123')).toBe(false);
  });

  test('accepts a code that first appeared during a lookup', () => {
    const { accept, extend } = createScanDeduplicator();

    extend('KBL-000124');

    expect(accept('KBL-000124')).toBe(true);
  });

  test('accepts a code again after it was out of view', () => {
    const { accept } = createScanDeduplicator();
    accept('KBL-000123');

    jest.advanceTimersByTime(2500);

    expect(accept('KBL-000123')).toBe(true);
  });
});
