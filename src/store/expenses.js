import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import * as expensesApi from '../api/expenses';
import { AppError, throwIfBlocked } from '../domain/errors';
import {
  getExpenseDateBlocker,
  getExpenseEditBlocker,
  getPhotoBlocker,
  sumExpenses,
} from '../domain/expenses';
import { createId } from '../domain/identifiers';
import { sortNewestFirst } from '../domain/ordering';
import { EXPENSE_FIELDS, pickFields } from '../domain/validation';
import {
  correctFailedForm,
  enqueue,
  request,
  requireRecord,
} from './connection';
import { NOT_PERSISTED, queryClient } from './queryClient';
import { useRecordList, useRecordStore } from './recordStore';
import { discardItem, getNow, useSyncStore } from './syncStore';
import { useRangeList } from './useRangeList';

const EXPENSE_SOURCE = {
  name: 'expenses',
  listRecords: expensesApi.listExpenses,
  getSubtotals: expensesApi.getExpenseSubtotals,
  getDay: expense => expense.date,
  isUnknownToServer: expense => expense.isNew,
  sumItems: sumExpenses,
};

export function useExpenses({ from, to }) {
  const expenses = useRecordList('expenses', 'createdAt');
  const cachedItems = useMemo(
    () => expenses.filter(({ date }) => date >= from && date <= to),
    [expenses, from, to],
  );
  const list = useRangeList(EXPENSE_SOURCE, { from, to }, cachedItems);
  // The server orders by `createdAt`, which separates a backdated expense from its day.
  const items = useMemo(
    () => sortNewestFirst(list.items, 'date'),
    [list.items],
  );
  return { ...list, items };
}

function findListedExpense(id) {
  return queryClient
    .getQueriesData({ queryKey: ['expenses'] })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(page => page.items)
    .find(expense => expense.id === id);
}

/** Returns a cached expense, or an older one that a list has loaded. */
export function useExpense(id) {
  const cached = useRecordStore(state => state.expenses.get(id));
  return cached ?? findListedExpense(id);
}

function selectFailedItems({ items }, expenseId) {
  return items.filter(
    item => item.state === 'failed' && item.summary?.expenseId === expenseId,
  );
}

/** Returns the error with which the server refused a write of the expense. */
export function useExpenseRefusal(id) {
  return useSyncStore(state => selectFailedItems(state, id)[0]?.lastError);
}

function listFailedItems(expenseId) {
  return selectFailedItems(useSyncStore.getState(), expenseId);
}

function discardItems(items) {
  return Promise.all(items.map(item => discardItem(item.id)));
}

function readAsDataUri(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Loads the photo through the API client, which renews an expired token. */
export function useReceiptUri(expense) {
  const { id, hasReceipt = false, queuedReceiptUri } = expense ?? {};
  const isOnServer = hasReceipt && !queuedReceiptUri;
  const query = useQuery({
    queryKey: ['receipt', id],
    queryFn: async () =>
      readAsDataUri(await expensesApi.getReceipt(request, id)),
    enabled: isOnServer,
    meta: NOT_PERSISTED,
  });
  return {
    uri: (isOnServer ? query.data : queuedReceiptUri) ?? null,
    isPending: isOnServer && query.isLoading,
    error: isOnServer ? query.error : null,
    refetch: query.refetch,
  };
}

function summarizeExpense({ id, category, amount }) {
  return { expenseId: id, category, amount };
}

function buildOperation(op, expense, fields) {
  return {
    op,
    payload: { id: expense.id, ...fields },
    summary: summarizeExpense(expense),
  };
}

function buildReceiptOperations(expense, image) {
  if (image) {
    return [buildOperation('uploadReceipt', expense, { image })];
  }
  return image === null && expense.hasReceipt
    ? [buildOperation('deleteReceipt', expense)]
    : [];
}

function readExpenseForm(values, image) {
  const code = getExpenseDateBlocker(values.date, getNow());
  if (code) {
    throw new AppError(code, { fields: { date: { code } } });
  }
  throwIfBlocked(image && getPhotoBlocker(image));
  return { note: '', ...pickFields(EXPENSE_FIELDS, values) };
}

export async function createExpense(values, image) {
  const fields = readExpenseForm(values, image);
  const expense = { id: createId(), ...fields };
  const { expenses } = await enqueue(() => [
    buildOperation('createExpense', expense, fields),
    ...buildReceiptOperations(expense, image),
  ]);
  return expenses.get(expense.id);
}

function requireEditableExpense(records, id, user) {
  const expense = requireRecord(records.expenses, id);
  throwIfBlocked(getExpenseEditBlocker(expense, user, getNow()));
  return expense;
}

/** @param image A new photo; null removes the photo, undefined keeps it. */
export async function updateExpense(id, values, image) {
  const fields = readExpenseForm(values, image);
  const summary = summarizeExpense({ id, ...fields });
  if (image !== undefined) {
    // The photo change would wait behind a refused upload, which it supersedes.
    await discardItems(
      listFailedItems(id).filter(item => item.op === 'uploadReceipt'),
    );
  }
  const isCorrected = await correctFailedForm(id, fields, summary);
  await enqueue((records, user) => {
    if (isCorrected) {
      return buildReceiptOperations(requireRecord(records.expenses, id), image);
    }
    const expense = { ...requireEditableExpense(records, id, user), ...fields };
    return [
      buildOperation('updateExpense', expense, fields),
      ...buildReceiptOperations(expense, image),
    ];
  });
}

/** Also discards the expense's refused writes, which would block the deletion. */
export async function deleteExpense(id) {
  const failedItems = listFailedItems(id);
  await discardItems(failedItems);
  if (failedItems.some(item => item.op === 'createExpense')) {
    return;
  }
  await enqueue((records, user) => [
    buildOperation('deleteExpense', requireEditableExpense(records, id, user)),
  ]);
}
