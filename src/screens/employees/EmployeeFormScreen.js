import AppText from '../../components/AppText';
import Card from '../../components/Card';
import NewPasswordField from '../../components/employees/NewPasswordField';
import ConnectionRequired from '../../components/feedback/ConnectionRequired';
import { showToast } from '../../components/feedback/Toaster';
import FormError from '../../components/forms/FormError';
import FormField from '../../components/forms/FormField';
import SegmentedControl from '../../components/forms/SegmentedControl';
import useDiscardGuard from '../../components/forms/useDiscardGuard';
import useFormField from '../../components/forms/useFormField';
import useValidatedForm from '../../components/forms/useValidatedForm';
import Footer from '../../components/layout/Footer';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import { MANAGED_ROLES } from '../../domain/employees';
import {
  EMPLOYEE_FIELDS,
  EMPLOYEE_UPDATE_FIELDS,
} from '../../domain/validation';
import { useTranslation } from '../../i18n';
import { formatPhoneDigits } from '../../i18n/formatters';
import {
  createEmployee,
  updateEmployee,
  useEmployee,
} from '../../store/employees';
import { useSyncStore } from '../../store/syncStore';

function getDefaultTexts(employee) {
  return {
    role: employee?.role ?? 'driver',
    name: employee?.name ?? '',
    phone: employee ? formatPhoneDigits(employee.phone) : '',
    username: employee?.username ?? '',
    password: '',
  };
}

function RoleField({ form }) {
  const { t } = useTranslation();
  const { value, onChange } = useFormField(form, 'role');
  return (
    <>
      <SegmentedControl
        label={t('employees.role')}
        options={MANAGED_ROLES.map(role => ({
          value: role,
          label: t(`common.roles.${role}`),
        }))}
        value={value}
        onChange={onChange}
      />
      <AppText variant="caption" color="textSecondary">
        {t(`employees.roleHints.${value}`)}
      </AppText>
    </>
  );
}

export default function EmployeeFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isOnline = useSyncStore(state => state.isOnline);
  const employee = useEmployee(route.params?.employeeId);
  const isNew = !employee;
  const form = useValidatedForm(
    isNew ? EMPLOYEE_FIELDS : EMPLOYEE_UPDATE_FIELDS,
    getDefaultTexts(employee),
  );
  useDiscardGuard(form);

  const submit = form.createSubmitHandler(async values => {
    if (isNew) {
      await createEmployee(values);
      showToast(t('employees.added', { name: values.name }));
    } else {
      await updateEmployee(employee.id, { ...employee, ...values });
      showToast(t('common.changesSaved'));
    }
    navigation.goBack();
  });

  return (
    <Screen>
      <Header
        title={t(isNew ? 'employees.newTitle' : 'employees.editTitle')}
        hasCloseIcon
        actions={null}
      />
      <ScrollContent>
        <Card>
          {isNew && <RoleField form={form} />}
          <FormField
            form={form}
            name="name"
            nextField="phone"
            label={t('common.name')}
            kind="name"
          />
          <FormField
            form={form}
            name="phone"
            nextField={isNew ? 'username' : undefined}
            label={t('common.phone')}
            kind="phone"
          />
        </Card>
        <Card title={t('employees.signInDetails')}>
          <FormField
            form={form}
            name="username"
            nextField={isNew ? 'password' : undefined}
            label={t('employees.username')}
            hint={t('employees.usernameHint')}
            lockReason={isNew ? undefined : t('employees.usernameLocked')}
            kind="username"
          />
          {isNew && (
            <NewPasswordField
              form={form}
              label={t('auth.password')}
              onSubmitEditing={submit}
            />
          )}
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
        <ConnectionRequired message={t('employees.needsConnection')} />
        <FormError form={form} />
      </Footer>
    </Screen>
  );
}
