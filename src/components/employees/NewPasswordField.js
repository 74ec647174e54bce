import { LIMITS } from '../../domain/rules';
import { useTranslation } from '../../i18n';
import FormField from '../forms/FormField';

/** Another person's password, which the manager's password manager must not offer to fill or save. */
export default function NewPasswordField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormField
      name="password"
      kind="password"
      autoComplete="off"
      hint={t('employees.passwordHint', { length: LIMITS.passwordMinLength })}
      {...fieldProps}
    />
  );
}
