import { useFormatters, useTranslation } from '../../i18n';
import { useBranch } from '../../store/branches';
import ValueRow from '../ValueRow';

/** Every field of `shipment` that has a value, apart from the two parties. */
export default function ShipmentFacts({ shipment }) {
  const { t } = useTranslation();
  const {
    formatBranchName,
    formatCode,
    formatFullDateTime,
    formatMoney,
    formatNumber,
    formatWeight,
  } = useFormatters();
  const origin = useBranch(shipment.originBranchId);
  const destination = useBranch(shipment.destBranchId);
  const { code, tempCode, assignedAt } = shipment;

  const valuesByLabelKey = {
    'common.trackingCode': formatCode(code),
    'shipmentDetail.facts.tempCode':
      tempCode && tempCode !== code && formatCode(tempCode),
    'shipmentDetail.facts.origin': formatBranchName(origin),
    'shipmentForm.fields.destBranchId': formatBranchName(destination),
    'shipmentForm.fields.description': shipment.description,
    'shipmentForm.fields.pieces': formatNumber(shipment.pieces),
    'shipmentForm.fields.weightKg': formatWeight(shipment.weightKg),
    'shipmentForm.fields.itemValue': formatMoney(shipment.itemValue),
    'shipmentForm.fields.shippingCharge': formatMoney(shipment.shippingCharge),
    'shipmentForm.fields.payer': t(`shipmentForm.${shipment.payer}`),
    'common.note': shipment.notes,
    'shipmentDetail.facts.assignedAt':
      assignedAt && !shipment.recipientName && formatFullDateTime(assignedAt),
    'pickup.recipient': shipment.recipientName,
    'shipmentDetail.facts.cancelNote': shipment.cancelNote,
    'shipmentDetail.facts.createdBy': shipment.createdByName,
    'shipmentDetail.facts.createdAt': formatFullDateTime(shipment.createdAt),
    'shipmentDetail.facts.updatedAt': formatFullDateTime(shipment.updatedAt),
  };
  return Object.entries(valuesByLabelKey)
    .filter(([, value]) => value)
    .map(([labelKey, value]) => (
      <ValueRow key={labelKey} label={t(labelKey)} value={value} />
    ));
}
