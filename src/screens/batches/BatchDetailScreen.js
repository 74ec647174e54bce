import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Printer from 'lucide-react-native/icons/printer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import BatchFooter from '../../components/batches/BatchFooter';
import BatchSummary from '../../components/batches/BatchSummary';
import useBatchActions from '../../components/batches/useBatchActions';
import useBatchLabels from '../../components/batches/useBatchLabels';
import withBatch from '../../components/batches/withBatch';
import Banner from '../../components/feedback/Banner';
import EmptyState from '../../components/feedback/EmptyState';
import SyncBanner from '../../components/feedback/SyncBanner';
import Header from '../../components/layout/Header';
import HeaderButton from '../../components/layout/HeaderButton';
import List from '../../components/layout/List';
import MenuButton from '../../components/layout/MenuButton';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import SectionTitle from '../../components/layout/SectionTitle';
import { printManifest } from '../../components/printing/print';
import ShipmentCard from '../../components/shipments/ShipmentCard';
import useOpenShipment from '../../components/shipments/useOpenShipment';
import {
  getBatchDetailsBlocker,
  getBatchEditBlocker,
  sortMissingFirst,
  summarizeShipments,
} from '../../domain/batches';
import { useTranslation } from '../../i18n';
import { useUser } from '../../store/sessionStore';
import { useShipmentsById } from '../../store/shipments';
import { syncNow } from '../../store/syncStore';
import { spacing } from '../../theme';

function BatchDetailScreen({ batch, navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const openShipment = useOpenShipment();
  const { name, origin, destination } = useBatchLabels(batch);
  const shipments = useShipmentsById(batch.shipmentIds);
  const rows = useMemo(() => sortMissingFirst(shipments), [shipments]);
  const totals = useMemo(() => summarizeShipments(shipments), [shipments]);
  const { requestDispatch, openActions } = useBatchActions(batch, totals);
  const isEditable = !getBatchEditBlocker(batch, user);
  const isOrigin = !getBatchDetailsBlocker(batch, user);

  return (
    <Screen>
      <Header
        title={name}
        actions={
          <>
            {totals.count > 0 && (
              <HeaderButton
                icon={Printer}
                label={t('printing.documents.manifest')}
                onPress={() => printManifest(batch.id)}
              />
            )}
            {isOrigin ? (
              <HeaderButton
                icon={EllipsisVertical}
                label={t('common.more')}
                onPress={openActions}
              />
            ) : (
              <MenuButton />
            )}
          </>
        }
      />
      <List
        data={rows}
        renderItem={({ item }) => (
          <ShipmentCard shipment={item} onPress={openShipment} />
        )}
        onRefresh={syncNow}
        header={
          <>
            <SyncBanner />
            {totals.missingCount > 0 && (
              <Banner
                icon={TriangleAlert}
                tone="danger"
                message={t('batches.missingWarning', {
                  count: totals.missingCount,
                  destination,
                })}
              />
            )}
            {batch.state === 'open' && !isOrigin && (
              <Banner
                tone="info"
                message={t('batches.stillLoading', { origin })}
              />
            )}
            <BatchSummary batch={batch} totals={totals} />
            {isEditable && totals.count > 0 && (
              <Row isSpread style={styles.listTitle}>
                <SectionTitle>{t('menu.routes.Shipments')}</SectionTitle>
                <Button
                  variant="text"
                  icon={ListChecks}
                  label={t('batches.selectToAdd')}
                  onPress={() =>
                    navigation.navigate('BatchAdd', { batchId: batch.id })
                  }
                />
              </Row>
            )}
          </>
        }
        placeholder={
          <EmptyState
            isCompact
            title={t('batches.empty')}
            message={isEditable && t('batches.emptyHint', { destination })}
          />
        }
      />
      <BatchFooter
        batch={batch}
        missingCount={totals.missingCount}
        onDispatch={requestDispatch}
      />
    </Screen>
  );
}

export default withBatch(BatchDetailScreen);

const styles = StyleSheet.create({
  // The text button brings its own padding.
  listTitle: { marginVertical: -spacing.sm, marginEnd: -spacing.md },
});
