import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import OptionalTouchable from './OptionalTouchable';

/**
 * An icon tile (or `leading`), a title with a subtitle, and `trailing`.
 * A pressable row without `trailing` shows a chevron. `children` render under the subtitle.
 */
export default function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  trailing,
  onPress,
  children,
  ...containerProps
}) {
  const hasChevron = Boolean(onPress) && trailing === undefined;
  return (
    <OptionalTouchable {...containerProps} onPress={onPress} style={styles.row}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.body}>
        <AppText variant="strong" numberOfLines={3}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary" numberOfLines={3}>
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {hasChevron ? (
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      ) : (
        trailing
      )}
    </OptionalTouchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  body: { flex: 1, gap: 2 },
});
