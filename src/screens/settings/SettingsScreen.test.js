import { act, screen } from '@testing-library/react-native';
import { buildShipment } from '../../../test/factories';
import { openRoute, pressControl, renderApp } from '../../../test/renderApp';
import { endTestSession } from '../../../test/session';
import { addNote } from '../../store/shipmentActions';
import { useSyncStore } from '../../store/syncStore';

afterEach(endTestSession);

async function openSettingsWithTwoQueuedItems(language) {
  const shipment = buildShipment();
  const session = await renderApp({
    shipments: [shipment],
    preferences: { language },
  });
  await act(async () => {
    session.network.setConnected(false);
    await addNote(shipment.id, 'First');
    await addNote(shipment.id, 'Second');
  });
  await openRoute('Settings');
  return session;
}

async function switchToEnglish() {
  await pressControl(/ژبه/);
  await pressControl('English', 'radio');
}

test('switching from Pashto to English applies the left-to-right layout', async () => {
  const { services } = await openSettingsWithTwoQueuedItems('ps');

  await switchToEnglish();

  expect(services.layoutDirection.apply.mock.calls).toEqual([[true], [false]]);
});

test('switching the language keeps the queued items', async () => {
  await openSettingsWithTwoQueuedItems('ps');

  await switchToEnglish();

  expect(useSyncStore.getState().items.map(item => item.op)).toEqual([
    'addNote',
    'addNote',
    'saveLanguage',
  ]);
});

test('sign-out warns about queued items', async () => {
  await openSettingsWithTwoQueuedItems('en');

  await pressControl('Sign out');

  expect(
    screen.getByText(/2 changes have not reached the server/),
  ).toBeOnTheScreen();
});
