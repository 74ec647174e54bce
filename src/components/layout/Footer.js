import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radius, spacing } from '../../theme';
import ButtonRow from '../ButtonRow';

/** The sticky footer with the screen's primary action. `children` render above the buttons. */
export default function Footer({ primaryAction, secondaryAction, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
    >
      {children}
      <ButtonRow
        primaryAction={primaryAction}
        secondaryAction={secondaryAction}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
    borderTopStartRadius: radius.lg,
    borderTopEndRadius: radius.lg,
    boxShadow: `0 -2px 10px ${colors.shadow}`,
  },
}));
