import { View } from 'react-native';
import { RETURN_STATES } from '../../domain/rules';
import { useTranslation } from '../../i18n';
import { createThemedStyles, radius, spacing } from '../../theme';
import AppText from '../AppText';

/** The four states of a return as a segmented bar, filled up to `state`. */
export default function ReturnSteps({ state }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const currentIndex = RETURN_STATES.indexOf(state);
  return (
    <View
      accessible
      aria-label={t('returns.step', {
        number: currentIndex + 1,
        total: RETURN_STATES.length,
        state: t(`returns.states.${state}`),
      })}
      style={styles.steps}
    >
      {RETURN_STATES.map((stepState, index) => (
        <View key={stepState} style={styles.step}>
          <View
            style={[styles.bar, index <= currentIndex && styles.filledBar]}
          />
          <AppText
            variant={index === currentIndex ? 'label' : 'caption'}
            color={index === currentIndex ? 'text' : 'textSecondary'}
            isCentered
            maxFontSizeMultiplier={1}
          >
            {t(`returns.states.${stepState}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  steps: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1, gap: spacing.xs },
  bar: { height: 5, borderRadius: radius.pill, backgroundColor: colors.tint },
  filledBar: { backgroundColor: colors.primary },
}));
