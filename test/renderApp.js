import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import App from '../src/App';
import { i18n } from '../src/i18n';
import { syncNow } from '../src/store/syncStore';
import { startTestSession } from './session';

const resolveWith = value => jest.fn(async () => value);

function createUiServices() {
  return {
    permissions: {
      check: resolveWith('granted'),
      request: resolveWith('granted'),
      openSettings: resolveWith(),
    },
    ScannerView: props => <View testID="scanner" {...props} />,
    DatePicker: props => <View testID="date-picker" {...props} />,
    layoutDirection: { apply: resolveWith(), Root: ({ children }) => children },
    printer: {
      isBluetoothOn: resolveWith(true),
      enableBluetooth: resolveWith(),
      findDevices: resolveWith(),
      pair: resolveWith(),
      print: resolveWith(),
    },
    captureView: resolveWith('png'),
    push: {
      register: resolveWith('installation-id'),
      onMessage: jest.fn(() => () => {}),
      setEnabled: resolveWith(),
      display: resolveWith(),
    },
    fileSharing: { shareCsv: resolveWith() },
    links: { open: resolveWith() },
    vibrate: jest.fn(),
    backHandler: { addEventListener: jest.fn(() => ({ remove() {} })) },
  };
}

/**
 * Renders the whole app against the API mock, on the Dashboard or on Sign-in.
 * Takes the options of `startTestSession`, and the phone's saved `preferences`.
 */
export async function renderApp({ preferences, services, ...options } = {}) {
  const session = await startTestSession({
    ...options,
    services: { ...createUiServices(), ...services },
  });
  await session.services.storage.setItem(
    'preferences',
    JSON.stringify({ language: 'en', ...preferences }),
  );
  render(<App services={session.services} />);
  await screen.findAllByRole('heading');
  await act(syncNow);
  return session;
}

/** Waits for the enabled control named `name` (a string or a RegExp) and presses it. */
export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  // The handler may stay pending until a sheet closes, so its result is not awaited.
  await act(async () => {
    fireEvent.press(control);
  });
}

export async function openRoute(route) {
  await pressControl(i18n.t('menu.title'));
  await pressControl(i18n.t(`menu.routes.${route}`));
}

/** Replaces the text of the field labelled `label`, and waits for its validation. */
export function enterText(label, text) {
  return act(async () =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

/** Waits for an open scanner and passes it `codes` in one burst. */
export async function scanCodes(...codes) {
  const { onCode } = (await screen.findByTestId('scanner')).props;
  await act(async () => codes.forEach(code => onCode(code)));
}
