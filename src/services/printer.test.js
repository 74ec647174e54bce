import {
  DeviceEventEmitter,
  Linking,
  NativeModules,
  Platform,
} from 'react-native';

import { createPrinter } from './printer';

const manager = {
  isBluetoothEnabled: jest.fn(),
  enableBluetooth: jest.fn(),
  scanDevices: jest.fn(),
  connect: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
const escpos = { setWidth: jest.fn(), printPic: jest.fn() };
Object.assign(NativeModules, {
  BluetoothManager: manager,
  BluetoothEscposPrinter: escpos,
  BluetoothTscPrinter: {},
});

const NATIVE_SHAPES = {
  android: {
    on: true,
    off: false,
    noPairedDevices: [],
    encodeDevice: JSON.stringify,
    scanResult: '{"paired":[],"found":[]}',
  },
  ios: {
    on: 'true',
    off: 'false',
    noPairedDevices: undefined,
    encodeDevice: device => device,
    scanResult: { paired: '[]', found: '[]' },
  },
};
const DEVICE = { address: '66:22:B3:01:02:03', name: 'MTP-II' };
const JOB = { deviceId: DEVICE.address, paperMm: 58, imageBase64: 'iVBORw0K' };

let printer;

function setUpPlatform(platform) {
  const shapes = NATIVE_SHAPES[platform];
  jest.useFakeTimers();
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  manager.isBluetoothEnabled.mockResolvedValue(shapes.on);
  manager.enableBluetooth.mockResolvedValue(shapes.noPairedDevices);
  manager.scanDevices.mockResolvedValue(shapes.scanResult);
  manager.connect.mockResolvedValue(null);
  escpos.printPic.mockResolvedValue(null);
  printer = createPrinter();
}

function createPendingPromise() {
  return new Promise(() => {});
}

/** Runs every timer, then returns the result of `promise` or its error code. */
async function getOutcome(promise) {
  const outcome = promise.catch(error => error.code);
  await jest.runAllTimersAsync();
  return outcome;
}

async function listDevices() {
  const devices = [];
  await printer.findDevices(device => devices.push(device));
  return devices;
}

describe.each(['android', 'ios'])('printer on %s', platform => {
  const shapes = NATIVE_SHAPES[platform];

  function emitDevice(device) {
    DeviceEventEmitter.emit('EVENT_DEVICE_FOUND', {
      device: shapes.encodeDevice(device),
    });
  }

  function mockDiscovery(devices) {
    manager.scanDevices.mockImplementation(async () => {
      devices.forEach(emitDevice);
      return shapes.scanResult;
    });
  }

  beforeEach(() => setUpPlatform(platform));

  test.each([
    ['on', true],
    ['off', false],
  ])('reports that Bluetooth is %s', async (state, expected) => {
    manager.isBluetoothEnabled.mockResolvedValue(shapes[state]);
    expect(await getOutcome(printer.isBluetoothOn())).toBe(expected);
  });

  test('reports a discovered device once', async () => {
    mockDiscovery([DEVICE, DEVICE]);
    expect(await listDevices()).toEqual([
      { deviceId: DEVICE.address, name: 'MTP-II' },
    ]);
  });

  test('omits devices that have no name', async () => {
    mockDiscovery([{ address: 'A' }, { address: 'B', name: '' }]);
    expect(await listDevices()).toEqual([]);
  });

  test('stops reporting devices when discovery ends', async () => {
    const devices = await listDevices();
    emitDevice(DEVICE);
    expect(devices).toEqual([]);
  });

  test('ends a discovery that never settles', async () => {
    manager.scanDevices.mockImplementation(createPendingPromise);
    expect(await getOutcome(listDevices())).toEqual([]);
  });

  test.each([
    ['findDevices', () => {}],
    ['pair', DEVICE.address],
    ['print', JOB],
  ])('rejects %s while Bluetooth is off', async (method, argument) => {
    manager.isBluetoothEnabled.mockResolvedValue(shapes.off);
    expect(await getOutcome(printer[method](argument))).toBe('bluetooth_off');
  });

  test('pairs by connecting', async () => {
    await printer.pair(DEVICE.address);
    expect(manager.connect).toHaveBeenCalledWith(DEVICE.address);
  });

  test.each([
    [58, 384],
    [80, 576],
  ])('prints %i mm paper at %i dots', async (paperMm, width) => {
    await printer.print({ ...JOB, paperMm });
    expect(escpos.setWidth).toHaveBeenCalledWith(width);
    expect(escpos.printPic).toHaveBeenCalledWith(JOB.imageBase64, {
      width,
      left: 0,
    });
  });

  test('connects before each job', async () => {
    await printer.print(JOB);
    await printer.print(JOB);
    expect(manager.connect).toHaveBeenCalledTimes(2);
  });

  test('starts no job while another is printing', async () => {
    escpos.printPic.mockImplementation(createPendingPromise);
    printer.print(JOB);
    printer.print(JOB);
    await jest.advanceTimersByTimeAsync(1000);
    expect(manager.connect).toHaveBeenCalledTimes(1);
  });

  test('runs the next job after one fails', async () => {
    manager.connect.mockRejectedValueOnce(
      new Error('Unable to connect device'),
    );
    await getOutcome(printer.print(JOB));
    await printer.print(JOB);
    expect(escpos.printPic).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['the connection is refused', manager.connect, 'Unable to connect device'],
    ['a write fails', escpos.printPic, 'COMMAND_NOT_SEND'],
  ])('is unreachable when %s', async (_, nativeMethod, message) => {
    nativeMethod.mockRejectedValue(new Error(message));
    expect(await getOutcome(printer.print(JOB))).toBe('printer_unreachable');
  });

  test.each([
    ['connect', manager.connect],
    ['printPic', escpos.printPic],
  ])('is unreachable when %s never settles', async (_, nativeMethod) => {
    nativeMethod.mockImplementation(createPendingPromise);
    expect(await getOutcome(printer.print(JOB))).toBe('printer_unreachable');
  });

  test('reports Bluetooth being turned off during a job', async () => {
    escpos.printPic.mockImplementation(async () => {
      manager.isBluetoothEnabled.mockResolvedValue(shapes.off);
      throw new Error('COMMAND_NOT_SEND');
    });
    expect(await getOutcome(printer.print(JOB))).toBe('bluetooth_off');
  });
});

describe('printer on android only', () => {
  beforeEach(() => setUpPlatform('android'));

  test('lists paired devices when the OS refuses discovery', async () => {
    manager.enableBluetooth.mockResolvedValue([JSON.stringify(DEVICE)]);
    manager.scanDevices.mockRejectedValue(new Error('NOT_STARTED'));
    expect(await listDevices()).toEqual([
      { deviceId: DEVICE.address, name: 'MTP-II' },
    ]);
  });

  test('rejects when the user declines to turn Bluetooth on', async () => {
    manager.enableBluetooth.mockRejectedValue(new Error('BT NOT ENABLED'));
    expect(await getOutcome(printer.enableBluetooth())).toBe('bluetooth_off');
  });
});

describe('printer on ios only', () => {
  beforeEach(() => setUpPlatform('ios'));

  test('reads the state again while CoreBluetooth starts', async () => {
    manager.isBluetoothEnabled.mockResolvedValueOnce('false');
    expect(await getOutcome(printer.isBluetoothOn())).toBe(true);
  });

  test('opens Settings for the user to turn Bluetooth on', async () => {
    await printer.enableBluetooth();
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
