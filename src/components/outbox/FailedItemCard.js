import { useNavigation } from '@react-navigation/native';
import { useFormatters, useTranslation } from '../../i18n';
import DecisionCard from './DecisionCard';
import useItemActions from './useItemActions';
import useItemDescription from './useItemDescription';

/** Saving one of these forms corrects the record's failed item. */
const CORRECTION_ROUTES = {
  shipment: ({ shipmentId }) => ['ShipmentForm', { shipmentId }],
  expense: ({ expenseId }) => ['ExpenseForm', { expenseId }],
};

export default function FailedItemCard({ item }) {
  const { t } = useTranslation();
  const { formatError, formatMoney, joinParts } = useFormatters();
  const navigation = useNavigation();
  const { title, subject } = useItemDescription()(item);
  const { retryAction, createDiscardAction } = useItemActions(item);
  const { correction, summary, lastError } = item;
  const correctAction = correction && {
    label: t('common.correct'),
    onPress: () =>
      navigation.navigate(...CORRECTION_ROUTES[correction](summary)),
  };
  return (
    <DecisionCard
      item={item}
      label={t('sync.needsDecision')}
      title={t('sync.notSaved', { change: title })}
      subject={joinParts(
        subject,
        summary.amount && formatMoney(summary.amount),
      )}
      message={formatError(lastError)}
      primaryAction={correctAction ?? retryAction}
      secondaryAction={createDiscardAction(t('common.discard'), {
        title: t('sync.discardTitle'),
        message: t('sync.discardMessage'),
        confirmLabel: t('common.discard'),
        isDestructive: true,
      })}
      retryAction={correction && retryAction}
    />
  );
}
