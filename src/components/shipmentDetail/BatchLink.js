import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';

import { useFormatters, useTranslation } from '../../i18n';
import { useBatch } from '../../store/batches';
import Card from '../Card';
import ListRow from '../ListRow';

export default function BatchLink({ batchId }) {
  const { t } = useTranslation();
  const { joinParts } = useFormatters();
  const navigation = useNavigation();
  const batch = useBatch(batchId);
  if (!batch) {
    return null;
  }
  return (
    <Card padding="rows">
      <ListRow
        icon={Layers}
        title={joinParts(t('shipmentDetail.batch'), batch.code)}
        subtitle={joinParts(
          t('common.shipmentCount', { count: batch.shipmentIds.length }),
          batch.vehiclePlate,
        )}
        onPress={() => navigation.navigate('BatchDetail', { batchId })}
      />
    </Card>
  );
}
