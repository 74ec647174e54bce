// uuid requires the global crypto that this import installs.
import 'react-native-get-random-values';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry, BackHandler } from 'react-native';

import { name as appName } from './app.json';
import App from './src/App';
import { captureView } from './src/services/captureView';
import { createCrashReporter } from './src/services/crashReporter';
import DatePicker from './src/services/DatePicker';
import { fileSharing } from './src/services/fileSharing';
import { imagePicker } from './src/services/imagePicker';
import { layoutDirection } from './src/services/layoutDirection';
import { links } from './src/services/links';
import { network } from './src/services/network';
import { permissions } from './src/services/permissions';
import { createPrinter } from './src/services/printer';
import { createPush } from './src/services/push';
import ScannerView from './src/services/ScannerView';
import { resolveServerUrl } from './src/services/serverUrl';
import { tokenStorage } from './src/services/tokenStorage';
import { vibrate } from './src/services/vibrate';

const storage = createAsyncStorage('karwan');

const services = {
  crashReporter: createCrashReporter(),
  serverUrl: resolveServerUrl(process.env.KARWAN_SERVER_URL),
  storage,
  tokenStorage,
  network,
  permissions,
  ScannerView,
  DatePicker,
  layoutDirection,
  printer: createPrinter(),
  captureView,
  push: createPush(storage),
  fileSharing,
  imagePicker,
  links,
  vibrate,
  backHandler: BackHandler,
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
