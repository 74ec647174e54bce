import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import * as employeesApi from '../api/employees';
import { getDriverLoads } from '../domain/drivers';
import { AppError } from '../domain/errors';
import { createId } from '../domain/identifiers';
import { sortByText } from '../domain/ordering';
import { EMPLOYEE_FIELDS, pickFields } from '../domain/validation';
import { useSelectedBranchId } from './branches';
import { request } from './connection';
import { usePermission } from './currentUser';
import { selectItems, useFigures } from './figures';
import { useAllShipments, useRecordStore } from './recordStore';
import { getNow, syncNow } from './syncStore';

const FIELDS_BY_ERROR_CODE = {
  username_taken: 'username',
  phone_taken: 'phone',
};

/** Attributes a duplicate username or phone to its form field. */
function throwFieldError(error) {
  const field = FIELDS_BY_ERROR_CODE[error.code];
  if (!field) {
    throw error;
  }
  const fields = { [field]: { code: error.code } };
  throw new AppError(error.code, { fields, cause: error });
}

export function useEmployees() {
  const users = useRecordStore(state => state.users);
  return useMemo(() => sortByText(users.values(), 'name'), [users]);
}

export function useEmployee(id) {
  return useRecordStore(state => state.users.get(id));
}

/**
 * The employees that the user oversees. An administrator's cache holds none, so
 * `query` reads those of the selected branch; for a manager it is null.
 */
export function useOverseenEmployees() {
  const isAdministrator = usePermission('view_all_branches');
  const cachedEmployees = useEmployees();
  const params = { branchId: useSelectedBranchId() };
  const query = useQuery({
    queryKey: ['employees', params],
    queryFn: () => employeesApi.listEmployees(request, params),
    select: selectItems,
    enabled: isAdministrator,
  });
  return isAdministrator
    ? { employees: query.data ?? [], query }
    : { employees: cachedEmployees, query: null };
}

export function useDriverLoads() {
  const employees = useEmployees();
  const shipments = useAllShipments();
  return useMemo(
    () => getDriverLoads(employees, shipments, getNow()),
    [employees, shipments],
  );
}

export function useEmployeePerformance(range) {
  return useFigures('performance', employeesApi.getPerformance, range, {
    select: selectItems,
  });
}

export async function createEmployee(values) {
  const employee = await employeesApi
    .createEmployee(request, {
      id: createId(),
      ...pickFields(EMPLOYEE_FIELDS, values),
    })
    .catch(throwFieldError);
  await syncNow();
  return employee;
}

export async function updateEmployee(id, { name, phone, active, password }) {
  const employee = await employeesApi
    .updateEmployee(request, {
      id,
      name,
      phone,
      active,
      password: password || null,
    })
    .catch(throwFieldError);
  await syncNow();
  return employee;
}
