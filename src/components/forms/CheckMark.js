import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import Icon from '../Icon';

/** The drawn box of a checkbox. The pressable parent carries the role and state. */
export default function CheckMark({ isChecked }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checkedBox]}>
      {isChecked && <Icon icon={Check} size={15} color="onPrimary" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
