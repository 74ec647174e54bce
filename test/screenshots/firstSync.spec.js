import captureScreen from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test.use({ hasDemoHistory: false });

const NAMES_BY_ROUTE = {
  Assignments: 'assignments',
  Returns: 'returns',
  Payments: 'payments',
  Expenses: 'expenses',
  DriverCash: 'driver-cash',
  DayClose: 'day-close',
  Notifications: 'notifications',
  Sync: 'sync',
};

async function captureRoutes(phone, state, expectedElement) {
  for (const [route, name] of Object.entries(NAMES_BY_ROUTE)) {
    await phone.openRoute(route);
    await expect(expectedElement).toBeInViewport();
    await captureScreen(phone, `${name}-${state}`);
    await phone.goBack();
  }
}

test('loading', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.signInWithPendingSync('kabul.manager');
  await captureRoutes(phone, 'loading', phone.screen.getByRole('progressbar'));
});

test('error', async ({ openPhone }) => {
  const phone = await openPhone();
  const failSync = await phone.signInWithPendingSync('kabul.manager');
  await failSync();
  await captureRoutes(
    phone,
    'error',
    phone.getControl(phone.t('common.retry')),
  );
});
