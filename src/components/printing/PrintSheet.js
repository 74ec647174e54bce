import { useEffect } from 'react';
import { useTranslation } from '../../i18n';
import { usePreferencesStore } from '../../store/preferencesStore';
import AppText from '../AppText';
import Button from '../Button';
import ProgressBar from '../ProgressBar';
import { showToast } from '../feedback/Toaster';
import Column from '../layout/Column';
import Sheet from '../sheets/Sheet';
import PagePreview from './PagePreview';
import { pairPrinter } from './PairingSheet';
import PrinterPrompt from './PrinterPrompt';
import usePrintJob from './usePrintJob';
import useRecoveryAction from './useRecoveryAction';

function JobProgress({ job: { pageCount, printedCount, error } }) {
  const { t } = useTranslation();
  const pageNumber = Math.min(printedCount + 1, pageCount);
  const progressKey = error ? 'printing.stoppedAt' : 'printing.printingPage';
  return (
    <Column gap="sm">
      <AppText variant="smallStrong" accessibilityLiveRegion="polite">
        {pageCount === 0
          ? t('printing.preparing')
          : t(progressKey, { pageNumber, pageCount })}
      </AppText>
      <ProgressBar
        ratio={printedCount / pageCount}
        tone={error ? 'muted' : 'success'}
      />
    </Column>
  );
}

/** Prints at once and closes when it is done. Closing it earlier cancels the remaining pages. */
export default function PrintSheet({ title, loadPages, onClose }) {
  const { t } = useTranslation();
  const { printer, paperMm } = usePreferencesStore();
  const job = usePrintJob(loadPages);
  const { error, retry, isComplete } = job;
  const recoveryAction = useRecoveryAction(error, retry);

  useEffect(() => {
    if (isComplete) {
      showToast(t('printing.sent'));
      onClose();
    }
  }, [isComplete, onClose, t]);

  function cancelJob() {
    job.cancel();
    onClose();
  }

  async function pairAndResume() {
    if (await pairPrinter()) {
      retry();
    }
  }

  return (
    <>
      <Sheet
        title={title}
        subtitle={
          printer &&
          t('printing.printerAndPaper', { name: printer.name, paperMm })
        }
        secondaryAction={{ label: t('common.cancel'), onPress: cancelJob }}
        primaryAction={
          error?.code === 'no_printer'
            ? { label: t('printing.pairing.title'), onPress: pairAndResume }
            : recoveryAction
        }
      >
        {error && <PrinterPrompt error={error} />}
        {error?.code === 'printer_unreachable' && (
          <Button
            variant="text"
            label={t('printing.changePrinter')}
            onPress={pairAndResume}
          />
        )}
        {(!error || job.printedCount > 0) && <JobProgress job={job} />}
        <PagePreview raster={job.raster} isCompact />
      </Sheet>
      {job.offscreenPage}
    </>
  );
}
