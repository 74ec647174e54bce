import { render } from '@testing-library/react-native';
import { Camera } from 'react-native-camera-kit';

import ScannerView from './ScannerView';

jest.mock('react-native-camera-kit', () => ({
  Camera: jest.fn(() => null),
  CameraType: { Back: 'back' },
}));

function renderCameraProps(props) {
  render(<ScannerView {...props} />);
  return Camera.mock.lastCall[0];
}

test.each([
  ['reports the text of a code', 'KBL-000123', [['KBL-000123']]],
  ['ignores a code that has no text', null, []],
])('%s', (_, codeStringValue, expectedCalls) => {
  const onCode = jest.fn();
  renderCameraProps({ onCode }).onReadCode({
    nativeEvent: { codeStringValue, codeFormat: 'qr' },
  });
  expect(onCode.mock.calls).toEqual(expectedCalls);
});

test.each([
  [true, 'on'],
  [false, 'off'],
])('maps isTorchOn %s to torchMode %s', (isTorchOn, expected) => {
  expect(renderCameraProps({ isTorchOn }).torchMode).toBe(expected);
});
