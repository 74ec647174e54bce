import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createRoot } from 'react-dom/client';
import App from '../src/App';
import { setPermission, useDevice } from './device';
import DatePicker from './fakes/DatePicker';
import ScannerView, { scanCode } from './fakes/ScannerView';
import { backHandler, pressBack } from './fakes/backHandler';
import { captureView } from './fakes/captureView';
import { imagePicker } from './fakes/imagePicker';
import { layoutDirection } from './fakes/layoutDirection';
import { network } from './fakes/network';
import { printer } from './fakes/printer';
import { emitPushMessage, push } from './fakes/push';
import {
  crashReporter,
  fileSharing,
  links,
  permissions,
  tokenStorage,
  vibrate,
} from './fakes/system';
import DevicePanel from './panel/DevicePanel';
import { SERVER_URL, STORAGE_NAME } from './settings';

const services = {
  serverUrl: SERVER_URL,
  storage: createAsyncStorage(STORAGE_NAME),
  tokenStorage,
  network,
  permissions,
  ScannerView,
  DatePicker,
  layoutDirection,
  printer,
  captureView,
  push,
  crashReporter,
  fileSharing,
  imagePicker,
  links,
  vibrate,
  backHandler,
};

// The browser tests operate the same controls as the device panel.
window.device = {
  getState: useDevice.getState,
  setState: useDevice.setState,
  subscribe: useDevice.subscribe,
  setPermission,
  scanCode,
  pressBack,
  emitPushMessage,
  writeStorage: entries => services.storage.setMany(entries),
};

createRoot(document.getElementById('phone')).render(
  <App services={services} />,
);
createRoot(document.getElementById('panel')).render(<DevicePanel />);
