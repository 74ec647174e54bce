import { PixelRatio } from 'react-native';

/**
 * Converts printer dots to dp. A page is laid out at one screen pixel per dot, so its capture
 * needs no resampling and no more memory than the raster itself.
 */
export function convertDotsToDp(dots) {
  return dots / PixelRatio.get();
}

export function convertDpToDots(dp) {
  return Math.round(dp * PixelRatio.get());
}
