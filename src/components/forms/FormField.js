import { useCallback } from 'react';
import TextField from './TextField';
import useFormField from './useFormField';

/** A `TextField` bound to `name` in a `useValidatedForm`. The keyboard's Next key focuses `nextField`. */
export default function FormField({ form, name, nextField, ...fieldProps }) {
  const field = useFormField(form, name);
  const { setFocus } = form;
  const focusNextField = useCallback(
    () => setFocus(nextField),
    [setFocus, nextField],
  );
  const nextFieldProps = nextField && {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: focusNextField,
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
