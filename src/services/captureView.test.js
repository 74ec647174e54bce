import { captureRef } from 'react-native-view-shot';

import { captureView } from './captureView';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test('captures a base64 PNG sized in pixels, not points', async () => {
  const ref = { current: {} };
  captureRef.mockResolvedValue('iVBORw0K');

  expect(await captureView(ref, { width: 384, height: 600 })).toBe('iVBORw0K');
  expect(captureRef).toHaveBeenCalledWith(
    ref,
    expect.objectContaining({
      format: 'png',
      result: 'base64',
      sizeUnit: 'px',
      width: 384,
      height: 600,
    }),
  );
});
