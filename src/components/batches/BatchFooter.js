import { useNavigation } from '@react-navigation/native';
import Printer from 'lucide-react-native/icons/printer';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Truck from 'lucide-react-native/icons/truck';
import {
  getBatchEditBlocker,
  getDispatchBlocker,
  getReceiveBlocker,
} from '../../domain/batches';
import { useTranslation } from '../../i18n';
import { useUser } from '../../store/sessionStore';
import Footer from '../layout/Footer';
import { printManifest } from '../printing/print';

/** The next step of `batch` for this branch: load and dispatch it, receive it, or print it. */
export default function BatchFooter({ batch, missingCount, onDispatch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const openRoute = route => navigation.navigate(route, { batchId: batch.id });

  if (!getBatchEditBlocker(batch, user)) {
    const scanAction = {
      label: t('batches.scanToAdd'),
      icon: ScanLine,
      onPress: () => openRoute('BatchAddScan'),
    };
    if (getDispatchBlocker(batch, user)) {
      const selectAction = {
        label: t('batches.selectToAdd'),
        onPress: () => openRoute('BatchAdd'),
      };
      return (
        <Footer secondaryAction={selectAction} primaryAction={scanAction} />
      );
    }
    return (
      <Footer
        secondaryAction={scanAction}
        primaryAction={{
          label: t('batches.dispatch'),
          icon: Truck,
          onPress: onDispatch,
        }}
      />
    );
  }
  if (
    !getReceiveBlocker(batch, user) &&
    (batch.state === 'dispatched' || missingCount > 0)
  ) {
    return (
      <Footer
        secondaryAction={{
          label: t('batches.tickToReceive'),
          onPress: () => openRoute('BatchReceive'),
        }}
        primaryAction={{
          label: t('batches.scanToReceive'),
          onPress: () => openRoute('BatchReceiveScan'),
        }}
      />
    );
  }
  if (batch.state === 'dispatched') {
    return (
      <Footer
        primaryAction={{
          label: t('batches.printManifest'),
          icon: Printer,
          onPress: () => printManifest(batch.id),
        }}
      />
    );
  }
  return null;
}
