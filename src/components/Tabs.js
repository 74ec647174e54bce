import { View } from 'react-native';
import { TOUCH_TARGET, createThemedStyles, spacing } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** `tabs` is a list of `{value, label}`. */
export default function Tabs({ tabs, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.list}>
      {tabs.map(tab => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <AppText
              variant="smallStrong"
              color={isSelected ? 'primary' : 'textSecondary'}
              numberOfLines={1}
            >
              {tab.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: {
    flexDirection: 'row',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  tab: {
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.xs,
    borderBottomWidth: 3,
    borderColor: colors.transparent,
  },
  selectedTab: { borderColor: colors.primary },
}));
