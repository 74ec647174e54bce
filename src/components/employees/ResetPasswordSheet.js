import { PASSWORD_RESET_FIELDS } from '../../domain/validation';
import { useTranslation } from '../../i18n';
import { updateEmployee } from '../../store/employees';
import { useSyncStore } from '../../store/syncStore';
import ConnectionRequired from '../feedback/ConnectionRequired';
import { showToast } from '../feedback/Toaster';
import FormError from '../forms/FormError';
import useValidatedForm from '../forms/useValidatedForm';
import Sheet from '../sheets/Sheet';
import NewPasswordField from './NewPasswordField';

export default function ResetPasswordSheet({ employee, onClose }) {
  const { t } = useTranslation();
  const isOnline = useSyncStore(state => state.isOnline);
  const form = useValidatedForm(PASSWORD_RESET_FIELDS, { password: '' });
  const submit = form.createSubmitHandler(async ({ password }) => {
    await updateEmployee(employee.id, { ...employee, password });
    showToast(t('settings.passwordChanged'));
    onClose();
  });
  return (
    <Sheet
      title={t('employees.resetPassword')}
      subtitle={t('employees.resetPasswordMessage', { name: employee.name })}
      primaryAction={{
        label: t('common.save'),
        isDisabled: !isOnline,
        isLoading: form.isSubmitting,
        onPress: submit,
      }}
    >
      <NewPasswordField
        form={form}
        label={t('settings.newPassword')}
        onSubmitEditing={submit}
      />
      <ConnectionRequired message={t('employees.needsConnection')} />
      <FormError form={form} />
    </Sheet>
  );
}
