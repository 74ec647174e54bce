import Lock from 'lucide-react-native/icons/lock';
import Printer from 'lucide-react-native/icons/printer';
import { StyleSheet } from 'react-native';

import { useFormatters, useTranslation } from '../../i18n';
import Banner from '../feedback/Banner';
import FormError from '../forms/FormError';
import Footer from '../layout/Footer';
import RefusalBanner from '../outbox/RefusalBanner';
import { printLabels } from '../printing/print';
import ReceiverTotal from './ReceiverTotal';

/** `onSave(values)` resolves with the shipment's id. `onReload` loads the form again. */
export default function FormFooter({
  form,
  lockReason,
  refusal,
  onSave,
  onReload,
}) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();

  async function saveAndPrint(values) {
    printLabels([await onSave(values)]);
  }

  if (lockReason) {
    return (
      <Footer>
        <Banner icon={Lock} tone="muted" message={lockReason} />
      </Footer>
    );
  }
  if (form.submitError?.code === 'version_conflict') {
    return (
      <Footer
        primaryAction={{ label: t('shipmentForm.reload'), onPress: onReload }}
      >
        <FormError form={form} />
      </Footer>
    );
  }
  return (
    <Footer
      secondaryAction={{
        label: t('common.save'),
        onPress: form.createSubmitHandler(onSave),
      }}
      primaryAction={{
        label: t('shipmentForm.saveAndPrint'),
        icon: Printer,
        style: styles.wideButton,
        onPress: form.createSubmitHandler(saveAndPrint),
      }}
    >
      {refusal && !form.isDirty && (
        <RefusalBanner
          message={t('shipmentForm.refused', { reason: formatError(refusal) })}
        />
      )}
      <FormError form={form} />
      <ReceiverTotal form={form} />
    </Footer>
  );
}

const styles = StyleSheet.create({
  wideButton: { flex: 1.6 },
});
