import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import AppText, { fitWholeWords } from './AppText';
import IconTile from './IconTile';
import Touchable from './Touchable';

export default function MenuTile({ icon, label, onPress }) {
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <IconTile icon={icon} size={52} />
      <AppText variant="label" isCentered {...fitWholeWords(label)}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '25%',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
  },
});
