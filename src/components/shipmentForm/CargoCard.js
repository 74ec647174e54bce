import History from 'lucide-react-native/icons/history';
import { useWatch } from 'react-hook-form';

import { useTranslation } from '../../i18n';
import Card from '../Card';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import FormField from '../forms/FormField';
import FieldRow from './FieldRow';
import PiecesField from './PiecesField';
import useSenderHistory from './useSenderHistory';

function RecentDescriptions({ form }) {
  const description = useWatch({ control: form.control, name: 'description' });
  const descriptions = new Set(
    useSenderHistory(form).map(({ lastShipment }) => lastShipment.description),
  );
  if (description !== '' || descriptions.size === 0) {
    return null;
  }

  function selectDescription(text) {
    form.fillFields({ description: text });
    form.setFocus('shippingCharge');
  }

  return (
    <ChipRow>
      {Array.from(descriptions, text => (
        <Chip
          key={text}
          icon={History}
          label={text}
          onPress={() => selectDescription(text)}
        />
      ))}
    </ChipRow>
  );
}

export default function CargoCard({ form }) {
  const { t } = useTranslation();
  return (
    <Card title={t('shipmentForm.cargo')}>
      <FieldRow>
        <PiecesField {...form.getTextFieldProps('pieces')} />
        <FormField
          {...form.getTextFieldProps('weightKg')}
          kind="decimal"
          suffix={t('common.kilogram')}
        />
      </FieldRow>
      <FormField {...form.getTextFieldProps('description')} />
      <RecentDescriptions form={form} />
    </Card>
  );
}
