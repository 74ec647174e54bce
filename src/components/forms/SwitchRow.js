import { View } from 'react-native';
import { createThemedStyles, radius } from '../../theme';
import ListRow from '../ListRow';

/** A `ListRow` that is one switch: the whole row is the touch target. */
export default function SwitchRow({ isOn, onChange, ...rowProps }) {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 46,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
