import { useTranslation } from '../../i18n';
import Card from '../Card';
import FormSelect from '../forms/FormSelect';
import CustomerFields from './CustomerFields';
import { getCustomerTexts } from './formTexts';
import useDestination from './useDestination';
import useSenderHistory from './useSenderHistory';

export default function ReceiverCard({ form, autoFocus }) {
  const { t } = useTranslation();
  const recentReceivers = useSenderHistory(form);
  const { options, fillReceiverCity } = useDestination(form);

  function selectReceiver(customer) {
    form.fillFields({
      ...getCustomerTexts('receiver', customer),
      destBranchId: customer.destBranchId,
    });
    form.setFocus('weightKg');
  }

  return (
    <Card title={t('shipmentForm.receiver')}>
      <CustomerFields
        form={form}
        role="receiver"
        recentCustomers={recentReceivers}
        autoFocus={autoFocus}
        onSelect={selectReceiver}
      />
      <FormSelect
        {...form.getFrameProps('destBranchId')}
        options={options}
        onSelect={fillReceiverCity}
      />
    </Card>
  );
}
