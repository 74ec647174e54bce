import TextField from './TextField';
import useFormField from './useFormField';

/** A `TextField` bound to `name` in a `useValidatedForm`. The keyboard's Next key focuses `nextField`. */
export default function FormField({ form, name, nextField, ...fieldProps }) {
  const field = useFormField(form, name);
  const nextFieldProps = nextField && {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextField),
  };
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={field.error}
      onChangeText={field.onChange}
      {...nextFieldProps}
      {...fieldProps}
    />
  );
}
