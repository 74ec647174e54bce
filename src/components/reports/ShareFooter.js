import ChartColumn from 'lucide-react-native/icons/chart-column';
import ListIcon from 'lucide-react-native/icons/list';
import Share2 from 'lucide-react-native/icons/share-2';
import { useFormatters, useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesProvider';
import { downloadReportCsv } from '../../store/reports';
import { useSyncStore } from '../../store/syncStore';
import AppText from '../AppText';
import useAction from '../feedback/useAction';
import Footer from '../layout/Footer';
import { pickOption } from '../sheets/OptionSheet';

const FILE_ICONS = { summary: ChartColumn, payments: ListIcon };

/** Shares the summary or the payment rows of `range` as a CSV file, in the app's language. */
export default function ShareFooter({ range }) {
  const { t, i18n } = useTranslation();
  const { formatDateRange } = useFormatters();
  const { fileSharing } = useServices();
  const isOnline = useSyncStore(state => state.isOnline);
  const { run, isRunning } = useAction();

  async function shareCsv() {
    const name = await pickOption({
      title: t('reports.shareCsv'),
      subtitle: formatDateRange(range),
      options: Object.entries(FILE_ICONS).map(([value, icon]) => ({
        value,
        icon,
        label: t(`reports.files.${value}`),
        description: t(`reports.fileHints.${value}`),
      })),
    });
    if (name) {
      await run(async () => {
        const { language } = i18n;
        await fileSharing.shareCsv(
          await downloadReportCsv(name, { range, language }),
        );
      });
    }
  }

  return (
    <Footer
      primaryAction={{
        label: t('reports.shareCsv'),
        icon: Share2,
        isDisabled: !isOnline,
        isLoading: isRunning,
        onPress: shareCsv,
      }}
    >
      {!isOnline && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('reports.needsConnection')}
        </AppText>
      )}
    </Footer>
  );
}
