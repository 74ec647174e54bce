import { StyleSheet } from 'react-native';
import { useFormatters, useTranslation } from '../i18n';
import AppText from './AppText';
import Row from './layout/Row';

/** A large sum of money followed by a small currency name. */
export default function Amount({
  amount,
  variant = 'heading',
  tone,
  isOnHeader = false,
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Row style={styles.row}>
      <AppText
        variant={variant}
        tone={tone}
        color={isOnHeader ? 'onHeader' : 'text'}
      >
        {formatNumber(amount)}
      </AppText>
      <AppText
        variant="smallStrong"
        color={isOnHeader ? 'onHeaderSecondary' : 'textSecondary'}
      >
        {t('common.currency')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'baseline', flexWrap: 'wrap', rowGap: 0 },
});
