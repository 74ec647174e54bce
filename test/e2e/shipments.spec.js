import moment from 'moment';
import { runSql } from '../../dev/stack/database';
import { addDays, getKabulDay } from '../../src/domain/calendar';
import { createFormatters } from '../../src/i18n/formatters';
import i18n from '../../src/i18n/i18n';
import { expect, test } from '../support/fixtures';
import selectLongRange from '../support/selectLongRange';

const SHIPMENT_CODE = /[A-Z]{3}-\d{6}/;
const INCOMING = { origin: 'herat', destination: 'kabul' };

async function changeStatus(phone, label) {
  await phone.tap('Change status');
  await phone.tap(new RegExp(`^${label}`));
}

async function getStatus(company, shipment) {
  return (await company.getShipment(shipment)).status;
}

/** Runs in the page. Returns the visible characters of `element` in their order from left to right. */
function readLeftToRight(element) {
  const node = document
    .createTreeWalker(element, NodeFilter.SHOW_TEXT)
    .nextNode();
  return Array.from(node.data, (character, index) => {
    const range = document.createRange();
    range.setStart(node, index);
    range.setEnd(node, index + 1);
    return { character, box: range.getBoundingClientRect() };
  })
    .filter(({ box }) => box.width > 0)
    .sort((first, second) => first.box.x - second.box.x)
    .map(({ character }) => character)
    .join('');
}

test('acceptance 3: assigning 3 Arrived and 1 Pending changes 3 and lists 1 as skipped', async ({
  company,
  openPhone,
}) => {
  const arrived = await company.createShipments(3, {
    ...INCOMING,
    status: 'arrived',
  });
  const pending = await company.createShipment();
  const driver = await company.getUser('kabul.driver');
  const phone = await openPhone('kabul.manager', 'Shipments');
  await phone.longPress(phone.getRow(pending.code));
  for (const { code } of arrived) {
    await phone.tap(phone.getRow(code, 'checkbox'));
  }

  await changeStatus(phone, 'Assigned 3 of 4');
  await phone.tap(phone.getRow(driver.name));

  await expect(phone.getText('3 changed, 1 skipped')).toBeVisible();
  await expect(phone.sheet.getByText(SHIPMENT_CODE)).toHaveText([pending.code]);
  await expect(phone.sheet).toContainText('current status does not allow this');
  await expect
    .poll(() =>
      Promise.all(
        [...arrived, pending].map(shipment => getStatus(company, shipment)),
      ),
    )
    .toEqual(['assigned', 'assigned', 'assigned', 'pending']);
});

test('acceptance 10: Pashto mirrors the layout and the tracking code reads left to right', async ({
  company,
  openPhone,
}) => {
  const { code } = await company.createShipment();
  const phone = await openPhone('kabul.manager', 'Shipments');
  const getOffset = async locator => (await locator.boundingBox()).x;
  const getCodeOffsetFromStatus = async () =>
    (await getOffset(phone.getText(code))) -
    (await getOffset(phone.getText(phone.t('status.pending'))));
  expect(await getCodeOffsetFromStatus()).toBeLessThan(0);

  await phone.openRoute('Settings');
  await phone.tap(/^Language/);
  await phone.tap('پښتو', 'radio');
  phone.t = i18n.getFixedT('ps');
  await phone.openRoute('Shipments');

  expect(await getCodeOffsetFromStatus()).toBeGreaterThan(0);
  expect(
    await getOffset(phone.getControl(phone.t('common.back'))),
  ).toBeGreaterThan(await getOffset(phone.getControl(phone.t('menu.title'))));
  expect(await phone.getText(code).evaluate(readLeftToRight)).toBe(code);
});

test('a change on one phone appears on another without a refresh', async ({
  company,
  openPhone,
}) => {
  const { code } = await company.createShipment();
  const kabulPhone = await openPhone('kabul.manager', 'Shipments');
  const heratPhone = await openPhone('herat.manager', 'Shipments');
  await expect(heratPhone.getRow(code)).toContainText('Pending');

  await kabulPhone.longPress(kabulPhone.getRow(code));
  await changeStatus(kabulPhone, 'Waiting');

  await expect(heratPhone.getRow(code)).toContainText('Waiting');
});

test('the back button ends a selection and keeps the list open', async ({
  company,
  openPhone,
}) => {
  const { code } = await company.createShipment();
  const phone = await openPhone('kabul.manager', 'Shipments');
  await phone.longPress(phone.getRow(code));
  await expect(phone.getControl('1 selected', 'heading')).toBeVisible();

  await phone.callDevice('pressBack');

  await expect(phone.getControl('Shipments', 'heading')).toBeVisible();
});

