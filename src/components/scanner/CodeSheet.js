import { CODE_FIELDS } from '../../domain/validation';
import { useTranslation } from '../../i18n';
import { showSheet } from '../../store/overlayStore';
import FormField from '../forms/FormField';
import useValidatedForm from '../forms/useValidatedForm';
import Sheet from '../sheets/Sheet';

function CodeSheet({ onClose }) {
  const { t } = useTranslation();
  const form = useValidatedForm(CODE_FIELDS, { code: '' });
  const submit = form.createSubmitHandler(({ code }) => onClose(code));
  return (
    <Sheet
      title={t('scan.enterCode')}
      subtitle={t('scan.enterCodeHint')}
      primaryAction={{ label: t('scan.findShipment'), onPress: submit }}
    >
      <FormField
        form={form}
        name="code"
        label={t('common.trackingCode')}
        kind="code"
        placeholder="KBL-000123"
        autoFocus
        enterKeyHint="search"
        submitBehavior="submit"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}

/** Resolves with the canonical form of the code that the user types, or undefined. */
export function requestCode() {
  return showSheet(CodeSheet);
}
