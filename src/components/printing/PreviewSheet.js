import Printer from 'lucide-react-native/icons/printer';
import { useCallback, useState } from 'react';
import { useTranslation } from '../../i18n';
import { usePreferencesStore } from '../../store/preferencesStore';
import ErrorState from '../feedback/ErrorState';
import SegmentedControl from '../forms/SegmentedControl';
import Sheet from '../sheets/Sheet';
import PagePreview from './PagePreview';
import usePageCapture from './usePageCapture';
import useTask from './useTask';

/** Shows the first page of each of `jobs` (`{title, loadPages}`), and closes with the one to print. */
export default function PreviewSheet({ jobs, onClose }) {
  const { t } = useTranslation();
  const paperMm = usePreferencesStore(state => state.paperMm);
  const { capturePage, offscreenPage } = usePageCapture();
  const [job, setJob] = useState(jobs[0]);
  const [raster, setRaster] = useState(null);

  const captureFirstPage = useCallback(
    async signal => {
      const [page] = await job.loadPages();
      const pageRaster = !signal.aborted && (await capturePage(page, paperMm));
      if (!signal.aborted) {
        setRaster(pageRaster);
      }
    },
    [capturePage, job, paperMm],
  );
  const { error, retry } = useTask(captureFirstPage);

  return (
    <>
      <Sheet
        title={t('printing.preview')}
        secondaryAction={{ label: t('common.close'), onPress: onClose }}
        primaryAction={{
          label: t('printing.print'),
          icon: Printer,
          onPress: () => onClose(job),
        }}
      >
        <SegmentedControl
          label={t('printing.preview')}
          options={jobs.map(({ title }) => ({ value: title, label: title }))}
          value={job.title}
          onChange={title => setJob(jobs.find(other => other.title === title))}
        />
        {error ? (
          <ErrorState error={error} onRetry={retry} isCompact />
        ) : (
          <PagePreview raster={raster} />
        )}
      </Sheet>
      {offscreenPage}
    </>
  );
}
