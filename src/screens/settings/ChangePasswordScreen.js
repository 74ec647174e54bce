import Card from '../../components/Card';
import ConnectionRequired from '../../components/feedback/ConnectionRequired';
import { showToast } from '../../components/feedback/Toaster';
import FormError from '../../components/forms/FormError';
import FormField from '../../components/forms/FormField';
import useDiscardGuard from '../../components/forms/useDiscardGuard';
import useValidatedForm from '../../components/forms/useValidatedForm';
import Footer from '../../components/layout/Footer';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import { LIMITS } from '../../domain/rules';
import { PASSWORD_FIELDS } from '../../domain/validation';
import { useTranslation } from '../../i18n';
import { changePassword } from '../../store/sessionStore';
import { useSyncStore } from '../../store/syncStore';

export default function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation();
  const isOnline = useSyncStore(state => state.isOnline);
  const form = useValidatedForm(PASSWORD_FIELDS, {
    currentPassword: '',
    newPassword: '',
  });
  useDiscardGuard(form);

  const submit = form.createSubmitHandler(async passwords => {
    await changePassword(passwords);
    showToast(t('settings.passwordChanged'));
    navigation.goBack();
  });

  return (
    <Screen>
      <Header
        title={t('settings.changePassword')}
        hasCloseIcon
        actions={null}
      />
      <ScrollContent>
        <Card>
          <FormField
            form={form}
            name="currentPassword"
            nextField="newPassword"
            label={t('settings.currentPassword')}
            kind="password"
            autoComplete="current-password"
          />
          <FormField
            form={form}
            name="newPassword"
            label={t('settings.newPassword')}
            hint={t('settings.passwordHint', {
              length: LIMITS.passwordMinLength,
            })}
            kind="password"
            autoComplete="new-password"
            onSubmitEditing={submit}
          />
        </Card>
      </ScrollContent>
      <Footer
        primaryAction={{
          label: t('common.save'),
          isDisabled: !isOnline,
          isLoading: form.isSubmitting,
          onPress: submit,
        }}
      >
        <ConnectionRequired />
        <FormError form={form} />
      </Footer>
    </Screen>
  );
}
