import AssignmentsScreen from '../screens/assignments/AssignmentsScreen';
import DriverLoadScreen from '../screens/assignments/DriverLoadScreen';
import BatchAddScanScreen from '../screens/batches/BatchAddScanScreen';
import BatchAddScreen from '../screens/batches/BatchAddScreen';
import BatchDetailScreen from '../screens/batches/BatchDetailScreen';
import BatchReceiveScanScreen from '../screens/batches/BatchReceiveScanScreen';
import BatchReceiveScreen from '../screens/batches/BatchReceiveScreen';
import BatchRemoveScreen from '../screens/batches/BatchRemoveScreen';
import BatchesScreen from '../screens/batches/BatchesScreen';
import DashboardScreen from '../screens/dashboard/DashboardScreen';
import DayCloseScreen from '../screens/dayClose/DayCloseScreen';
import DriverCashScreen from '../screens/driverCash/DriverCashScreen';
import EmployeeDetailScreen from '../screens/employees/EmployeeDetailScreen';
import EmployeeFormScreen from '../screens/employees/EmployeeFormScreen';
import EmployeesScreen from '../screens/employees/EmployeesScreen';
import ExpenseFormScreen from '../screens/expenses/ExpenseFormScreen';
import ExpensesScreen from '../screens/expenses/ExpensesScreen';
import NotificationsScreen from '../screens/notifications/NotificationsScreen';
import PaymentsScreen from '../screens/payments/PaymentsScreen';
import PrinterSettingsScreen from '../screens/printing/PrinterSettingsScreen';
import ReportsScreen from '../screens/reports/ReportsScreen';
import ReturnStartScreen from '../screens/returns/ReturnStartScreen';
import ReturnsScreen from '../screens/returns/ReturnsScreen';
import ScanScreen from '../screens/scan/ScanScreen';
import ChangePasswordScreen from '../screens/settings/ChangePasswordScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import ShipmentDetailScreen from '../screens/shipments/ShipmentDetailScreen';
import ShipmentFormScreen from '../screens/shipments/ShipmentFormScreen';
import ShipmentsScreen from '../screens/shipments/ShipmentsScreen';
import SyncScreen from '../screens/sync/SyncScreen';
import PayoutsScreen from '../screens/wallet/PayoutsScreen';
import WalletScreen from '../screens/wallet/WalletScreen';

/** The screens of a signed-in user by route name. The first is the initial route. */
export const SCREENS = {
  Dashboard: DashboardScreen,
  Shipments: ShipmentsScreen,
  ShipmentDetail: ShipmentDetailScreen,
  ShipmentForm: ShipmentFormScreen,
  Scan: ScanScreen,
  DriverCash: DriverCashScreen,
  DayClose: DayCloseScreen,
  Payments: PaymentsScreen,
  Wallet: WalletScreen,
  Payouts: PayoutsScreen,
  Expenses: ExpensesScreen,
  ExpenseForm: ExpenseFormScreen,
  Reports: ReportsScreen,
  Batches: BatchesScreen,
  BatchDetail: BatchDetailScreen,
  BatchAdd: BatchAddScreen,
  BatchAddScan: BatchAddScanScreen,
  BatchRemove: BatchRemoveScreen,
  BatchReceive: BatchReceiveScreen,
  BatchReceiveScan: BatchReceiveScanScreen,
  Assignments: AssignmentsScreen,
  DriverLoad: DriverLoadScreen,
  Returns: ReturnsScreen,
  ReturnStart: ReturnStartScreen,
  ChangePassword: ChangePasswordScreen,
  PrinterSettings: PrinterSettingsScreen,
  Settings: SettingsScreen,
  Employees: EmployeesScreen,
  EmployeeDetail: EmployeeDetailScreen,
  EmployeeForm: EmployeeFormScreen,
  Notifications: NotificationsScreen,
  Sync: SyncScreen,
};
