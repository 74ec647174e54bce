import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bell from 'lucide-react-native/icons/bell';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Image from 'lucide-react-native/icons/image';
import Languages from 'lucide-react-native/icons/languages';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useFormatters, useTranslation } from '../../i18n';
import { useRecordStore } from '../../store/recordStore';
import { STATUS_ICONS } from '../StatusBadge';
import { METHOD_ICONS } from '../payments/PaymentMethodFields';

const OPERATION_ICONS = {
  createShipment: PackagePlus,
  updateShipment: Pencil,
  reassignShipment: ArrowLeftRight,
  recordPickup: PackageCheck,
  addNote: StickyNote,
  recordFailedAttempt: DoorClosed,
  changeReturnState: Undo2,
  createBatch: Truck,
  updateBatch: Truck,
  deleteBatch: Truck,
  addToBatch: Truck,
  removeFromBatch: Truck,
  dispatchBatch: Truck,
  receiveBatch: Truck,
  recordHandover: HandCoins,
  createExpense: ReceiptText,
  updateExpense: ReceiptText,
  deleteExpense: ReceiptText,
  uploadReceipt: Image,
  deleteReceipt: Image,
  markNotificationsRead: Bell,
  saveLanguage: Languages,
};

const AMOUNT_SIGNS = { recordPayment: 1, recordHandover: 1, createExpense: -1 };

function getIcon({ op, payload }) {
  return (
    OPERATION_ICONS[op] ??
    METHOD_ICONS[payload.method] ??
    STATUS_ICONS[payload.to]
  );
}

/**
 * Returns a function that puts an outbox item in the user's words, as
 * `{icon, title, code, subject, amount}`.
 */
export default function useItemDescription() {
  const { t } = useTranslation();
  const { formatBranchCity, joinParts } = useFormatters();

  function getTitle({ op, payload, summary }, { branches, users }) {
    const stateKey =
      op === 'changeReturnState'
        ? `returns.states.${payload.to}`
        : `status.${payload.to}`;
    return t(`sync.operations.${op}`, {
      context: op === 'recordPayment' ? payload.method : undefined,
      count: summary.count,
      state: payload.to && t(stateKey),
      city: formatBranchCity(branches.get(payload.destBranchId)),
      driver: users.get(payload.assigneeId)?.name,
    });
  }

  return item => {
    const { op, summary } = item;
    const records = useRecordStore.getState();
    // The summary keeps a temporary code after the server has issued the real one.
    const record =
      records.shipments.get(summary.shipmentId) ??
      records.batches.get(summary.batchId);
    const code = record?.code ?? summary.code;
    return {
      icon: getIcon(item),
      title: getTitle(item, records),
      code,
      subject: joinParts(
        code,
        summary.name,
        summary.batchId &&
          summary.count > 0 &&
          t('common.shipmentCount', { count: summary.count }),
        summary.category && t(`expenses.categories.${summary.category}`),
      ),
      amount: AMOUNT_SIGNS[op] && AMOUNT_SIGNS[op] * summary.amount,
    };
  };
}
