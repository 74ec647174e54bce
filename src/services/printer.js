import { Linking, NativeEventEmitter, Platform } from 'react-native';

import { DOTS_BY_PAPER_MM } from '../config/paper';
import { createMutex } from '../domain/mutex';
import { createServiceError } from './serviceError';
import { rejectAfterTimeout, waitForDelay } from './timing';

const IOS_STARTUP_DELAY_MS = 500;
const DISCOVERY_TIMEOUT_MS = 35000;
const CONNECT_TIMEOUT_MS = 15000;
// Pairing includes the time that the user takes to enter the printer's PIN.
const PAIR_TIMEOUT_MS = 60000;
// iOS sends an image over BLE in writes of at most 72 bytes.
const PRINT_TIMEOUT_MS = { android: 30000, ios: 120000 };

// Loaded on first use, so that a session that never prints never starts Bluetooth.
function loadLibrary() {
  return require('react-native-bluetooth-escpos-printer');
}

async function readBluetoothState() {
  // Android resolves a boolean, iOS the string "true" or "false".
  const isEnabled = await loadLibrary().BluetoothManager.isBluetoothEnabled();
  return String(isEnabled) === 'true';
}

async function isBluetoothOn() {
  const isOn = await readBluetoothState();
  if (isOn || Platform.OS === 'android') {
    return isOn;
  }
  // iOS reports "false" until CoreBluetooth has started.
  await waitForDelay(IOS_STARTUP_DELAY_MS);
  return readBluetoothState();
}

async function assertBluetoothOn() {
  if (!(await isBluetoothOn())) {
    throw createServiceError('bluetooth_off', 'Bluetooth is off');
  }
}

async function enableBluetooth() {
  if (Platform.OS === 'ios') {
    // iOS has no API that turns Bluetooth on.
    await Linking.openSettings();
    return;
  }
  try {
    await loadLibrary().BluetoothManager.enableBluetooth();
  } catch (error) {
    throw createServiceError('bluetooth_off', error.message);
  }
}

/** Reports each named device once, and resolves when discovery ends. */
async function findDevices(onDevice) {
  await assertBluetoothOn();
  const { BluetoothManager } = loadLibrary();
  const reportedAddresses = new Set();

  // Android passes a JSON string, iOS an object.
  function reportDevice(device) {
    const { address, name } =
      typeof device === 'string' ? JSON.parse(device) : device;
    if (name && !reportedAddresses.has(address)) {
      reportedAddresses.add(address);
      onDevice({ deviceId: address, name });
    }
  }

  // While Bluetooth is on, this call only returns Android's paired devices.
  const pairedDevices = await BluetoothManager.enableBluetooth();
  pairedDevices?.forEach(reportDevice);

  // The Android module lacks the listener methods that the emitter expects.
  const subscription = new NativeEventEmitter(
    Platform.OS === 'ios' ? BluetoothManager : undefined,
  ).addListener('EVENT_DEVICE_FOUND', event => reportDevice(event.device));
  try {
    await rejectAfterTimeout(
      BluetoothManager.scanDevices(),
      DISCOVERY_TIMEOUT_MS,
    );
  } catch {
    // Android 10 and 11 refuse discovery while location is off. The devices
    // already reported stay usable, so only Bluetooth being off is an error.
    await assertBluetoothOn();
  } finally {
    subscription.remove();
  }
}

// On iOS, connect never settles while the printer is off.
function connectDevice(deviceId, timeoutMs) {
  const { BluetoothManager } = loadLibrary();
  return rejectAfterTimeout(BluetoothManager.connect(deviceId), timeoutMs);
}

async function printImage({ deviceId, paperMm, imageBase64 }) {
  const { BluetoothEscposPrinter } = loadLibrary();
  const width = DOTS_BY_PAPER_MM[paperMm];

  await connectDevice(deviceId, CONNECT_TIMEOUT_MS);
  BluetoothEscposPrinter.setWidth(width);
  await rejectAfterTimeout(
    BluetoothEscposPrinter.printPic(imageBase64, { width, left: 0 }),
    PRINT_TIMEOUT_MS[Platform.OS],
  );
}

async function runJob(job) {
  await assertBluetoothOn();
  try {
    await job();
  } catch (error) {
    await assertBluetoothOn();
    throw createServiceError('printer_unreachable', error.message);
  }
}

/**
 * Callers obtain the Bluetooth permission first. Methods reject with code
 * 'bluetooth_off' or 'printer_unreachable'.
 */
export function createPrinter() {
  // The library tracks one connection and one pending promise at a time.
  const runExclusively = createMutex();
  const enqueueJob = job => runExclusively(() => runJob(job));

  return {
    isBluetoothOn,
    enableBluetooth,
    findDevices,
    pair: deviceId =>
      enqueueJob(() => connectDevice(deviceId, PAIR_TIMEOUT_MS)),
    print: request => enqueueJob(() => printImage(request)),
  };
}
