import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Printer from 'lucide-react-native/icons/printer';
import Search from 'lucide-react-native/icons/search';
import Unlink from 'lucide-react-native/icons/unlink';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import EmptyState from '../../components/feedback/EmptyState';
import useAction from '../../components/feedback/useAction';
import Column from '../../components/layout/Column';
import DividedRows from '../../components/layout/DividedRows';
import Footer from '../../components/layout/Footer';
import Header from '../../components/layout/Header';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import { pairPrinter } from '../../components/printing/PairingSheet';
import PaperWidthControl from '../../components/printing/PaperWidthControl';
import { printTestPage } from '../../components/printing/print';
import { requestConfirmation } from '../../components/sheets/ConfirmSheet';
import { useTranslation } from '../../i18n';
import {
  updatePreferences,
  usePreferencesStore,
} from '../../store/preferencesStore';

function PairedPrinter({ printer }) {
  const { t } = useTranslation();
  const { run } = useAction();

  async function forgetPrinter() {
    const isConfirmed = await requestConfirmation({
      title: t('printing.forgetTitle', { name: printer.name }),
      message: t('printing.forgetMessage'),
      confirmLabel: t('printing.forget'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await updatePreferences({ printer: null });
    }
  }

  return (
    <>
      <Card>
        <Row gap="md">
          <IconTile icon={Printer} size={56} />
          <Column gap="xs" isFlexible>
            <AppText variant="title">{printer.name}</AppText>
            <Row>
              <Badge
                label={t('printing.paired')}
                icon={Bluetooth}
                tone="success"
              />
            </Row>
          </Column>
        </Row>
      </Card>
      <Card title={t('printing.paperWidth')}>
        <PaperWidthControl />
        <AppText variant="caption" color="textSecondary">
          {t('printing.paperWidthHint')}
        </AppText>
      </Card>
      <Card padding="rows">
        <DividedRows>
          <ListRow
            icon={Search}
            title={t('printing.changePrinter')}
            onPress={pairPrinter}
          />
          <ListRow
            icon={Unlink}
            tone="danger"
            title={t('printing.forget')}
            trailing={null}
            onPress={() => run(forgetPrinter)}
          />
        </DividedRows>
      </Card>
    </>
  );
}

export default function PrinterSettingsScreen() {
  const { t } = useTranslation();
  const printer = usePreferencesStore(state => state.printer);
  return (
    <Screen>
      <Header title={t('menu.routes.PrinterSettings')} />
      <ScrollContent>
        {printer ? (
          <PairedPrinter printer={printer} />
        ) : (
          <EmptyState
            icon={Printer}
            title={t('printing.prompts.no_printer.title')}
            message={t('printing.emptyHint')}
            action={{
              label: t('printing.find'),
              icon: Search,
              onPress: pairPrinter,
            }}
          />
        )}
      </ScrollContent>
      {printer && (
        <Footer
          primaryAction={{
            label: t('printing.testPrint'),
            icon: Printer,
            onPress: printTestPage,
          }}
        />
      )}
    </Screen>
  );
}
