import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildShipment } from '../../../test/factories';
import {
  enterText,
  pressControl,
  renderApp,
  scanCodes,
} from '../../../test/renderApp';
import { endTestSession } from '../../../test/session';

afterEach(endTestSession);

const shipments = [
  buildShipment({ code: 'KBL-000123' }),
  buildShipment({ code: 'KBL-000124' }),
];

async function renderScanner(permission = 'granted') {
  const session = await renderApp({ shipments });
  session.services.permissions.request.mockResolvedValue(permission);
  await pressControl('Scan');
  return session;
}

async function enterCode(text) {
  await pressControl('Enter code');
  await enterText('Tracking code', text);
  await pressControl('Find shipment');
}

const findDetail = code => screen.findByRole('heading', { name: code });

describe('camera', () => {
  test('20 reads of one code and a read of another open one detail screen', async () => {
    await renderScanner();

    await scanCodes(...Array(20).fill('KBL-000123'), 'KBL-000124');
    await findDetail('KBL-000123');
    await pressControl('Back');

    expect(
      screen.getByRole('heading', { name: 'Scan a shipment' }),
    ).toBeOnTheScreen();
  });

  test('scanning resumes on return from the detail screen', async () => {
    await renderScanner();
    await scanCodes('KBL-000123');
    await pressControl('Back');

    await scanCodes('KBL-000124');

    expect(await findDetail('KBL-000124')).toBeOnTheScreen();
  });

  test('the camera is released under the detail screen', async () => {
    await renderScanner();

    await scanCodes('KBL-000123');

    expect(
      screen.queryByTestId('scanner', { includeHiddenElements: true }),
    ).toBeNull();
  });

  test('the torch button turns the torch on', async () => {
    await renderScanner();

    await pressControl('Turn the torch on');

    expect(screen.getByTestId('scanner')).toHaveProp('isTorchOn', true);
  });
});

describe('a miss', () => {
  test('shows "Shipment not found"', async () => {
    await renderScanner();

    await scanCodes('KBL-000999');

    expect(await screen.findByText('Shipment not found')).toBeOnTheScreen();
  });

  test('asks the server once while the code stays in view', async () => {
    const { api } = await renderScanner();
    // With a real clock, a slow lookup would count as the code leaving the view.
    const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now());

    await scanCodes('KBL-000999');
    await screen.findByText('Shipment not found');
    await scanCodes('KBL-000999');
    nowSpy.mockRestore();

    expect(api.listRequests('GET /shipments/lookup')).toHaveLength(1);
  });

  test("offline, says that only this phone's records were searched", async () => {
    const { network } = await renderScanner();
    act(() => network.setConnected(false));

    await scanCodes('KBL-000999');

    expect(
      await screen.findByText(/only this phone's records were searched/),
    ).toBeOnTheScreen();
  });

  test('says when the QR code is not a label', async () => {
    await renderScanner();

    await scanCodes('WIFI:S:Office;;');

    expect(screen.getByText(/not from a Karwan label/)).toBeOnTheScreen();
  });
});

describe('without the camera permission', () => {
  test.each(['kbl ۱۲۳', 'KBL-٠٠٠١٢٣', ' kbl000123 '])(
    'typing "%s" opens the shipment',
    async text => {
      await renderScanner('denied');

      await enterCode(text);

      expect(await findDetail('KBL-000123')).toBeOnTheScreen();
    },
  );

  test('an incomplete code gets a message', async () => {
    await renderScanner('denied');

    await enterCode('123');

    expect(screen.getByText(/^Enter the whole code/)).toBeOnTheScreen();
  });

  test('a denied permission can be requested again', async () => {
    const { services } = await renderScanner('denied');
    services.permissions.request.mockResolvedValue('granted');

    await pressControl('Allow camera');

    expect(screen.getByTestId('scanner')).toBeOnTheScreen();
  });

  test('a failed permission request offers manual entry', async () => {
    const { services } = await renderApp({ shipments });
    services.permissions.request.mockRejectedValue(new Error('No activity'));

    await pressControl('Scan');
    await enterCode('KBL-000123');

    expect(await findDetail('KBL-000123')).toBeOnTheScreen();
  });

  test('a blocked permission leads to the system settings', async () => {
    const { services } = await renderScanner('blocked');

    await pressControl('Open Settings');

    expect(services.permissions.openSettings).toHaveBeenCalledTimes(1);
  });

  test('the camera starts on return from the system settings', async () => {
    await renderScanner('blocked');
    const [, handleAppState] = AppState.addEventListener.mock.lastCall;

    await act(() => handleAppState('active'));

    expect(screen.getByTestId('scanner')).toBeOnTheScreen();
  });
});
