import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { parseCount } from '../../domain/input';
import { LIMITS } from '../../domain/rules';
import { useFormatters, useTranslation } from '../../i18n';
import IconButton from '../IconButton';
import AppTextInput from '../forms/AppTextInput';
import FieldFrame from '../forms/FieldFrame';
import FormField from '../forms/FormField';
import useFormField from '../forms/useFormField';

function Stepper({ form, name, label, nextField, frameRef }) {
  const { t } = useTranslation();
  const { formatInputNumber } = useFormatters();
  const field = useFormField(form, name);
  const count = parseCount(field.value) ?? 0;
  return (
    <FieldFrame label={label} error={field.error} frameRef={frameRef}>
      <IconButton
        icon={Minus}
        size={18}
        label={t('shipmentForm.removePiece')}
        isDisabled={count <= 1}
        onPress={() => field.onChange(formatInputNumber(count - 1))}
      />
      <AppTextInput
        ref={field.ref}
        aria-label={label}
        value={field.value}
        inputMode="numeric"
        isLtr
        selectTextOnFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={field.onChange}
        onSubmitEditing={() => form.setFocus(nextField)}
        style={styles.input}
      />
      <IconButton
        icon={Plus}
        size={18}
        label={t('shipmentForm.addPiece')}
        isDisabled={count >= LIMITS.pieces}
        onPress={() => field.onChange(formatInputNumber(count + 1))}
      />
    </FieldFrame>
  );
}

/** A count that is typed or stepped. It takes the props of `FormField`. */
export default function PiecesField(props) {
  return props.isLocked ? <FormField {...props} /> : <Stepper {...props} />;
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: 0, textAlign: 'center' },
});
