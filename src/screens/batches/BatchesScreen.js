import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import Fab from '../../components/Fab';
import BatchCard from '../../components/batches/BatchCard';
import BatchFormSheet from '../../components/batches/BatchFormSheet';
import EmptyState from '../../components/feedback/EmptyState';
import SyncBanner from '../../components/feedback/SyncBanner';
import SyncedPlaceholder from '../../components/feedback/SyncedPlaceholder';
import SegmentedControl from '../../components/forms/SegmentedControl';
import Header from '../../components/layout/Header';
import List from '../../components/layout/List';
import Screen from '../../components/layout/Screen';
import { sortByState } from '../../domain/batches';
import { useTranslation } from '../../i18n';
import { useBatches } from '../../store/batches';
import { showSheet } from '../../store/overlayStore';
import { syncNow } from '../../store/syncStore';

const renderBatch = ({ item }) => <BatchCard batch={item} />;

export default function BatchesScreen({ route, navigation }) {
  const { t } = useTranslation();
  const [direction, setDirection] = useState(
    route.params?.direction ?? 'outgoing',
  );
  const outgoingBatches = useBatches('outgoing');
  const incomingBatches = useBatches('incoming');
  const isOutgoing = direction === 'outgoing';
  const batches = sortByState(
    isOutgoing ? outgoingBatches : incomingBatches,
    direction,
  );
  const arrivingCount = incomingBatches.filter(
    batch => batch.state === 'dispatched',
  ).length;

  async function openForm() {
    const batchId = await showSheet(BatchFormSheet);
    if (batchId) {
      setDirection('outgoing');
      navigation.navigate('BatchDetail', { batchId });
    }
  }

  return (
    <Screen>
      <Header title={t('menu.routes.Batches')} />
      <List
        data={batches}
        renderItem={renderBatch}
        hasFab
        onRefresh={syncNow}
        header={
          <>
            <SyncBanner />
            <SegmentedControl
              label={t('menu.routes.Batches')}
              value={direction}
              onChange={setDirection}
              options={[
                { value: 'outgoing', label: t('batches.outgoing.label') },
                {
                  value: 'incoming',
                  label: t('batches.incoming.label'),
                  count: arrivingCount,
                },
              ]}
            />
          </>
        }
        placeholder={
          <SyncedPlaceholder>
            <EmptyState
              icon={Truck}
              title={t(`batches.${direction}.empty`)}
              message={t(`batches.${direction}.emptyHint`)}
              action={
                isOutgoing && {
                  label: t('batches.newBatch'),
                  icon: Plus,
                  onPress: openForm,
                }
              }
            />
          </SyncedPlaceholder>
        }
      />
      {isOutgoing && batches.length > 0 && (
        <Fab label={t('batches.newBatch')} onPress={openForm} />
      )}
    </Screen>
  );
}
