import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import CircleX from 'lucide-react-native/icons/circle-x';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Eye from 'lucide-react-native/icons/eye';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Tag from 'lucide-react-native/icons/tag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import Users from 'lucide-react-native/icons/users';
import { getCollectBlocker, getDueParts } from '../../domain/money';
import {
  getFailedAttemptBlocker,
  getReassignBlocker,
  getTransitionBlocker,
} from '../../domain/transitions';
import { useTranslation } from '../../i18n';
import { addNote } from '../../store/shipmentActions';
import { requestFailedAttempt } from '../assignments/requestFailedAttempt';
import useChangeDriver from '../assignments/useChangeDriver';
import { showToast } from '../feedback/Toaster';
import { openCollectSheet } from '../payments/CollectSheet';
import {
  previewShipmentDocuments,
  printLabels,
  printReceipt,
} from '../printing/print';
import { requestNote } from '../sheets/NoteSheet';
import useStatusChange from '../shipments/useStatusChange';

/** Returns the actions of the more-actions menu that apply to the status of `shipment`. */
export default function useMenuActions(shipment, user) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestStatusChange = useStatusChange();
  const changeDriver = useChangeDriver();
  const { id } = shipment;

  const requestGeneralNote = () =>
    requestNote({
      title: t('shipmentDetail.actions.addNote'),
      subtitle: t('shipmentDetail.noteHint'),
      fieldLabel: t('common.note'),
      confirmLabel: t('common.save'),
      async onSubmit(note) {
        await addNote(id, note);
        showToast(t('shipmentDetail.addedToTimeline'));
      },
    });

  const createTransition = to => ({
    blocker: getTransitionBlocker(shipment, to, user),
    run: () => requestStatusChange([shipment], to),
  });

  const canCollect =
    !getCollectBlocker(shipment) && getDueParts(shipment).length > 0;
  const reassignBlocker = getReassignBlocker(shipment, user);

  return [
    canCollect && {
      name: 'collect',
      icon: Banknote,
      run: () => openCollectSheet(id),
    },
    { name: 'assign', icon: UserCheck, ...createTransition('assigned') },
    {
      name: 'changeDriver',
      icon: Users,
      blocker: reassignBlocker,
      run: () => changeDriver([shipment]),
    },
    {
      name: 'unassign',
      icon: UserMinus,
      ...createTransition('arrived'),
      blocker: reassignBlocker,
    },
    {
      name: 'failedAttempt',
      icon: DoorClosed,
      blocker: getFailedAttemptBlocker(shipment, user),
      run: () => requestFailedAttempt(shipment),
    },
    { name: 'addNote', icon: NotebookPen, run: requestGeneralNote },
    {
      name: 'edit',
      icon: Pencil,
      run: () => navigation.navigate('ShipmentForm', { shipmentId: id }),
    },
    { name: 'printLabel', icon: Tag, run: () => printLabels([id]) },
    { name: 'printReceipt', icon: ReceiptText, run: () => printReceipt(id) },
    { name: 'preview', icon: Eye, run: () => previewShipmentDocuments(id) },
    {
      name: 'startReturn',
      icon: Undo2,
      tone: 'danger',
      ...createTransition('returned'),
    },
    {
      name: 'cancel',
      icon: CircleX,
      tone: 'danger',
      ...createTransition('cancelled'),
    },
  ]
    .filter(action => action && action.blocker !== 'invalid_transition')
    .map(action => ({
      ...action,
      label: t(`shipmentDetail.actions.${action.name}`),
    }));
}
