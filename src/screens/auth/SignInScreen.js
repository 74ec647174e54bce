import Languages from 'lucide-react-native/icons/languages';
import Lock from 'lucide-react-native/icons/lock';
import User from 'lucide-react-native/icons/user';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Logo from '../../components/illustrations/Logo';
import SignInHero from '../../components/illustrations/SignInHero';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import Banner from '../../components/feedback/Banner';
import useAction from '../../components/feedback/useAction';
import FormError from '../../components/forms/FormError';
import FormField from '../../components/forms/FormField';
import useValidatedForm from '../../components/forms/useValidatedForm';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import pickLanguage from '../../components/settings/pickLanguage';
import { SIGN_IN_FIELDS } from '../../domain/validation';
import { LANGUAGES, useTranslation } from '../../i18n';
import {
  updatePreferences,
  usePreferencesStore,
} from '../../store/preferencesStore';
import { signIn, useSessionStore } from '../../store/sessionStore';
import { TOUCH_TARGET, createThemedStyles, radius, spacing } from '../../theme';

function LanguageButton() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { run } = useAction();
  const language = usePreferencesStore(state => state.language);

  async function changeLanguage() {
    await updatePreferences({ language: (await pickLanguage()) ?? language });
  }

  return (
    <Touchable
      aria-label={t('settings.language')}
      onPress={() => run(changeLanguage)}
      style={styles.languageButton}
    >
      <Icon icon={Languages} size={16} color="onHeader" />
      <AppText variant="smallStrong" color="onHeader">
        {LANGUAGES[language].nativeName}
      </AppText>
    </Touchable>
  );
}

export default function SignInScreen() {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef(null);
  const hasFocusedRef = useRef(false);
  const hasExpired = useSessionStore(state => state.hasExpired);
  const form = useValidatedForm(SIGN_IN_FIELDS, {
    identifier: '',
    password: '',
  });
  const submit = form.createSubmitHandler(signIn);

  function markFocused() {
    hasFocusedRef.current = true;
  }

  // The keyboard or an error message would otherwise push the button out of view.
  // Before any input, a short screen shows its top, where the language is chosen.
  function showFormEnd() {
    if (hasFocusedRef.current) {
      scrollRef.current?.scrollToEnd();
    }
  }

  return (
    <Screen style={styles.screen}>
      <View style={[styles.header, { height: insets.top }]} />
      <ScrollView
        ref={scrollRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onLayout={showFormEnd}
        onContentSizeChange={showFormEnd}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <View style={styles.header}>
          <View style={styles.brand}>
            <Row>
              <Logo size={36} />
              <AppText variant="heading" color="onHeader" style={styles.name}>
                {t('common.appName')}
              </AppText>
              <LanguageButton />
            </Row>
            <AppText color="onHeaderSecondary">{t('auth.tagline')}</AppText>
          </View>
          <View aria-hidden style={styles.hero}>
            <SignInHero />
          </View>
        </View>
        <View style={styles.form}>
          <AppText variant="heading" role="heading">
            {t('auth.signIn')}
          </AppText>
          {hasExpired && <Banner message={t('auth.sessionExpired')} />}
          <FormField
            form={form}
            name="identifier"
            nextField="password"
            label={t('auth.identifier')}
            kind="username"
            icon={User}
            autoComplete="username"
            onFocus={markFocused}
          />
          <FormField
            form={form}
            name="password"
            label={t('auth.password')}
            kind="password"
            icon={Lock}
            autoComplete="current-password"
            enterKeyHint="go"
            onFocus={markFocused}
            onSubmitEditing={submit}
          />
          <FormError form={form} />
          <Button
            label={t('auth.signIn')}
            isLoading={form.isSubmitting}
            onPress={submit}
            style={styles.submitButton}
          />
          <AppText variant="small" color="textSecondary" isCentered>
            {t('auth.accountHint')}
          </AppText>
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.card },
  header: { backgroundColor: colors.header },
  brand: {
    gap: spacing.xs,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.xl,
  },
  name: { flex: 1 },
  languageButton: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.xl,
    backgroundColor: colors.headerField,
  },
  // The overlap hides the header's edge on fractional pixel densities.
  hero: {
    width: '100%',
    aspectRatio: 390 / 220,
    marginBottom: -1,
  },
  form: { gap: spacing.lg, padding: spacing.xl, paddingTop: spacing.md },
  submitButton: {
    minHeight: 54,
    marginTop: spacing.sm,
    borderRadius: radius.pill,
  },
}));
