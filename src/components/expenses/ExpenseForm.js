import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { EXPENSE_FIELDS } from '../../domain/validation';
import { useFormatters, useTranslation } from '../../i18n';
import {
  createExpense,
  deleteExpense,
  updateExpense,
  useExpenseRefusal,
} from '../../store/expenses';
import { useToday } from '../../store/syncStore';
import Card from '../Card';
import DateField from '../dates/DateField';
import { showToast } from '../feedback/Toaster';
import useAction from '../feedback/useAction';
import FormError from '../forms/FormError';
import FormField from '../forms/FormField';
import useDiscardGuard from '../forms/useDiscardGuard';
import useFormField from '../forms/useFormField';
import useValidatedForm from '../forms/useValidatedForm';
import Footer from '../layout/Footer';
import ScrollContent from '../layout/ScrollContent';
import RefusalBanner from '../outbox/RefusalBanner';
import { requestConfirmation } from '../sheets/ConfirmSheet';
import CategoryField from './CategoryField';
import ReceiptField from './ReceiptField';
import useReceiptDraft from './useReceiptDraft';

/** Creates an expense, or edits and deletes `expense`. */
export default function ExpenseForm({ expense }) {
  const { t } = useTranslation();
  const { formatError, formatMoney, formatInputNumber } = useFormatters();
  const navigation = useNavigation();
  const today = useToday();
  const form = useValidatedForm(EXPENSE_FIELDS, {
    category: expense?.category ?? '',
    amount: expense ? formatInputNumber(expense.amount) : '',
    date: expense?.date ?? today,
    note: expense?.note ?? '',
  });
  const refusal = useExpenseRefusal(expense?.id);
  const dateField = useFormField(form, 'date');
  const receiptDraft = useReceiptDraft();
  const deletion = useAction();
  useDiscardGuard(form, receiptDraft.image !== undefined);

  const submit = form.createSubmitHandler(async values => {
    await (expense
      ? updateExpense(expense.id, values, receiptDraft.image)
      : createExpense(values, receiptDraft.image));
    receiptDraft.markQueued();
    showToast(t('expenses.saved'));
    navigation.goBack();
  });

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('expenses.deleteTitle'),
      message: t('expenses.deleteMessage', {
        amount: formatMoney(expense.amount),
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteExpense(expense.id);
      showToast(t('expenses.deleted'));
      // Unsaved input of a deleted expense needs no discard question.
      form.isSavingRef.current = true;
      navigation.goBack();
    }
  }

  return (
    <>
      <ScrollContent>
        {expense && refusal && (
          <RefusalBanner
            message={t('expenses.refused', { reason: formatError(refusal) })}
          />
        )}
        <Card>
          <CategoryField form={form} />
          <FormField
            form={form}
            name="amount"
            nextField="note"
            label={t('common.amount')}
            kind="amount"
            variant="heading"
          />
          <DateField
            label={t('common.date')}
            day={dateField.value}
            maximumDay={today}
            error={dateField.error}
            onChange={dateField.onChange}
          />
          <FormField
            form={form}
            name="note"
            label={t('common.optionalNote')}
            kind="multiline"
          />
        </Card>
        <ReceiptField expense={expense} draft={receiptDraft} />
      </ScrollContent>
      <Footer
        secondaryAction={
          expense && {
            label: t('common.delete'),
            icon: Trash,
            onPress: () => deletion.run(confirmDeletion),
          }
        }
        primaryAction={{
          label: t('common.save'),
          isLoading: form.isSubmitting,
          onPress: submit,
        }}
      >
        <FormError form={form} />
      </Footer>
    </>
  );
}
