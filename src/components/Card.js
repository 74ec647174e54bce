import { createThemedStyles, radius, spacing } from '../theme';
import AppText from './AppText';
import OptionalTouchable from './OptionalTouchable';

/** `padding` is 'all', 'rows' (for `ListRow` children) or 'none'. `onPress` makes the card a button. */
export default function Card({
  title,
  padding = 'all',
  onPress,
  style,
  children,
  ...containerProps
}) {
  const styles = useStyles();
  return (
    <OptionalTouchable
      {...containerProps}
      onPress={onPress}
      style={[styles.card, styles[padding], style]}
    >
      {title && (
        <AppText
          variant="strong"
          role="heading"
          style={padding === 'rows' && styles.rowsTitle}
        >
          {title}
        </AppText>
      )}
      {children}
    </OptionalTouchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.lg,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
  all: { padding: spacing.lg, gap: spacing.md },
  rows: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  rowsTitle: { paddingTop: spacing.md, paddingBottom: spacing.xs },
}));
