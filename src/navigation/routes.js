import DashboardScreen from '../screens/dashboard/DashboardScreen';
import DayCloseScreen from '../screens/dayClose/DayCloseScreen';
import DriverCashScreen from '../screens/driverCash/DriverCashScreen';
import ExpenseFormScreen from '../screens/expenses/ExpenseFormScreen';
import ExpensesScreen from '../screens/expenses/ExpensesScreen';
import PaymentsScreen from '../screens/payments/PaymentsScreen';
import PrinterSettingsScreen from '../screens/printing/PrinterSettingsScreen';
import ReportsScreen from '../screens/reports/ReportsScreen';
import ScanScreen from '../screens/scan/ScanScreen';
import ChangePasswordScreen from '../screens/settings/ChangePasswordScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import ShipmentsScreen from '../screens/shipments/ShipmentsScreen';
import PayoutsScreen from '../screens/wallet/PayoutsScreen';
import WalletScreen from '../screens/wallet/WalletScreen';

/** The screens of a signed-in user by route name. The first is the initial route. */
export const SCREENS = {
  Dashboard: DashboardScreen,
  Shipments: ShipmentsScreen,
  Scan: ScanScreen,
  DriverCash: DriverCashScreen,
  DayClose: DayCloseScreen,
  Payments: PaymentsScreen,
  Wallet: WalletScreen,
  Payouts: PayoutsScreen,
  Expenses: ExpensesScreen,
  ExpenseForm: ExpenseFormScreen,
  Reports: ReportsScreen,
  ChangePassword: ChangePasswordScreen,
  PrinterSettings: PrinterSettingsScreen,
  Settings: SettingsScreen,
};
