import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useTranslation } from '../../i18n';
import { hasArabicScript } from '../../i18n/bidi';
import { createThemedStyles, radius, spacing, useTheme } from '../../theme';
import Icon from '../Icon';
import IconButton from '../IconButton';
import AppTextInput from './AppTextInput';

const MAX_SEARCH_LENGTH = 120;

/** The search field of a `Header`, with a scan button when `onScan` is given. */
export default function SearchField({ value, placeholder, onChange, onScan }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <Icon icon={Search} size={18} color="onHeaderSecondary" />
      <AppTextInput
        role="searchbox"
        aria-label={t('common.search')}
        value={value}
        placeholder={placeholder}
        placeholderTextColor={colors.onHeaderSecondary}
        color="onHeader"
        isLtr={value !== '' && !hasArabicScript(value)}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        enterKeyHint="search"
        onChangeText={onChange}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label={t('common.clearSearch')}
          size={18}
          color="onHeader"
          onPress={() => onChange('')}
        />
      )}
      {onScan && value === '' && (
        <IconButton
          icon={ScanLine}
          label={t('common.scan')}
          size={20}
          color="onHeader"
          onPress={onScan}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.headerField,
  },
}));
