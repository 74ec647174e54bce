import jsQR from 'jsqr';
import { PNG } from 'pngjs';

/** Returns the text of the QR code in a PNG buffer, or undefined when none is readable. */
export default function decodeQrCode(pngBuffer) {
  const { data, width, height } = PNG.sync.read(pngBuffer);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}
