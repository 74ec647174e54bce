import * as expensesApi from '../../api/expenses';
import { listExistsKeys, listRecordKeys, listStateKeys } from './keys';

export const EXPENSE_OPERATIONS = {
  createExpense: {
    send: expensesApi.createExpense,
    overlay: (draft, { payload, at, state }) =>
      draft.insert('expenses', {
        ...payload,
        branchId: draft.user.branchId,
        hasReceipt: false,
        createdBy: draft.user.id,
        createdByName: draft.user.name,
        createdAt: at,
        isNew: true,
        isCorrectable: state === 'failed',
      }),
    provides: listRecordKeys,
    discardsLaterWrites: true,
    correction: 'expense',
  },
  updateExpense: {
    send: expensesApi.updateExpense,
    overlay: (draft, { payload, state }) =>
      draft.update('expenses', payload.id, expense => ({
        ...payload,
        isCorrectable: expense.isCorrectable || state === 'failed',
      })),
    provides: listExistsKeys,
    requires: listExistsKeys,
    correction: 'expense',
  },
  deleteExpense: {
    send: expensesApi.deleteExpense,
    overlay: (draft, { payload }) => draft.remove('expenses', payload.id),
    requires: listStateKeys,
  },
  uploadReceipt: {
    send: async (request, { id, image, at }, _item, files) =>
      expensesApi.uploadReceipt(request, {
        id,
        at,
        file: await files.toUploadPart(image),
      }),
    overlay: (draft, { payload }) =>
      draft.update('expenses', payload.id, () => ({
        hasReceipt: true,
        queuedReceiptUri: payload.image.uri,
      })),
    provides: listStateKeys,
    requires: listStateKeys,
    isDeferrable: true,
    release: ({ payload }, files) => files.deleteImage(payload.image),
  },
  deleteReceipt: {
    send: expensesApi.deleteReceipt,
    overlay: (draft, { payload }) =>
      draft.update('expenses', payload.id, () => ({
        hasReceipt: false,
        queuedReceiptUri: null,
      })),
    requires: listStateKeys,
  },
};
