import { createServiceError } from '../../src/services/serviceError';
import { waitForDelay } from '../../src/services/timing';
import { appendToDevice, useDevice } from '../device';

const PRINTER = { deviceId: '66:22:B3:4F:10:A7', name: 'MTP-II' };
const BLUETOOTH_DELAY_MS = 250;

async function connectBluetooth({ needsPrinter }) {
  await waitForDelay(BLUETOOTH_DELAY_MS);
  const { isBluetoothOn, isPrinterOn } = useDevice.getState();
  if (!isBluetoothOn) {
    throw createServiceError('bluetooth_off', 'Bluetooth is off');
  }
  if (needsPrinter && !isPrinterOn) {
    throw createServiceError('printer_unreachable', 'The printer is off');
  }
}

export const printer = {
  isBluetoothOn: async () => useDevice.getState().isBluetoothOn,
  enableBluetooth: async () => useDevice.setState({ isBluetoothOn: true }),
  async findDevices(onDevice) {
    await connectBluetooth({ needsPrinter: false });
    if (useDevice.getState().isPrinterOn) {
      onDevice(PRINTER);
    }
  },
  pair: () => connectBluetooth({ needsPrinter: true }),
  async print({ paperMm, imageBase64 }) {
    await connectBluetooth({ needsPrinter: true });
    appendToDevice('printedImages', { paperMm, imageBase64 });
  },
};
