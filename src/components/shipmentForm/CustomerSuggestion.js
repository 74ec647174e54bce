import History from 'lucide-react-native/icons/history';

import { useFormatters, useTranslation } from '../../i18n';
import { TOUCH_TARGET, createThemedStyles, radius, spacing } from '../../theme';
import AppText from '../AppText';
import EllipsizedText from '../EllipsizedText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import Column from '../layout/Column';
import Row from '../layout/Row';

export default function CustomerSuggestion({ customer, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatPhone, joinParts } = useFormatters();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Icon icon={History} size={18} color="primary" />
      <Column isFlexible>
        <Row>
          <EllipsizedText variant="smallStrong">{customer.name}</EllipsizedText>
        </Row>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {joinParts(formatPhone(customer.phone), customer.city)}
        </AppText>
      </Column>
      <AppText variant="smallStrong" color="primary">
        {t('shipmentForm.useCustomer')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.tint,
  },
}));
