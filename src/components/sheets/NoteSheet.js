import { StyleSheet, View } from 'react-native';
import { NOTE_FIELDS } from '../../domain/validation';
import { showSheet } from '../../store/overlayStore';
import { spacing } from '../../theme';
import Chip from '../Chip';
import FormError from '../forms/FormError';
import FormField from '../forms/FormField';
import useValidatedForm from '../forms/useValidatedForm';
import Sheet from './Sheet';

function NoteSheet({
  title,
  subtitle,
  fieldLabel,
  suggestions = [],
  confirmLabel,
  isDestructive = false,
  onSubmit,
  onClose,
}) {
  const form = useValidatedForm(NOTE_FIELDS, { note: '' });
  const submit = form.createSubmitHandler(async ({ note }) => {
    await onSubmit(note);
    onClose(true);
  });
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      primaryAction={{
        label: confirmLabel,
        variant: isDestructive ? 'danger' : 'filled',
        isLoading: form.isSubmitting,
        onPress: submit,
      }}
    >
      <FormField
        form={form}
        name="note"
        label={fieldLabel}
        kind="multiline"
        autoFocus={suggestions.length === 0}
      />
      <FormError form={form} />
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion}
              label={suggestion}
              onPress={() => form.fillFields({ note: suggestion })}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}

/**
 * Asks for a required note and passes it to `onSubmit`. The sheet stays open, with the text,
 * when `onSubmit` rejects. Resolves with whether the note was submitted.
 */
export async function requestNote(options) {
  return Boolean(await showSheet(NoteSheet, options));
}

const styles = StyleSheet.create({
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
  },
});
