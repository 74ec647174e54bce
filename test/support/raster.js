import { PNG } from 'pngjs';
import decodeQrCode from './decodeQrCode';

const BYTES_PER_PIXEL = 4;
const BLACK_THRESHOLD = 128;

/** Returns the `[red, green, blue, alpha]` of every pixel. */
export function listPixels({ width, height, data }) {
  return Array.from({ length: width * height }, (_, index) => [
    ...data.subarray(index * BYTES_PER_PIXEL, (index + 1) * BYTES_PER_PIXEL),
  ]);
}

/** Returns rows of booleans, true where a one-bit print head burns a dot. */
export function thresholdToRows({ width, height, data }) {
  return Array.from({ length: height }, (_row, y) =>
    Array.from(
      { length: width },
      (_column, x) => data[(y * width + x) * BYTES_PER_PIXEL] < BLACK_THRESHOLD,
    ),
  );
}

export function decodeOneBitQrCode(png) {
  const pixels = thresholdToRows(png)
    .flat()
    .flatMap(isBlack => (isBlack ? [0, 0, 0, 255] : [255, 255, 255, 255]));
  const { width, height } = png;
  return decodeQrCode(
    PNG.sync.write({ width, height, data: Buffer.from(pixels) }),
  );
}
