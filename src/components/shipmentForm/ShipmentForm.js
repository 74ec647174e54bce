import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { getEditBlocker, getLockedFields } from '../../domain/editing';
import { useFormatters, useTranslation } from '../../i18n';
import { useOwnBranch } from '../../store/branches';
import { createShipment, updateShipment } from '../../store/shipmentActions';
import { useSyncStore } from '../../store/syncStore';
import Card from '../Card';
import SyncBanner from '../feedback/SyncBanner';
import { showToast } from '../feedback/Toaster';
import FormField from '../forms/FormField';
import useDiscardGuard from '../forms/useDiscardGuard';
import ScrollContent from '../layout/ScrollContent';
import useBlockerMessage from '../shipmentDetail/useBlockerMessage';
import CargoCard from './CargoCard';
import ChargesCard from './ChargesCard';
import FormFooter from './FormFooter';
import ReceiverCard from './ReceiverCard';
import SenderCard from './SenderCard';
import { getNewShipmentTexts, getShipmentTexts } from './formTexts';
import useShipmentForm from './useShipmentForm';

/** Returns the error with which the server refused this shipment's form, if it did. */
function useRefusal(shipmentId) {
  return useSyncStore(
    ({ items }) =>
      items.find(
        item =>
          item.correction === 'shipment' && item.payload.id === shipmentId,
      )?.lastError,
  );
}

/** Edits `shipment`, or without it books a new one, from the sender of `senderShipment` if given. */
export default function ShipmentForm({
  shipment,
  senderShipment,
  user,
  onReload,
}) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const branchCity = formatters.formatBranchCity(useOwnBranch());
  const getBlockerMessage = useBlockerMessage(shipment);
  const [original] = useState(shipment);
  const refusal = useRefusal(shipment?.id);
  const form = useShipmentForm({
    defaultTexts: original
      ? getShipmentTexts(original, formatters)
      : getNewShipmentTexts({ branchCity, senderShipment }, formatters),
    lockedFields: shipment ? getLockedFields(shipment, user) : {},
    serverErrors: refusal?.fields,
  });
  useDiscardGuard(form);

  async function saveNewShipment(values) {
    const { id } = await createShipment(values);
    navigation.replace('ShipmentDetail', { shipmentId: id, isNew: true });
    return id;
  }

  async function saveChanges(values) {
    if (form.isDirty || refusal) {
      await updateShipment(original, values);
      showToast(t('common.changesSaved'));
    }
    navigation.goBack();
    return original.id;
  }

  const editBlocker = shipment && getEditBlocker(shipment, user);
  return (
    <>
      <ScrollContent ref={form.scrollRef}>
        {!refusal && <SyncBanner />}
        <SenderCard
          form={form}
          isKnown={Boolean(senderShipment)}
          autoFocus={!shipment}
        />
        <ReceiverCard form={form} autoFocus={Boolean(senderShipment)} />
        <CargoCard form={form} />
        <ChargesCard form={form} />
        <Card>
          <FormField {...form.getTextFieldProps('notes')} kind="multiline" />
        </Card>
      </ScrollContent>
      <FormFooter
        form={form}
        lockReason={editBlocker && getBlockerMessage(editBlocker)}
        refusal={refusal}
        onSave={original ? saveChanges : saveNewShipment}
        onReload={onReload}
      />
    </>
  );
}
