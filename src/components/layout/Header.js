import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../i18n';
import { createThemedStyles, radius, spacing } from '../../theme';
import AppText from '../AppText';
import EllipsizedText from '../EllipsizedText';
import HeaderButton from './HeaderButton';
import MenuButton from './MenuButton';
import Row from './Row';

/**
 * The navy header. `actions` replaces the menu button (pass null for none), `hasCloseIcon` draws ×
 * for forms and selections, and `children` render under the title row.
 */
export default function Header({
  title,
  titleVariant = 'title',
  subtitle,
  hasCloseIcon = false,
  onBack,
  actions = <MenuButton />,
  style,
  children,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }, style]}>
      <View style={styles.titleRow}>
        <HeaderButton
          icon={hasCloseIcon ? X : ArrowLeft}
          label={t(hasCloseIcon ? 'common.close' : 'common.back')}
          onPress={onBack ?? navigation.goBack}
        />
        <View style={styles.titles}>
          <Row>
            <EllipsizedText
              variant={titleVariant}
              color="onHeader"
              role="heading"
            >
              {title}
            </EllipsizedText>
          </Row>
          {subtitle ? (
            <AppText
              variant="caption"
              color="onHeaderSecondary"
              numberOfLines={1}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {actions}
      </View>
      {children ? <View style={styles.content}>{children}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    backgroundColor: colors.header,
    borderBottomStartRadius: radius.lg,
    borderBottomEndRadius: radius.lg,
  },
  titleRow: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
  },
  titles: { flex: 1, paddingEnd: spacing.sm, paddingVertical: 2 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
