import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';
import { pressControl, renderApp } from '../../../test/renderApp';
import { endTestSession } from '../../../test/session';

const WINDOW_LAYOUT = { x: 0, y: 0, width: 390, height: 800 };
const KEYBOARD_HEIGHT = 300;

function listBottomPaddings(element) {
  return element
    ? [
        StyleSheet.flatten(element.props.style)?.paddingBottom,
        ...listBottomPaddings(element.parent),
      ]
    : [];
}

afterEach(endTestSession);

test('a form that opens while the keyboard is shown stays above it', async () => {
  await renderApp();
  await act(async () => {
    fireEvent(screen.getByTestId('keyboard-frame'), 'layout', {
      persist() {},
      nativeEvent: { layout: WINDOW_LAYOUT },
    });
    DeviceEventEmitter.emit('keyboardWillShow', {
      endCoordinates: { screenY: WINDOW_LAYOUT.height - KEYBOARD_HEIGHT },
    });
  });

  await pressControl('New shipment');

  const saveButton = screen.getByRole('button', { name: 'Save' });
  expect(listBottomPaddings(saveButton)).toContain(KEYBOARD_HEIGHT);
});
