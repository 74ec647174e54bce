import { useMemo } from 'react';

import * as employeesApi from '../api/employees';
import { getDriverLoads } from '../domain/drivers';
import { createId } from '../domain/identifiers';
import { sortByText } from '../domain/ordering';
import { EMPLOYEE_FIELDS, pickFields } from '../domain/validation';
import { request } from './connection';
import { selectItems, useFigures } from './figures';
import { useAllShipments, useRecordStore } from './recordStore';
import { getNow, syncNow } from './syncStore';

export function useEmployees() {
  const users = useRecordStore(state => state.users);
  return useMemo(() => sortByText(users.values(), 'name'), [users]);
}

export function useEmployee(id) {
  return useRecordStore(state => state.users.get(id));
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
  const employee = await employeesApi.createEmployee(request, {
    id: createId(),
    ...pickFields(EMPLOYEE_FIELDS, values),
  });
  await syncNow();
  return employee;
}

export async function updateEmployee(id, { name, phone, active, password }) {
  const employee = await employeesApi.updateEmployee(request, {
    id,
    name,
    phone,
    active,
    password: password || null,
  });
  await syncNow();
  return employee;
}
