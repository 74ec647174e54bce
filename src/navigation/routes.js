import DashboardScreen from '../screens/dashboard/DashboardScreen';
import DayCloseScreen from '../screens/dayClose/DayCloseScreen';
import DriverCashScreen from '../screens/driverCash/DriverCashScreen';
import ScanScreen from '../screens/scan/ScanScreen';
import PrinterSettingsScreen from '../screens/printing/PrinterSettingsScreen';
import ChangePasswordScreen from '../screens/settings/ChangePasswordScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import ShipmentsScreen from '../screens/shipments/ShipmentsScreen';

/** The screens of a signed-in user by route name. The first is the initial route. */
export const SCREENS = {
  Dashboard: DashboardScreen,
  Shipments: ShipmentsScreen,
  Scan: ScanScreen,
  DriverCash: DriverCashScreen,
  DayClose: DayCloseScreen,
  ChangePassword: ChangePasswordScreen,
  PrinterSettings: PrinterSettingsScreen,
  Settings: SettingsScreen,
};
