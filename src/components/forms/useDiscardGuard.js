import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirmDiscard } from '../sheets/ConfirmSheet';

/** Asks before a screen with unsaved input closes, unless its submit handler is closing it. */
export default function useDiscardGuard(form, hasOtherChanges = false) {
  const navigation = useNavigation();
  usePreventRemove(form.isDirty || hasOtherChanges, async ({ data }) => {
    if (form.isSavingRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });
}
