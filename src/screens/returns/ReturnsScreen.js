import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import EmptyState from '../../components/feedback/EmptyState';
import SyncBanner from '../../components/feedback/SyncBanner';
import SyncedPlaceholder from '../../components/feedback/SyncedPlaceholder';
import SegmentedControl from '../../components/forms/SegmentedControl';
import Footer from '../../components/layout/Footer';
import Header from '../../components/layout/Header';
import List from '../../components/layout/List';
import Screen from '../../components/layout/Screen';
import ReturnProgress from '../../components/returns/ReturnProgress';
import useAdvanceReturn from '../../components/returns/useAdvanceReturn';
import ShipmentCard from '../../components/shipments/ShipmentCard';
import useOpenShipment from '../../components/shipments/useOpenShipment';
import { groupReturns } from '../../domain/returns';
import { useTranslation } from '../../i18n';
import { useUser } from '../../store/sessionStore';
import { useReturns } from '../../store/shipments';
import { syncNow } from '../../store/syncStore';

const ReturnCard = memo(function ReturnCard({ shipment }) {
  const openShipment = useOpenShipment();
  const advanceReturn = useAdvanceReturn();
  return (
    <ShipmentCard shipment={shipment} onPress={openShipment}>
      <ReturnProgress shipment={shipment} onAdvance={advanceReturn} />
    </ShipmentCard>
  );
});

const renderReturn = ({ item }) => <ReturnCard shipment={item} />;

export default function ReturnsScreen({ route, navigation }) {
  const { t } = useTranslation();
  const group = route.params?.group ?? 'ownBranch';
  const groups = groupReturns(useReturns(), useUser());
  return (
    <Screen>
      <Header title={t('menu.routes.Returns')} />
      <List
        data={groups[group]}
        renderItem={renderReturn}
        onRefresh={syncNow}
        header={
          <>
            <SyncBanner />
            <SegmentedControl
              label={t('menu.routes.Returns')}
              value={group}
              onChange={value => navigation.setParams({ group: value })}
              options={Object.entries(groups).map(([value, shipments]) => ({
                value,
                label: t(`returns.groups.${value}.label`),
                count: value === 'ownBranch' ? shipments.length : 0,
              }))}
            />
          </>
        }
        placeholder={
          <SyncedPlaceholder>
            <EmptyState
              icon={Undo2}
              title={t(`returns.groups.${group}.empty`)}
              message={t('returns.emptyHint')}
            />
          </SyncedPlaceholder>
        }
      />
      <Footer
        primaryAction={{
          label: t('returns.start'),
          icon: Undo2,
          onPress: () => navigation.navigate('ReturnStart'),
        }}
      />
    </Screen>
  );
}
