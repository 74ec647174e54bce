import { StyleSheet, View } from 'react-native';
import StateIllustration from '../illustrations/StateIllustration';
import { spacing } from '../../theme';
import AppText from '../AppText';
import Button from '../Button';

/** An illustration, one sentence and the `action` (`Button` props) that fills the screen. */
export default function EmptyState({
  icon,
  title,
  message,
  action,
  isCompact = false,
}) {
  return (
    <View style={[styles.state, isCompact && styles.compact]}>
      <StateIllustration icon={icon} size={isCompact ? 88 : 160} />
      <View style={styles.texts}>
        <AppText variant={isCompact ? 'strong' : 'title'} isCentered>
          {title}
        </AppText>
        {message ? (
          <AppText variant="small" color="textSecondary" isCentered>
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <Button style={styles.button} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingTop: 48,
    paddingBottom: spacing.xl,
    paddingHorizontal: spacing.sm,
  },
  compact: {
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.lg,
  },
  texts: { gap: spacing.sm },
  button: { minWidth: 200, paddingHorizontal: spacing.xl },
});
