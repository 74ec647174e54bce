import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import moment from 'moment';
import {
  buildExpense,
  getTimestamp,
  PHOTO,
  SUPERVISOR,
} from '../../../test/factories';
import {
  enterText,
  openRoute,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { endTestSession } from '../../../test/session';
import { LIMITS } from '../../domain/rules';
import { i18n } from '../../i18n';

afterEach(endTestSession);

async function openExpense(overrides, options) {
  const session = await renderApp({
    expenses: [buildExpense(overrides)],
    ...options,
  });
  await openRoute('Expenses');
  await pressControl(/Fuel/);
  return session;
}

async function fillNewExpense(pickImage) {
  const imagePicker = {
    pickImage,
    deleteImage: jest.fn(),
    toUploadPart: jest.fn(),
  };
  const session = await renderApp({ services: { imagePicker } });
  await openRoute('Expenses');
  await pressControl('New expense');
  await pressControl('Fuel');
  await enterText('Amount', '250');
  return session;
}

function pickDate(date) {
  return act(async () =>
    fireEvent(screen.getByTestId('date-picker'), 'confirm', date),
  );
}

async function deleteOpenExpense() {
  await pressControl('Delete');
  await screen.findByText('Delete this expense?');
  await pressControl('Delete');
}

async function openRefusedExpense() {
  const session = await fillNewExpense();
  session.api.failNext('POST /expenses', 422, 'validation_failed');
  await pressControl('Save');
  await pressControl(/Not saved on the server/);
  return session;
}

test('a future date from the picker is refused at the field', async () => {
  const { api } = await fillNewExpense();
  await pickDate(moment().add(2, 'days').toDate());

  await pressControl('Save');

  expect(
    await screen.findByText('The date cannot be in the future'),
  ).toBeOnTheScreen();
  expect(api.listRequests('POST /expenses')).toEqual([]);
});

describe('a date picked in Dari', () => {
  async function fillExpenseInDari() {
    const session = await renderApp({ preferences: { language: 'fa-AF' } });
    await openRoute('Expenses');
    await pressControl(i18n.t('expenses.new'));
    await pressControl(i18n.t('expenses.categories.fuel'));
    await enterText(i18n.t('common.amount'), '۲۵۰');
    await pickDate(new Date(2025, 0, 10));
    return session;
  }

  test('is shown with its Afghan month name', async () => {
    await fillExpenseInDari();

    expect(await screen.findByText('۲۱ جدی ۱۴۰۳')).toBeOnTheScreen();
  });

  test('is sent as a Gregorian date', async () => {
    const { api } = await fillExpenseInDari();

    await pressControl(i18n.t('common.save'));

    await waitFor(() =>
      expect(api.list('expenses')).toMatchObject([{ date: '2025-01-10' }]),
    );
  });
});

test('an expense is edited on its creation day', async () => {
  const { api } = await openExpense();

  await enterText('Amount', '300');
  await pressControl('Save');

  await waitFor(() =>
    expect(api.list('expenses')).toMatchObject([{ amount: 300 }]),
  );
});

test('an expense is deleted after a confirmation', async () => {
  const { api } = await openExpense();

  await deleteOpenExpense();

  await waitFor(() => expect(api.list('expenses')).toEqual([]));
});

test('an older expense is read-only and says why', async () => {
  await openExpense({ createdAt: getTimestamp({ daysAgo: 1 }) });

  expect(screen.getByText(/only on the day it was entered/)).toBeOnTheScreen();
  expect(screen.queryByText('Save')).toBeNull();
});

test("a supervisor cannot change another person's expense", async () => {
  await openExpense({}, { user: SUPERVISOR });

  expect(screen.getByText(/Only the person who entered/)).toBeOnTheScreen();
});

test('saving a refused expense sends the corrected one', async () => {
  const { api } = await openRefusedExpense();

  await enterText('Amount', '300');
  await pressControl('Save');

  await waitFor(() =>
    expect(api.list('expenses')).toMatchObject([{ amount: 300 }]),
  );
});

test('deleting a refused expense also removes its notice', async () => {
  await openRefusedExpense();

  await deleteOpenExpense();

  expect(
    await screen.findByText('No expenses in this period'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/needs your decision/)).toBeNull();
});

test.each([
  [{ fileSize: LIMITS.photoBytes + 1 }, /larger than 5 MB/],
  [{ type: 'image/gif' }, /Use a JPEG, PNG or WebP/],
])('a photo with %j is refused', async (fields, message) => {
  await fillNewExpense(async () => ({ ...PHOTO, ...fields }));

  await pressControl('Gallery');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a denied camera leads to Settings', async () => {
  const { services } = await fillNewExpense(
    jest.fn().mockRejectedValue({ code: 'permission' }),
  );
  await pressControl('Camera');

  await pressControl(/Camera access is off/);

  expect(services.permissions.openSettings).toHaveBeenCalled();
});

test('removing a picked photo deletes its file', async () => {
  const { services } = await fillNewExpense(async () => PHOTO);
  await pressControl('Camera');

  await pressControl('Remove');

  expect(services.imagePicker.deleteImage).toHaveBeenCalledWith(PHOTO);
});

test('a photo that waits in the outbox keeps its file', async () => {
  const { network, services } = await fillNewExpense(async () => PHOTO);
  act(() => network.setConnected(false));
  await pressControl('Camera');

  await pressControl('Save');

  await waitFor(() => expect(screen.queryByText('New expense')).toBeNull());
  expect(services.imagePicker.deleteImage).not.toHaveBeenCalled();
});
