import { useCallback, useRef, useState } from 'react';
import { useServices } from '../../services/ServicesProvider';
import { createServiceError } from '../../services/serviceError';
import { usePreferencesStore } from '../../store/preferencesStore';
import requireBluetoothPermission from './requireBluetoothPermission';
import usePageCapture from './usePageCapture';
import useTask from './useTask';

/**
 * Captures and prints the pages of `loadPages` in order, until `cancel` or an unmount.
 * `retry` resumes at the page that failed, with the pages that were first loaded.
 */
export default function usePrintJob(loadPages) {
  const { permissions, printer } = useServices();
  const { capturePage, offscreenPage } = usePageCapture();
  const jobRef = useRef({ pages: null, printedCount: 0 });
  const [progress, setProgress] = useState({ pageCount: 0, printedCount: 0 });
  const [raster, setRaster] = useState(null);

  const printPage = useCallback(
    async (page, signal) => {
      const { printer: device, paperMm } = usePreferencesStore.getState();
      const pageRaster = await capturePage(page, paperMm);
      setRaster(pageRaster);
      if (!device) {
        throw createServiceError('no_printer', 'No printer is paired');
      }
      await requireBluetoothPermission(permissions);
      if (!signal.aborted) {
        const { imageBase64 } = pageRaster;
        await printer.print({
          deviceId: device.deviceId,
          paperMm,
          imageBase64,
        });
        jobRef.current.printedCount += 1;
      }
    },
    [capturePage, permissions, printer],
  );

  const printRemainingPages = useCallback(
    async signal => {
      const job = jobRef.current;
      job.pages ??= await loadPages();
      const pageCount = job.pages.length;
      while (job.printedCount < pageCount && !signal.aborted) {
        setProgress({ pageCount, printedCount: job.printedCount });
        await printPage(job.pages[job.printedCount], signal);
      }
      setProgress({ pageCount, printedCount: job.printedCount });
    },
    [loadPages, printPage],
  );

  const task = useTask(printRemainingPages);
  const isComplete = !task.isRunning && !task.error;
  return { ...task, ...progress, isComplete, raster, offscreenPage };
}
