import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import ExpenseForm from '../../components/expenses/ExpenseForm';
import LockedExpense from '../../components/expenses/LockedExpense';
import EmptyState from '../../components/feedback/EmptyState';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import { getExpenseEditBlocker } from '../../domain/expenses';
import { useTranslation } from '../../i18n';
import { useExpense } from '../../store/expenses';
import { useUser } from '../../store/sessionStore';
import { getNow } from '../../store/syncStore';

export default function ExpenseFormScreen({ route }) {
  const { t } = useTranslation();
  const expenseId = route.params?.expenseId;
  const user = useUser();
  const currentExpense = useExpense(expenseId);
  // Fixed at opening, so that neither midnight nor a deletion replaces a form that is in use.
  const [opened] = useState(() => ({
    expense: currentExpense,
    blocker:
      currentExpense && getExpenseEditBlocker(currentExpense, user, getNow()),
  }));
  const expense = currentExpense ?? opened.expense;

  if (opened.blocker) {
    return (
      <Screen>
        <Header title={t('expenses.expense')} />
        <LockedExpense expense={expense} blocker={opened.blocker} />
      </Screen>
    );
  }
  return (
    <Screen>
      <Header
        title={t(expenseId ? 'expenses.edit' : 'expenses.new')}
        hasCloseIcon
        actions={null}
      />
      {expenseId && !expense ? (
        <EmptyState icon={SearchX} title={t('errors.not_found')} />
      ) : (
        <ExpenseForm expense={expense} />
      )}
    </Screen>
  );
}
