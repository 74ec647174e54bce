import path from 'node:path';

const PHOTO_PATH = path.join(__dirname, 'receipt.png');

/** Taps `control`, which opens the image picker, and picks `file` in it. */
export async function pickPhoto(phone, control, file = PHOTO_PATH) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tap(control);
  await (await fileChooser).setFiles(file);
}
