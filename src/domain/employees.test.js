import { DRIVER, MANAGER, buildUser } from '../../test/factories';
import { canManageEmployee, groupEmployees } from './employees';

test('drivers are ordered by completion rate, and one without a rate is last', () => {
  const drivers = [null, 0, 0.9].map(completionRate => ({
    ...buildUser({ role: 'driver' }),
    completionRate,
  }));
  const rows = drivers.map(({ id, completionRate }) => ({
    userId: id,
    completionRate,
  }));

  const groups = groupEmployees(drivers, rows);

  expect(
    groups.drivers.map(({ performance }) => performance.completionRate),
  ).toEqual([0.9, 0, null]);
});

test('an inactive driver is listed only as inactive', () => {
  const driver = { ...DRIVER, active: false };

  expect(groupEmployees([MANAGER, driver])).toEqual({
    drivers: [],
    officeStaff: [MANAGER],
    inactiveStaff: [driver],
  });
});

test.each([
  ['manager', 'driver', true],
  ['manager', 'supervisor', true],
  ['manager', 'manager', false],
  ['admin', 'driver', false],
])('a %s manages a %s: %s', (userRole, role, expected) => {
  expect(
    canManageEmployee(buildUser({ role: userRole }), buildUser({ role })),
  ).toBe(expected);
});
