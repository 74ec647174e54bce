import { useTranslation } from '../../i18n';
import { pickOption } from '../sheets/OptionSheet';
import PickerField from './PickerField';
import useFormField from './useFormField';

/** A choice among `options` (see `pickOption`) bound to `name` in a `useValidatedForm`. */
export default function FormSelect({
  form,
  name,
  label,
  options,
  onSelect,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const field = useFormField(form, name);

  async function pickValue() {
    const value = await pickOption({
      title: label,
      options,
      selectedValue: field.value,
    });
    if (value !== undefined) {
      field.onChange(value);
      onSelect?.(value);
    }
  }

  return (
    <PickerField
      ref={field.ref}
      label={label}
      valueLabel={options.find(({ value }) => value === field.value)?.label}
      placeholder={t('common.choose')}
      error={field.error}
      onPress={pickValue}
      {...fieldProps}
    />
  );
}
