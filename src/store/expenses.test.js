import { act, waitFor } from '@testing-library/react-native';

import { buildExpense, getTimestamp, PHOTO } from '../../test/factories';
import renderStoreHook from '../../test/renderStoreHook';
import { endTestSession, startTestSession } from '../../test/session';
import { addDays, getRangeEndingOn } from '../domain/calendar';
import {
  createExpense,
  deleteExpense,
  updateExpense,
  useExpenses,
} from './expenses';
import { getToday, syncNow, useSyncStore } from './syncStore';

function buildExpenseValues(overrides) {
  return { category: 'fuel', amount: 250, date: getToday(), ...overrides };
}

afterEach(endTestSession);

test('createExpense refuses a future date', async () => {
  await startTestSession();

  await expect(
    createExpense(buildExpenseValues({ date: addDays(getToday(), 1) })),
  ).rejects.toMatchObject({ code: 'future_date' });
});

test('deleteExpense refuses an expense after its creation day', async () => {
  const expense = buildExpense({ createdAt: getTimestamp({ daysAgo: 1 }) });
  await startTestSession({ expenses: [expense] });

  await expect(deleteExpense(expense.id)).rejects.toMatchObject({
    code: 'expense_locked',
  });
});

test('an offline deletion sends its time, which the server checks', async () => {
  const expense = buildExpense();
  const { api, network } = await startTestSession({ expenses: [expense] });
  network.setConnected(false);
  await deleteExpense(expense.id);
  const [{ at }] = useSyncStore.getState().items;

  network.setConnected(true);
  await syncNow();

  expect(api.listRequests('DELETE /expenses/:id')[0].body).toEqual({ at });
});

test('the local photo is deleted once the server has it', async () => {
  const { api, services } = await startTestSession();

  const { id } = await createExpense(buildExpenseValues(), PHOTO);
  await syncNow();

  expect(api.get('expenses', id).hasReceipt).toBe(true);
  expect(services.imagePicker.deleteImage).toHaveBeenCalledWith(PHOTO);
});

test('deleting a refused expense also discards its photo', async () => {
  const { api, services } = await startTestSession();
  api.failNext('POST /expenses', 422, 'validation_failed');
  const { id } = await createExpense(buildExpenseValues(), PHOTO);
  await syncNow();

  await deleteExpense(id);
  await syncNow();

  expect(useSyncStore.getState().items).toEqual([]);
  expect(services.imagePicker.deleteImage).toHaveBeenCalledWith(PHOTO);
});

test('updateExpense corrects a refused expense', async () => {
  const { api } = await startTestSession();
  api.failNext('POST /expenses', 422, 'validation_failed');
  const { id } = await createExpense(buildExpenseValues());
  await syncNow();

  await updateExpense(id, buildExpenseValues({ amount: 300 }));
  await syncNow();

  expect(api.get('expenses', id).amount).toBe(300);
  expect(useSyncStore.getState().items).toEqual([]);
});

describe('the total of a range older than the cache', () => {
  /** Loads a 90-day total whose server part is one expense of 250, then goes offline. */
  async function renderOfflineTotals() {
    const expense = buildExpense({
      date: addDays(getToday(), -60),
      amount: 250,
    });
    const { api, network } = await startTestSession({ expenses: [expense] });
    api.stub('GET /expenses', { items: [expense], nextCursor: null });
    api.stub('GET /expenses/subtotals', {
      items: [{ category: 'fuel', amount: 250 }],
    });
    const { result } = renderStoreHook(
      () => useExpenses(getRangeEndingOn(getToday(), 90)).totals,
    );
    await waitFor(() => expect(result.current?.total).toBe(250));
    act(() => network.setConnected(false));
    return { expense, totals: result };
  }

  test('counts an expense with a queued edit once', async () => {
    const { expense, totals } = await renderOfflineTotals();

    await act(() => updateExpense(expense.id, { ...expense, note: 'Van' }));

    expect(totals.current.total).toBe(250);
  });

  test('includes a queued backdated expense', async () => {
    const { expense, totals } = await renderOfflineTotals();

    await act(() => createExpense({ ...expense, amount: 100 }));

    expect(totals.current.total).toBe(350);
  });
});
