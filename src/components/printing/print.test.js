import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildBatch,
  buildShipment,
  buildShipments,
  buildShipmentValues,
} from '../../../test/factories';
import { pressControl, renderApp } from '../../../test/renderApp';
import { endTestSession } from '../../../test/session';
import { createShipment } from '../../store/shipmentActions';
import { syncNow } from '../../store/syncStore';
import { printLabels, printManifest, printReceipt } from './print';

const PRINTER = { deviceId: '66:22:B3:4F:10:A7', name: 'MTP-II' };
const INCLUDE_OFFSCREEN = { includeHiddenElements: true };

afterEach(endTestSession);

function renderPairedApp(options) {
  return renderApp({ preferences: { printer: PRINTER }, ...options });
}

/** A print function resolves only when its sheet closes, so the test does not await it. */
function startJob(print, argument) {
  return act(async () => {
    print(argument);
  });
}

function findPage() {
  return screen.findByTestId('offscreen-page', INCLUDE_OFFSCREEN);
}

/** The test renderer has no layout pass. */
async function layOutPage() {
  const page = await findPage();
  await act(async () =>
    fireEvent(page, 'layout', { nativeEvent: { layout: { height: 300 } } }),
  );
}

test('Cancel prints no further label', async () => {
  const shipment = buildShipment({ pieces: 3 });
  const { services } = await renderPairedApp({ shipments: [shipment] });
  const firstTransfer = {};
  services.printer.print.mockImplementation(
    () => new Promise(resolve => Object.assign(firstTransfer, { resolve })),
  );
  await startJob(printLabels, [shipment.id]);
  await layOutPage();
  await waitFor(() => expect(services.printer.print).toHaveBeenCalled());

  await pressControl('Cancel');
  await act(async () => firstTransfer.resolve());

  expect(screen.queryByText('Piece 2/3', INCLUDE_OFFSCREEN)).toBeNull();
  await waitFor(() =>
    expect(screen.queryByText('Labels', INCLUDE_OFFSCREEN)).toBeNull(),
  );
});

test('a label takes the temporary code when the server does not confirm in time', async () => {
  const { api } = await renderPairedApp();
  api.stub('POST /shipments', () => new Promise(() => {}));
  const shipment = await act(() => createShipment(buildShipmentValues()));

  await startJob(printLabels, [shipment.id]);

  expect(await findPage()).toHaveTextContent(shipment.tempCode, {
    exact: false,
  });
});

test('a server code that arrives during a job does not reach its later pieces', async () => {
  const { network } = await renderPairedApp();
  await act(async () => network.setConnected(false));
  const shipment = await act(() =>
    createShipment(buildShipmentValues({ pieces: 2 })),
  );
  await startJob(printLabels, [shipment.id]);
  await act(async () => {
    network.setConnected(true);
    await syncNow();
  });

  await layOutPage();

  await screen.findByText('Piece 2/2', INCLUDE_OFFSCREEN);
  expect(await findPage()).toHaveTextContent(shipment.tempCode, {
    exact: false,
  });
});

test('a manifest of 500 shipments is split into pages of 12 rows', async () => {
  const shipments = buildShipments(500);
  const batch = buildBatch({ shipmentIds: shipments.map(({ id }) => id) });
  await renderPairedApp({ shipments, batches: [batch] });

  await startJob(printManifest, batch.id);

  expect(await screen.findByText('Printing 1 of 42')).toBeOnTheScreen();
});

test('the receipt of a cancelled shipment shows the refund and nothing due', async () => {
  const shipment = buildShipment({ status: 'cancelled', itemValue: 1000 });
  await renderPairedApp({ shipments: [shipment] });

  await startJob(printReceipt, shipment.id);

  const page = await findPage();
  expect(page).toHaveTextContent(/Refund due/);
  expect(page).not.toHaveTextContent(/Total due/);
});

describe('a failed capture', () => {
  const error = new Error('Out of memory');

  async function printWithFailingCapture() {
    const shipment = buildShipment();
    const { services } = await renderPairedApp({
      shipments: [shipment],
      services: { captureView: jest.fn().mockRejectedValue(error) },
    });
    await startJob(printLabels, [shipment.id]);
    await layOutPage();
    return services;
  }

  test('offers Retry', async () => {
    await printWithFailingCapture();

    expect(
      await screen.findByRole('button', { name: 'Retry' }),
    ).toBeOnTheScreen();
  });

  test('is sent to the crash reporter', async () => {
    const { crashReporter } = await printWithFailingCapture();

    await waitFor(() =>
      expect(crashReporter.recordError).toHaveBeenCalledWith(error),
    );
  });
});