test('Delivered with money due leads through the payment to the confirmation', async ({
  company,
  openPhone,
}) => {
  const shipment = await company.createShipment({
    ...INCOMING,
    status: 'out_for_delivery',
    itemValue: 500,
  });
  const phone = await openPhone('kabul.manager', 'Shipments');
  await phone.tap(phone.getRow(shipment.code));

  await changeStatus(phone, 'Delivered');
  await expect(phone.getText(/still owes .?500 AFN/)).toBeVisible();
  await phone.tap('Collect payment');
  await phone.tap(/^Collect .?500 AFN/);
  await phone.tap('Mark as Delivered');

  await expect.poll(() => getStatus(company, shipment)).toBe('delivered');
});

test('a shipment closed months ago is listed from the server and opens', async ({
  company,
  openPhone,
  server,
}) => {
  const archived = await company.createShipment({ status: 'delivered' });
  await runSql(
    server.database,
    `UPDATE shipments SET created_at = $1, status_at = $1, updated_at = $1`,
    [moment().subtract(90, 'days').toISOString()],
  );
  const recent = await company.createShipment();
  const phone = await openPhone('kabul.manager', 'Shipments');
  await expect(phone.getText('Finished more than 30 days ago')).toBeVisible();
  await expect(phone.getRow(recent.code)).toBeVisible();

  await phone.tap(phone.getRow(archived.code));

  await expect(phone.getControl(archived.code, 'heading')).toBeVisible();
});

test.describe('search', () => {
  const searches = {
    'a name typed with other letter variants': 'کریم',
    'a phone number typed in Persian digits': '۰۷۷ ۵۵۵ ۱۲۳۴',
    'a code typed in Persian digits': 'kbl ۰۰۰۰۰۱',
  };
  for (const [description, text] of Object.entries(searches)) {
    test(`finds ${description}`, async ({ company, openPhone }) => {
      const { code } = await company.createShipment({
        receiverName: 'كريم',
        receiverPhone: '+93775551234',
      });
      await company.createShipment();
      const phone = await openPhone('kabul.manager', 'Shipments');

      await phone.fill('Search', text);

      await expect(phone.getRow(SHIPMENT_CODE)).toHaveText([new RegExp(code)]);
    });
  }
});

test.describe('with a month of history', () => {
  test.use({ hasDemoHistory: true });

  async function expectTileOpensSameCount(phone, tile) {
    const [count] = (await tile.innerText()).match(/[\d,]+/);
    await phone.tap(tile);
    await expect(
      phone.getControl(`${count} shipments`, 'heading'),
    ).toBeVisible();
  }

  for (const label of [
    'Pending',
    'In Transit',
    'Delivered',
    'Delivered here',
  ]) {
    test(`the ${label} tile opens a list with the same count`, async ({
      openPhone,
    }) => {
      const phone = await openPhone('kabul.manager');
      await phone.tap('7 days');
      const tile = phone.getControl(new RegExp(`^[\\d,]+ ${label}$`));

      await expectTileOpensSameCount(phone, tile);
    });
  }

  test('a tile of a range older than the cache opens a list with the same count', async ({
    openPhone,
    server,
  }) => {
    await runSql(
      server.database,
      `UPDATE shipments SET created_at = $1, status_at = $1, updated_at = $1 WHERE status = 'delivered'`,
      [moment().subtract(40, 'days').toISOString()],
    );
    const phone = await openPhone('kabul.manager');
    await selectLongRange(phone);
    const tile = phone.getControl(/^\d{3} Delivered$/);

    await expectTileOpensSameCount(phone, tile);
  });
});

test('chosen dates list only the shipments of those days', async ({
  company,
  openPhone,
  server,
}) => {
  const yesterday = addDays(getKabulDay(Date.now()), -1);
  const { formatDay } = createFormatters({
    t: i18n.t,
    language: 'en',
    calendar: 'gregorian',
  });
  const expected = await company.createShipment();
  await runSql(server.database, `UPDATE shipments SET created_at = $1`, [
    `${yesterday}T06:00:00Z`,
  ]);
  await company.createShipment();
  const phone = await openPhone('kabul.manager', 'Shipments');
  await phone.tap('Any date');
  await phone.tap('Choose dates', 'radio');
  if (getKabulDay(Date.now()).endsWith('-01')) {
    await phone.tap('Previous month');
  }

  await phone.tap(formatDay(yesterday));
  await phone.tap('Apply');

  await expect(phone.getRow(SHIPMENT_CODE)).toHaveText([
    new RegExp(expected.code),
  ]);
});
