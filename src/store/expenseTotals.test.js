import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { buildExpense } from '../../test/factories';
import { endTestSession, startTestSession } from '../../test/session';
import { addDays, getKabulDay, getRangeEndingOn } from '../domain/calendar';
import { createExpense, updateExpense, useExpenses } from './expenses';
import { queryClient } from './queryClient';

const TODAY = getKabulDay(Date.now());
const OLD_EXPENSE = buildExpense({ date: addDays(TODAY, -60), amount: 250 });

afterEach(endTestSession);

/** Loads a 90-day total whose server part is OLD_EXPENSE, then goes offline. */
async function renderOfflineTotals() {
  const { api, network } = await startTestSession({ expenses: [OLD_EXPENSE] });
  api.stub('GET /expenses', { items: [OLD_EXPENSE], nextCursor: null });
  api.stub('GET /expenses/subtotals', {
    items: [{ category: 'fuel', amount: 250 }],
  });
  const { result } = renderHook(
    () => useExpenses(getRangeEndingOn(TODAY, 90)).totals,
    {
      wrapper: props => <QueryClientProvider client={queryClient} {...props} />,
    },
  );
  await waitFor(() => expect(result.current?.total).toBe(250));
  act(() => network.setConnected(false));
  return result;
}

test('a queued edit of a backdated expense does not count it twice', async () => {
  const totals = await renderOfflineTotals();

  await act(() =>
    updateExpense(OLD_EXPENSE.id, { ...OLD_EXPENSE, note: 'Van' }),
  );

  expect(totals.current.total).toBe(250);
});

test('a queued backdated expense adds to the total', async () => {
  const totals = await renderOfflineTotals();

  await act(() => createExpense({ ...OLD_EXPENSE, amount: 100 }));

  expect(totals.current.total).toBe(350);
});
