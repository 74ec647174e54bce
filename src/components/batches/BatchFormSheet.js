import { countUnbatchedShipments } from '../../domain/batches';
import { BATCH_FIELDS } from '../../domain/validation';
import { useFormatters, useTranslation } from '../../i18n';
import { formatPhoneDigits } from '../../i18n/formatters';
import { createBatch, updateBatch } from '../../store/batches';
import { useBranches } from '../../store/branches';
import { useShipmentList } from '../../store/shipments';
import { showToast } from '../feedback/Toaster';
import FormError from '../forms/FormError';
import FormField from '../forms/FormField';
import FormSelect from '../forms/FormSelect';
import useValidatedForm from '../forms/useValidatedForm';
import Sheet from '../sheets/Sheet';

/** Lists the branches, each with the count of shipments that a batch to it could take. */
function useDestinationOptions() {
  const { t } = useTranslation();
  const { formatBranchName } = useFormatters();
  const branches = useBranches();
  const shipments = useShipmentList({ direction: 'outgoing' });
  return branches.map(branch => {
    const count = countUnbatchedShipments(shipments, branch.id);
    return {
      value: branch.id,
      label: formatBranchName(branch),
      description: count > 0 ? t('batches.readyCount', { count }) : undefined,
    };
  });
}

/** Edits the vehicle of `batch`, or creates a batch and closes with its id. */
export default function BatchFormSheet({ batch, onClose }) {
  const { t } = useTranslation();
  const destinationOptions = useDestinationOptions();
  const form = useValidatedForm(BATCH_FIELDS, {
    destBranchId: batch?.destBranchId ?? '',
    vehiclePlate: batch?.vehiclePlate ?? '',
    driverPhone: batch?.driverPhone ? formatPhoneDigits(batch.driverPhone) : '',
  });

  const submit = form.createSubmitHandler(async values => {
    if (batch) {
      await updateBatch(batch.id, values);
      showToast(t('batches.vehicleSaved'));
      onClose();
    } else {
      const { id } = await createBatch(values);
      onClose(id);
    }
  });

  return (
    <Sheet
      title={t(batch ? 'batches.editVehicle' : 'batches.newBatch')}
      primaryAction={{
        label: t(batch ? 'common.save' : 'batches.create'),
        isLoading: form.isSubmitting,
        onPress: submit,
      }}
    >
      {!batch && (
        <FormSelect
          form={form}
          name="destBranchId"
          label={t('shipmentForm.fields.destBranchId')}
          options={destinationOptions}
        />
      )}
      <FormField
        form={form}
        name="vehiclePlate"
        nextField="driverPhone"
        label={t('batches.vehiclePlate')}
        autoCapitalize="characters"
      />
      <FormField
        form={form}
        name="driverPhone"
        label={t('batches.driverPhone')}
        kind="phone"
        onSubmitEditing={submit}
      />
      <FormError form={form} />
    </Sheet>
  );
}
