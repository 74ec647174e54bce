import { runSql } from '../../dev/stack/database';
import { expect, test } from '../support/fixtures';
import { collectShipping } from '../support/money';

async function listTrayTitles(phone) {
  const { displayedNotifications } = await phone.getDeviceState();
  return displayedNotifications.map(({ title }) => title);
}

async function requestPayout(company) {
  await collectShipping(company, 200);
  return company.requestPayout('kabul.manager', 150);
}

/** Dispatches a batch of two shipments while the destination's app is open. */
async function dispatchToOpenPhone(company, openPhone) {
  const phone = await openPhone('herat.manager');
  const shipments = await company.createShipments(2);
  const batch = await company.createBatch(shipments, { state: 'dispatched' });
  return { phone, batch };
}

test('a dispatch notifies the destination', async ({ company, openPhone }) => {
  const { phone } = await dispatchToOpenPhone(company, openPhone);

  await expect
    .poll(() => listTrayTitles(phone))
    .toEqual(['A batch of 2 shipments left Kabul']);
});

test("a dispatch's notification opens the batch", async ({
  company,
  openPhone,
}) => {
  const { phone, batch } = await dispatchToOpenPhone(company, openPhone);

  await phone.tap('Notifications · 1 unread');
  await phone.tap(/^Unread · A batch of 2 shipments/);

  await expect(phone.getControl(batch.code, 'heading')).toBeVisible();
});

test('marking all as read syncs to another phone', async ({
  company,
  openPhone,
}) => {
  await company.createShipments(2, { status: 'in_transit' });
  const phone = await openPhone('herat.manager');
  const otherPhone = await openPhone('herat.manager');
  await phone.tap('Notifications · 2 unread');

  await phone.tap('Mark all as read');

  await expect(otherPhone.getControl('Notifications')).toBeVisible();
});

test('the switch in Settings keeps the tray empty, also after a restart', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone('herat.manager', 'Settings');
  await phone.tap(/Notifications/, 'switch');
  await expect(phone.getControl(/Notifications/, 'switch')).not.toBeChecked();
  await phone.restartApp();
  await company.createShipment({ status: 'in_transit' });
  await expect(phone.getControl('Notifications · 1 unread')).toBeVisible();

  await phone.openRoute('Settings');
  await phone.tap(/Notifications/, 'switch');
  await expect(phone.getControl(/Notifications/, 'switch')).toBeChecked();
  await company.createShipment({ origin: 'mazar', status: 'in_transit' });

  await expect
    .poll(() => listTrayTitles(phone))
    .toEqual(['1 shipment left Mazar-i-Sharif']);
});

test("a payout request opens the administrator's queue", async ({
  company,
  openPhone,
}) => {
  await requestPayout(company);
  const phone = await openPhone('admin');

  await phone.tap('Notifications · 1 unread');
  await phone.tap(/Kabul requests a payout of 150 AFN/);

  await expect(phone.getControl('Payouts', 'heading')).toBeVisible();
});

test('a payout request is shown while another branch is selected', async ({
  company,
  openPhone,
}) => {
  await requestPayout(company);
  const phone = await openPhone('admin');
  await phone.tap(/All branches/);
  await phone.tap(/Herat/, 'radio');

  await phone.tap('Notifications · 1 unread');
  await phone.tap(/Kabul requests a payout of 150 AFN/);

  await expect(phone.getControl('Approve')).toBeVisible();
});

test("a payout decision opens the manager's wallet", async ({
  company,
  openPhone,
}) => {
  const { id } = await requestPayout(company);
  await company.approvePayout(id);
  const phone = await openPhone('kabul.manager');

  await phone.tap('Notifications · 1 unread');
  await phone.tap(/Payout of 150 AFN approved/);

  await expect(phone.getControl('Wallet', 'heading')).toBeVisible();
});

test('signing in registers the push token', async ({ openPhone, server }) => {
  await openPhone('kabul.manager');

  await expect
    .poll(
      async () =>
        (await runSql(server.database, 'SELECT token FROM devices')).rows,
    )
    .toEqual([{ token: 'karwan-phone-1' }]);
});

test.describe('a notification tapped while a sheet is open', () => {
  async function openPickupSheet({ company, openPhone }) {
    const [first, second] = await company.createShipments(2, {
      status: 'arrived',
    });
    const phone = await openPhone('herat.manager');
    await phone.openShipment(first.code);
    await phone.tap(phone.t('pickup.start'));
    const tapNotification = () =>
      phone.callDevice('emitPushMessage', {
        data: { target: { type: 'shipment', id: second.id } },
        isOpened: true,
      });
    return { phone, tapNotification, notifiedCode: second.code };
  }

  test('closes the sheet and opens its shipment', async ({
    company,
    openPhone,
  }) => {
    const { phone, tapNotification, notifiedCode } = await openPickupSheet({
      company,
      openPhone,
    });

    await tapNotification();

    await expect(phone.getControl(notifiedCode, 'heading')).toBeVisible();
    await expect(phone.sheet).toBeHidden();
  });

  test('keeps typed text after Keep editing', async ({
    company,
    openPhone,
  }) => {
    const { phone, tapNotification } = await openPickupSheet({
      company,
      openPhone,
    });
    await phone.fill('Picked up by', 'Ali Ahmadi');
    await tapNotification();

    await phone.tap('Keep editing');

    await expect(phone.getField('Picked up by')).toHaveValue('Ali Ahmadi');
  });
});
