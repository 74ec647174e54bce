import { domToPng } from 'modern-screenshot';

/** Lets the browser draw the view: view-shot's web renderer garbles Dari words with a zero-width non-joiner. */
export async function captureView(ref, { width, height }) {
  // A phone has its fonts installed; a browser loads each one on first use.
  await document.fonts.ready;
  const scale = window.devicePixelRatio;
  const dataUrl = await domToPng(ref.current, {
    width: width / scale,
    height: height / scale,
    scale,
  });
  return dataUrl.split(',')[1];
}
