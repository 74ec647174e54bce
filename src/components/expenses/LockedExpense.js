import Lock from 'lucide-react-native/icons/lock';
import { useFormatters, useTranslation } from '../../i18n';
import { useReceiptUri } from '../../store/expenses';
import Amount from '../Amount';
import AppText from '../AppText';
import Card from '../Card';
import IconTile from '../IconTile';
import SyncBadge from '../SyncBadge';
import ValueRow from '../ValueRow';
import Banner from '../feedback/Banner';
import Column from '../layout/Column';
import Divider from '../layout/Divider';
import Row from '../layout/Row';
import ScrollContent from '../layout/ScrollContent';
import ReceiptPreview from './ReceiptPreview';
import { CATEGORY_ICONS } from './categoryIcons';

/** An expense that the user cannot change, with the `blocker` that says why. */
export default function LockedExpense({ expense, blocker }) {
  const { t } = useTranslation();
  const { formatDateTime, formatDay, formatNote, joinParts } = useFormatters();
  const receipt = useReceiptUri(expense);
  return (
    <ScrollContent>
      <Banner
        tone="neutral"
        icon={Lock}
        message={t(
          blocker === 'forbidden' ? 'expenses.notYours' : `errors.${blocker}`,
        )}
      />
      <Card>
        <Row gap="md">
          <IconTile icon={CATEGORY_ICONS[expense.category]} size={48} />
          <Column isFlexible>
            <AppText variant="small" color="textSecondary">
              {t(`expenses.categories.${expense.category}`)}
            </AppText>
            <Amount amount={expense.amount} />
          </Column>
        </Row>
        <SyncBadge record={expense} />
        {expense.note ? <AppText>{formatNote(expense.note)}</AppText> : null}
        <Divider />
        <ValueRow label={t('common.date')} value={formatDay(expense.date)} />
        <ValueRow
          label={t('expenses.enteredBy')}
          value={joinParts(
            expense.createdByName,
            formatDateTime(expense.createdAt),
          )}
        />
      </Card>
      {expense.hasReceipt && (
        <Card title={t('expenses.receipt')}>
          <ReceiptPreview receipt={receipt} />
        </Card>
      )}
    </ScrollContent>
  );
}
