import { useController } from 'react-hook-form';
import { useFormatters } from '../../i18n';

/** Returns react-hook-form's `field` with its translated `error`. */
export default function useFormField(form, name) {
  const { formatFieldError } = useFormatters();
  const { field, fieldState } = useController({ control: form.control, name });
  const { error } = fieldState;
  return {
    ...field,
    error: error && formatFieldError({ code: error.type, limit: error.limit }),
  };
}
