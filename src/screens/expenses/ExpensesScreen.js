import Receipt from 'lucide-react-native/icons/receipt-text';
import Fab from '../../components/Fab';
import TotalsCard from '../../components/TotalsCard';
import DateRangeChips from '../../components/dates/DateRangeChips';
import useDateRange from '../../components/dates/useDateRange';
import CategoryBars from '../../components/expenses/CategoryBars';
import ExpenseRow from '../../components/expenses/ExpenseRow';
import EmptyState from '../../components/feedback/EmptyState';
import QueryPlaceholder from '../../components/feedback/QueryPlaceholder';
import SyncBanner from '../../components/feedback/SyncBanner';
import SyncedPlaceholder from '../../components/feedback/SyncedPlaceholder';
import DayGroupedList from '../../components/layout/DayGroupedList';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import { useFormatters, useTranslation } from '../../i18n';
import { useExpenses } from '../../store/expenses';

const DEFAULT_DAY_COUNT = 30;

export default function ExpensesScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const dateRange = useDateRange(DEFAULT_DAY_COUNT);
  const expenses = useExpenses(dateRange.range);
  const openForm = expenseId =>
    navigation.navigate('ExpenseForm', { expenseId });
  return (
    <Screen>
      <Header
        title={t('menu.routes.Expenses')}
        subtitle={formatDateRange(dateRange.range)}
      />
      <DayGroupedList
        paged={expenses}
        hasFab
        getDay={expense => expense.date}
        renderRow={expense => (
          <ExpenseRow expense={expense} onPress={() => openForm(expense.id)} />
        )}
        header={
          <>
            <SyncBanner />
            <DateRangeChips dateRange={dateRange} />
            {expenses.items.length > 0 && (
              <TotalsCard
                paged={expenses}
                label={t('expenses.totalSpent')}
                unsyncedKey="expenses.unsyncedPart"
              >
                <CategoryBars totals={expenses.totals} />
              </TotalsCard>
            )}
          </>
        }
        placeholder={
          <SyncedPlaceholder>
            <QueryPlaceholder query={expenses}>
              <EmptyState
                icon={Receipt}
                title={t('expenses.empty')}
                message={t('expenses.emptyHint')}
                action={{ label: t('expenses.add'), onPress: openForm }}
              />
            </QueryPlaceholder>
          </SyncedPlaceholder>
        }
      />
      <Fab label={t('expenses.new')} onPress={openForm} />
    </Screen>
  );
}
