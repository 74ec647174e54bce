import { getAmountsDue } from '../../domain/money';
import { PAYMENT_METHOD_FIELDS, PICKUP_FIELDS } from '../../domain/validation';
import { useFormatters, useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesProvider';
import { showSheet } from '../../store/overlayStore';
import { recordPickup } from '../../store/shipmentActions';
import { useShipment } from '../../store/shipments';
import { createThemedStyles, radius, spacing } from '../../theme';
import Amount from '../Amount';
import AppText from '../AppText';
import { showToast } from '../feedback/Toaster';
import FormError from '../forms/FormError';
import FormField from '../forms/FormField';
import useValidatedForm from '../forms/useValidatedForm';
import Row from '../layout/Row';
import PaymentMethodFields, {
  DEFAULT_METHOD_TEXTS,
} from '../payments/PaymentMethodFields';
import Sheet from '../sheets/Sheet';

function AmountDue({ amount }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Row isSpread style={styles.amountDue}>
      <AppText variant="smallStrong" color="textSecondary">
        {t(amount > 0 ? 'pickup.amountDue' : 'shipments.nothingToCollect')}
      </AppText>
      {amount > 0 && <Amount amount={amount} />}
    </Row>
  );
}

function PickupSheet({ openedShipment, onClose }) {
  const { t } = useTranslation();
  const { joinParts } = useFormatters();
  const { vibrate } = useServices();
  // A payment from another phone changes the amount while the sheet is open.
  const { shipment = openedShipment } = useShipment(openedShipment.id);
  const amount = getAmountsDue(shipment).receiver;
  const fieldRules = {
    ...PICKUP_FIELDS,
    ...(amount > 0 && PAYMENT_METHOD_FIELDS),
  };
  const form = useValidatedForm(fieldRules, {
    recipientName: shipment.receiverName,
    ...DEFAULT_METHOD_TEXTS,
  });

  const submit = form.createSubmitHandler(
    async ({ recipientName, ...payment }) => {
      await recordPickup(shipment.id, {
        recipientName,
        payment: amount > 0 ? payment : undefined,
      });
      vibrate('success');
      showToast(t('pickup.delivered', { name: recipientName }));
      onClose();
    },
  );

  return (
    <Sheet
      title={t('pickup.title')}
      subtitle={joinParts(
        shipment.code,
        t('common.pieces', { count: shipment.pieces }),
      )}
      primaryAction={{
        label:
          amount > 0
            ? t('pickup.collectAndDeliver', { amount })
            : t('pickup.confirm'),
        isLoading: form.isSubmitting,
        onPress: submit,
      }}
    >
      <AmountDue amount={amount} />
      {amount > 0 && <PaymentMethodFields form={form} />}
      <FormField
        form={form}
        name="recipientName"
        label={t('pickup.recipient')}
        hint={t('pickup.recipientHint')}
        kind="name"
        selectTextOnFocus
      />
      <FormError form={form} />
    </Sheet>
  );
}

export function openPickupSheet(shipment) {
  return showSheet(PickupSheet, { openedShipment: shipment });
}

const useStyles = createThemedStyles(({ colors }) => ({
  amountDue: {
    flexWrap: 'wrap',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.tint,
  },
}));
