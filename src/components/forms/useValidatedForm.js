import { useContext, useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { parseForm } from '../../domain/validation';
import useAction from '../feedback/useAction';
import { SheetDirtyRefContext } from '../sheets/SheetContext';

// A queued write ends sooner, so it neither flashes a spinner nor renders the form again.
const SPINNER_DELAY = 150;

const toFormError = ({ code, limit }) => ({ type: code, limit });

function resolveFields(texts, { fieldRules }) {
  const { values, errors, isValid } = parseForm(fieldRules, texts);
  const formErrors = Object.entries(errors).map(([name, error]) => [
    name,
    toFormError(error),
  ]);
  return {
    values: isValid ? values : {},
    errors: Object.fromEntries(formErrors),
  };
}

/**
 * A react-hook-form whose fields hold typed text and are parsed by `fieldRules` from
 * `domain/validation`. Inside a sheet, unsaved input makes the sheet ask before it is dismissed.
 */
export default function useValidatedForm(fieldRules, defaultTexts) {
  const form = useForm({
    defaultValues: defaultTexts,
    resolver: resolveFields,
    context: { fieldRules },
  });
  const [submitError, setSubmitError] = useState(null);
  const { run, isRunning } = useAction(showSubmitError, SPINNER_DELAY);
  const isSavingRef = useRef(false);
  const sheetDirtyRef = useContext(SheetDirtyRefContext);
  const { isDirty } = form.formState;

  useEffect(() => {
    if (sheetDirtyRef) {
      sheetDirtyRef.current = isDirty;
    }
  }, [isDirty, sheetDirtyRef]);

  function showSubmitError(error) {
    isSavingRef.current = false;
    const fieldErrors = Object.entries(error.fields ?? {}).filter(
      ([name]) => name in fieldRules,
    );
    fieldErrors.forEach(([name, fieldError]) =>
      form.setError(name, toFormError(fieldError), { shouldFocus: true }),
    );
    setSubmitError(fieldErrors.length > 0 ? null : error);
  }

  return {
    ...form,
    isDirty,
    isSubmitting: isRunning,
    isSavingRef,
    submitError,
    /** Returns a press handler that passes the parsed values to `save`, once at a time. */
    createSubmitHandler: save => () =>
      run(
        form.handleSubmit(async values => {
          setSubmitError(null);
          isSavingRef.current = true;
          await save(values);
          isSavingRef.current = false;
        }),
      ),
    /** Sets fields from `{name: text}` as if the user had typed them. */
    fillFields(texts) {
      Object.entries(texts).forEach(([name, text]) =>
        form.setValue(name, text, {
          shouldDirty: true,
          shouldValidate: Boolean(form.getFieldState(name).error),
        }),
      );
    },
  };
}
