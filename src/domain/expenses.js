import { getKabulDay } from './calendar';
import { sumAmounts } from './money';
import { EXPENSE_CATEGORIES, LIMITS } from './rules';

const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

/** Covers editing and deleting. A refused form stays open to correction. */
export function getExpenseEditBlocker(expense, user, now) {
  if (expense.createdBy !== user.id && user.role !== 'manager') {
    return 'forbidden';
  }
  const isCreationDay = getKabulDay(expense.createdAt) === getKabulDay(now);
  return isCreationDay || expense.isCorrectable ? null : 'expense_locked';
}

export function getExpenseDateBlocker(date, now) {
  return date > getKabulDay(now) ? 'future_date' : null;
}

export function getPhotoBlocker({ type, fileSize }) {
  if (fileSize > LIMITS.photoBytes) {
    return 'payload_too_large';
  }
  return PHOTO_TYPES.includes(type) ? null : 'unsupported_image';
}

/** `total` includes the queued expenses, whose part of it is `unsynced`. */
export function sumExpenses(expenses) {
  return {
    total: sumAmounts(expenses),
    byCategory: Object.fromEntries(
      EXPENSE_CATEGORIES.map(category => [
        category,
        sumAmounts(expenses.filter(expense => expense.category === category)),
      ]),
    ),
    unsynced: sumAmounts(expenses.filter(expense => expense.isQueued)),
  };
}
