import { hasPermission } from '../domain/permissions';

const EVERYONE_ROUTES = [
  'Dashboard',
  'Notifications',
  'Settings',
  'ChangePassword',
  'Sync',
];

const ROUTE_PERMISSIONS = {
  Wallet: 'view_wallet',
  Payouts: 'decide_payouts',
  Expenses: 'record_expenses',
  ExpenseForm: 'record_expenses',
  Employees: 'view_employees',
  EmployeeDetail: 'view_employees',
  EmployeeForm: 'manage_employees',
  Reports: 'view_reports',
};

/** A route that is not listed above belongs to the daily work of a branch. */
export function canOpenRoute(user, route) {
  return (
    EVERYONE_ROUTES.includes(route) ||
    hasPermission(user, ROUTE_PERMISSIONS[route] ?? 'operate_shipments')
  );
}
