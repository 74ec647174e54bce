import Paperclip from 'lucide-react-native/icons/paperclip';
import { View } from 'react-native';
import { useFormatters, useTranslation } from '../../i18n';
import AppText from '../AppText';
import Icon from '../Icon';
import ListRow from '../ListRow';
import SyncBadge from '../SyncBadge';
import Row from '../layout/Row';
import { CATEGORY_ICONS } from './categoryIcons';

export default function ExpenseRow({ expense, onPress }) {
  const { t } = useTranslation();
  const { formatNumber, joinParts } = useFormatters();
  return (
    <ListRow
      icon={CATEGORY_ICONS[expense.category]}
      title={t(`expenses.categories.${expense.category}`)}
      subtitle={joinParts(expense.note, expense.createdByName)}
      trailing={
        <Row>
          {expense.hasReceipt && (
            <View role="img" aria-label={t('expenses.receipt')}>
              <Icon icon={Paperclip} size={16} color="textSecondary" />
            </View>
          )}
          <AppText variant="code">{formatNumber(expense.amount)}</AppText>
        </Row>
      }
      onPress={onPress}
    >
      <SyncBadge record={expense} />
    </ListRow>
  );
}
