import rules from '../api/rules.json';

export const STATUSES = rules.statuses;
export const FINAL_STATUSES = rules.finalStatuses;
export const TRANSITIONS = rules.transitions;
export const RETURN_TRANSITIONS = rules.returnTransitions;
export const ROLE_PERMISSIONS = rules.permissions;
export const LIMITS = rules.limits;
export const EXPENSE_CATEGORIES = rules.expenseCategories;
export const PAYMENT_KINDS = ['item', 'shipping'];
export const PAYMENT_METHODS = ['cash', 'online'];
export const RETURN_STATES = [
  'requested',
  'in_transit_back',
  'received_back',
  'closed',
];

const FINAL_STATUS_SET = new Set(FINAL_STATUSES);

export function isFinalStatus(status) {
  return FINAL_STATUS_SET.has(status);
}
