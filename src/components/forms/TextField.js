import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { spacing } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import IconButton from '../IconButton';
import AppTextInput from './AppTextInput';
import FieldFrame from './FieldFrame';

const KIND_PROPS = {
  text: {},
  name: { autoCapitalize: 'words' },
  multiline: { multiline: true, textAlignVertical: 'top' },
  phone: { inputMode: 'tel', isLtr: true },
  amount: { inputMode: 'numeric', isLtr: true, selectTextOnFocus: true },
  decimal: { inputMode: 'decimal', isLtr: true, selectTextOnFocus: true },
  code: { autoCapitalize: 'characters', isLtr: true },
  username: { autoCapitalize: 'none', isLtr: true },
  password: { autoCapitalize: 'none', isLtr: true },
};

/**
 * `kind` selects the keyboard and direction. A `lockReason` makes the field read-only and says why;
 * `isLocked` alone is for a group of fields that shows its reason once.
 */
function TextField({
  label,
  kind = 'text',
  icon,
  suffix,
  error,
  hint,
  lockReason,
  isLocked = Boolean(lockReason),
  frameRef,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = kind === 'password';
  const suffixText = kind === 'amount' ? t('common.currency') : suffix;
  return (
    <FieldFrame
      label={label}
      error={error}
      hint={hint}
      lockReason={lockReason}
      isLocked={isLocked}
      isFocused={isFocused && !isLocked}
      frameRef={frameRef}
      style={style}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon icon={icon} size={18} color="textSecondary" />
        </View>
      )}
      <AppTextInput
        aria-label={label}
        readOnly={isLocked}
        color={isLocked ? 'textSecondary' : 'text'}
        secureTextEntry={isPassword && !isRevealed}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={kind === 'multiline' && styles.multiline}
        {...KIND_PROPS[kind]}
        {...inputProps}
      />
      {suffixText && (
        <AppText variant="label" color="textSecondary" style={styles.suffix}>
          {suffixText}
        </AppText>
      )}
      {isPassword && (
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          label={t(isRevealed ? 'common.hideText' : 'common.showText')}
          size={20}
          color="textSecondary"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
    </FieldFrame>
  );
}

export default memo(TextField);

const styles = StyleSheet.create({
  icon: { paddingStart: spacing.md },
  suffix: { paddingEnd: spacing.md },
  multiline: { minHeight: 84, paddingTop: spacing.md },
});
