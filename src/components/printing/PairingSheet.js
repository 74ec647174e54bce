import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Printer from 'lucide-react-native/icons/printer';
import { useCallback, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesProvider';
import { showSheet } from '../../store/overlayStore';
import { updatePreferences } from '../../store/preferencesStore';
import { useTheme } from '../../theme';
import ListRow from '../ListRow';
import EmptyState from '../feedback/EmptyState';
import useAction from '../feedback/useAction';
import Column from '../layout/Column';
import DividedRows from '../layout/DividedRows';
import Row from '../layout/Row';
import SectionTitle from '../layout/SectionTitle';
import Sheet from '../sheets/Sheet';
import PaperWidthControl from './PaperWidthControl';
import PrinterPrompt from './PrinterPrompt';
import requireBluetoothPermission from './requireBluetoothPermission';
import useRecoveryAction from './useRecoveryAction';
import useTask from './useTask';

function useDeviceSearch() {
  const { permissions, printer } = useServices();
  const [devices, setDevices] = useState([]);
  const findDevices = useCallback(
    async signal => {
      setDevices([]);
      await requireBluetoothPermission(permissions);
      await printer.findDevices(device => {
        if (!signal.aborted) {
          setDevices(previous => [...previous, device]);
        }
      });
    },
    [permissions, printer],
  );
  return { devices, ...useTask(findDevices) };
}

function DeviceList({ devices, onPaired }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { printer } = useServices();
  const [selectedId, setSelectedId] = useState(null);
  const [error, setError] = useState(null);
  const { run, isRunning } = useAction(setError);

  async function pairDevice(device) {
    setError(null);
    setSelectedId(device.deviceId);
    await printer.pair(device.deviceId);
    await updatePreferences({ printer: device });
    onPaired();
  }

  return (
    <>
      {error && <PrinterPrompt error={error} />}
      <DividedRows>
        {devices.map(device => {
          const isPairing = isRunning && device.deviceId === selectedId;
          return (
            <ListRow
              key={device.deviceId}
              icon={Bluetooth}
              title={device.name}
              subtitle={t(
                isPairing ? 'printing.pairing.pinHint' : 'printing.pairing.tap',
              )}
              trailing={
                isPairing ? (
                  <ActivityIndicator color={colors.primary} />
                ) : undefined
              }
              onPress={() => run(() => pairDevice(device))}
            />
          );
        })}
      </DividedRows>
    </>
  );
}

function PairingSheet({ onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { devices, isRunning, error, retry } = useDeviceSearch();
  const recoveryAction = useRecoveryAction(error, retry);
  return (
    <Sheet
      title={t('printing.pairing.title')}
      subtitle={t('printing.pairing.hint')}
      secondaryAction={{ label: t('common.cancel'), onPress: onClose }}
      primaryAction={
        recoveryAction ?? {
          label: t('printing.pairing.searchAgain'),
          isDisabled: isRunning,
          onPress: retry,
        }
      }
    >
      <SectionTitle>{t('printing.paperWidth')}</SectionTitle>
      <PaperWidthControl />
      <Row isSpread>
        <SectionTitle>
          {t(
            isRunning
              ? 'printing.pairing.searching'
              : 'printing.pairing.nearby',
          )}
        </SectionTitle>
        {isRunning && <ActivityIndicator color={colors.primary} />}
      </Row>
      <Column gap="md" style={styles.results}>
        {error && <PrinterPrompt error={error} />}
        {devices.length > 0 && (
          <DeviceList devices={devices} onPaired={() => onClose(true)} />
        )}
        {devices.length === 0 && !isRunning && !error && (
          <EmptyState
            isCompact
            icon={Printer}
            title={t('printing.pairing.noneFound')}
            message={t('printing.pairing.noneFoundHint')}
          />
        )}
      </Column>
    </Sheet>
  );
}

/** Lets the user choose the paper width and pair a printer. Resolves with whether one was paired. */
export async function pairPrinter() {
  return Boolean(await showSheet(PairingSheet));
}

const styles = StyleSheet.create({
  // Room for three devices, so that a row does not move under the finger as others are found.
  results: { minHeight: 184 },
});
