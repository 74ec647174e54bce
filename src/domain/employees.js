import { hasPermission } from './permissions';

export const MANAGED_ROLES = ['driver', 'supervisor'];

// Below this rate a driver's bar is drawn as a warning.
const EXPECTED_COMPLETION_RATE = 0.8;

export function canManageEmployee(user, employee) {
  return (
    hasPermission(user, 'manage_employees') &&
    MANAGED_ROLES.includes(employee.role)
  );
}

export function isRateLow(completionRate) {
  return completionRate < EXPECTED_COMPLETION_RATE;
}

/**
 * Splits `employees` into `drivers`, as `{employee, performance}` with the best
 * completion rate first, `officeStaff` and `inactiveStaff`.
 */
export function groupEmployees(employees, performanceRows = []) {
  const rowsByUserId = new Map(performanceRows.map(row => [row.userId, row]));
  const getRate = ({ performance }) => performance?.completionRate ?? -1;
  const getDeliveredCount = ({ performance }) => performance?.delivered ?? 0;
  const activeStaff = employees.filter(({ active }) => active);
  return {
    drivers: activeStaff
      .filter(({ role }) => role === 'driver')
      .map(employee => ({
        employee,
        performance: rowsByUserId.get(employee.id),
      }))
      .sort(
        (first, second) =>
          getRate(second) - getRate(first) ||
          getDeliveredCount(second) - getDeliveredCount(first),
      ),
    officeStaff: activeStaff.filter(({ role }) => role !== 'driver'),
    inactiveStaff: employees.filter(({ active }) => !active),
  };
}
