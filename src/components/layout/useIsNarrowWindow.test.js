import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import useIsNarrowWindow from './useIsNarrowWindow';

test.each([
  { width: 360, fontScale: 1, expected: false },
  { width: 320, fontScale: 1, expected: true },
  { width: 390, fontScale: 1.3, expected: true },
])(
  'is $expected at $width dp and font scale $fontScale',
  ({ width, fontScale, expected }) => {
    Dimensions.set({ window: { width, height: 740, scale: 2, fontScale } });

    const { result } = renderHook(useIsNarrowWindow);

    expect(result.current).toBe(expected);
  },
);
