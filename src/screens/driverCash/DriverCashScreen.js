import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useState } from 'react';
import DriverCashCard from '../../components/driverCash/DriverCashCard';
import HandoverCard from '../../components/driverCash/HandoverCard';
import EmptyState from '../../components/feedback/EmptyState';
import SyncBanner from '../../components/feedback/SyncBanner';
import SyncedPlaceholder from '../../components/feedback/SyncedPlaceholder';
import SegmentedControl from '../../components/forms/SegmentedControl';
import Header from '../../components/layout/Header';
import HeaderAmount from '../../components/layout/HeaderAmount';
import List from '../../components/layout/List';
import Screen from '../../components/layout/Screen';
import { sumAmounts } from '../../domain/money';
import { useTranslation } from '../../i18n';
import { useDriverCash, useHandovers } from '../../store/handovers';
import { syncNow, useSyncStore } from '../../store/syncStore';

const TABS = {
  held: {
    keyExtractor: driverCash => driverCash.driverId,
    renderItem: ({ item }) => <DriverCashCard driverCash={item} />,
  },
  history: {
    renderItem: ({ item }) => <HandoverCard handover={item} />,
  },
};

export default function DriverCashScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState('held');
  const hasSnapshot = useSyncStore(state => state.hasSnapshot);
  const driverCash = useDriverCash();
  const handovers = useHandovers();
  return (
    <Screen>
      <Header title={t('menu.routes.DriverCash')}>
        <HeaderAmount
          label={t('driverCash.total')}
          amount={hasSnapshot ? sumAmounts(driverCash) : undefined}
        />
      </Header>
      <List
        key={tab}
        {...TABS[tab]}
        data={tab === 'held' ? driverCash : handovers}
        onRefresh={syncNow}
        header={
          <>
            <SyncBanner />
            <SegmentedControl
              label={t('menu.routes.DriverCash')}
              options={Object.keys(TABS).map(value => ({
                value,
                label: t(`driverCash.${value}.tab`),
              }))}
              value={tab}
              onChange={setTab}
            />
          </>
        }
        placeholder={
          <SyncedPlaceholder count={3}>
            <EmptyState
              icon={HandCoins}
              title={t(`driverCash.${tab}.empty`)}
              message={t(`driverCash.${tab}.emptyHint`)}
            />
          </SyncedPlaceholder>
        }
      />
    </Screen>
  );
}
