import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import AppText from '../AppText';
import ButtonRow from '../ButtonRow';

/** The content layout of a sheet: title, scrolling `children`, and buttons that stay visible. */
export default function Sheet({
  title,
  subtitle,
  primaryAction,
  secondaryAction,
  children,
}) {
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        {title && (
          <View style={styles.titles}>
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="small" color="textSecondary">
                {subtitle}
              </AppText>
            ) : null}
          </View>
        )}
        {children}
      </ScrollView>
      {(primaryAction || secondaryAction) && (
        <View style={styles.actions}>
          <ButtonRow
            primaryAction={primaryAction}
            secondaryAction={secondaryAction}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  titles: { gap: 2 },
  actions: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
