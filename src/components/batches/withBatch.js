import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from '../../i18n';
import { useBatch } from '../../store/batches';
import { syncNow } from '../../store/syncStore';
import EmptyState from '../feedback/EmptyState';
import SyncBanner from '../feedback/SyncBanner';
import SyncedPlaceholder from '../feedback/SyncedPlaceholder';
import Header from '../layout/Header';
import Screen from '../layout/Screen';
import ScrollContent from '../layout/ScrollContent';

/** Gives a screen the `batch` of its `batchId` parameter, which another user may have deleted. */
export default function withBatch(BatchScreen) {
  return function BatchRoute({ route, navigation }) {
    const { t } = useTranslation();
    const batch = useBatch(route.params.batchId);
    if (batch) {
      return (
        <BatchScreen key={batch.id} batch={batch} navigation={navigation} />
      );
    }
    return (
      <Screen>
        <Header title={t('menu.routes.Batches')} />
        <ScrollContent onRefresh={syncNow}>
          <SyncBanner />
          <SyncedPlaceholder>
            <EmptyState
              icon={SearchX}
              title={t('batches.notFound')}
              message={t('batches.notFoundHint')}
              action={{
                label: t('batches.showAll'),
                onPress: () => navigation.popTo('Batches'),
              }}
            />
          </SyncedPlaceholder>
        </ScrollContent>
      </Screen>
    );
  };
}
