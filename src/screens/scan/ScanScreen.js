import { useState } from 'react';
import useAction from '../../components/feedback/useAction';
import LookupFailure from '../../components/scanner/LookupFailure';
import Scanner from '../../components/scanner/Scanner';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesProvider';
import { lookUpShipment } from '../../store/shipments';

export default function ScanScreen({ navigation }) {
  const { t } = useTranslation();
  const { vibrate } = useServices();
  const [scannedText, setScannedText] = useState('');
  const [error, setError] = useState(null);
  const { run, isRunning } = useAction(lookupError => {
    vibrate('error');
    setError(lookupError);
  });

  function openShipment(text) {
    return run(async () => {
      setScannedText(text);
      setError(null);
      const { id } = await lookUpShipment(text);
      // The user may have closed the scanner while the server was answering.
      if (navigation.isFocused()) {
        vibrate('success');
        navigation.navigate('ShipmentDetail', { shipmentId: id });
      }
    });
  }

  return (
    <Scanner
      title={t('scan.title')}
      hint={isRunning ? t('scan.searching') : undefined}
      isPaused={isRunning}
      onCode={openShipment}
    >
      {error && (
        <LookupFailure
          text={scannedText}
          error={error}
          onRetry={() => openShipment(scannedText)}
          onDismiss={() => setError(null)}
        />
      )}
    </Scanner>
  );
}
