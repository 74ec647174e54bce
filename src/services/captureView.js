import { captureRef } from 'react-native-view-shot';

/** Returns the view as a base64 PNG of `width` by `height` pixels. */
export function captureView(ref, { width, height }) {
  return captureRef(ref, {
    format: 'png',
    result: 'base64',
    sizeUnit: 'px',
    width,
    height,
    // The default iOS method returns a blank image for a view taller than the screen.
    useRenderInContext: true,
  });
}
