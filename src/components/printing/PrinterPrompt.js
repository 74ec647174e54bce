import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Printer from 'lucide-react-native/icons/printer';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import { StyleSheet } from 'react-native';
import { useFormatters, useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesProvider';
import AppText from '../AppText';
import Button from '../Button';
import IconTile from '../IconTile';
import Column from '../layout/Column';
import Row from '../layout/Row';

const PROMPTS = {
  no_printer: { icon: Printer, tone: 'info' },
  bluetooth_off: { icon: BluetoothOff, tone: 'warning' },
  permission_denied: { icon: ShieldAlert, tone: 'warning' },
  permission_blocked: { icon: ShieldAlert, tone: 'warning' },
  printer_unreachable: { icon: Unplug, tone: 'danger' },
};

const OTHER_FAILURE = { icon: CircleAlert, tone: 'danger' };

/** Says why printing or pairing stopped, and what resolves it. */
export default function PrinterPrompt({ error }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { permissions } = useServices();
  const prompt = PROMPTS[error.code];
  return (
    <>
      <Row role="alert" gap="md" style={styles.row}>
        <IconTile {...(prompt ?? OTHER_FAILURE)} />
        <Column isFlexible>
          <AppText variant="strong">
            {prompt
              ? t(`printing.prompts.${error.code}.title`)
              : t('printing.failed')}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {prompt
              ? t(`printing.prompts.${error.code}.message`)
              : formatError(error)}
          </AppText>
        </Column>
      </Row>
      {error.code === 'permission_denied' && (
        <Button
          variant="text"
          label={t('common.openSettings')}
          onPress={permissions.openSettings}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
});
