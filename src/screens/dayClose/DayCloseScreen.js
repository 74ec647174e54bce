import HandCoins from 'lucide-react-native/icons/hand-coins';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import StatRow from '../../components/StatRow';
import ValueRow from '../../components/ValueRow';
import DayChips from '../../components/dayClose/DayChips';
import useDayCloseSections from '../../components/dayClose/useDayCloseSections';
import DifferenceRow from '../../components/driverCash/DifferenceRow';
import SyncBanner from '../../components/feedback/SyncBanner';
import SyncedPlaceholder from '../../components/feedback/SyncedPlaceholder';
import TextField from '../../components/forms/TextField';
import Divider from '../../components/layout/Divider';
import Footer from '../../components/layout/Footer';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import { printDayClose } from '../../components/printing/print';
import { HANDOVER_FIELDS } from '../../domain/validation';
import { useFormatters, useTranslation } from '../../i18n';
import { useDrawerCountText } from '../../store/drawerCounts';
import { getToday, syncNow, useSyncStore } from '../../store/syncStore';

function DrawerCard({ figures, rows, children }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <Card title={t('dayClose.drawer')}>
      {rows.map(row => (
        <ValueRow key={row.label} {...row} />
      ))}
      <Divider />
      <ValueRow
        isTotal
        label={t('dayClose.expected')}
        value={formatMoney(figures.cashOnHand)}
      />
      {figures.unsynced > 0 && (
        <AppText variant="caption" tone="warning">
          {t('dayClose.unsynced', { amount: figures.unsynced })}
        </AppText>
      )}
      {children}
    </Card>
  );
}

export default function DayCloseScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatFieldError, formatWeekdayAndDay } = useFormatters();
  const hasSnapshot = useSyncStore(state => state.hasSnapshot);
  const [day, setDay] = useState(getToday);
  const [countedText, setCountedText] = useDrawerCountText(day);
  const { figures, drawerRows, outsideRows, shipmentRows } =
    useDayCloseSections(day);
  const { value: counted = null, error } = HANDOVER_FIELDS.counted(countedText);

  return (
    <Screen>
      <Header
        title={t('menu.routes.DayClose')}
        subtitle={formatWeekdayAndDay(day)}
      />
      <ScrollContent onRefresh={syncNow}>
        <SyncBanner />
        <DayChips day={day} onChange={setDay} />
        <SyncedPlaceholder shape="card" count={3}>
          <DrawerCard figures={figures} rows={drawerRows}>
            <TextField
              kind="amount"
              label={t('dayClose.counted')}
              hint={t('dayClose.countedHint')}
              value={countedText}
              error={countedText && error ? formatFieldError(error) : undefined}
              onChangeText={setCountedText}
            />
            <DifferenceRow expected={figures.cashOnHand} counted={counted} />
          </DrawerCard>
          <Card title={t('dayClose.outside')}>
            {outsideRows.map(row => (
              <ValueRow key={row.label} {...row} />
            ))}
            {figures.driverCash > 0 && (
              <Button
                variant="outlined"
                icon={HandCoins}
                label={t('dayClose.receiveDriverCash')}
                onPress={() => navigation.navigate('DriverCash')}
              />
            )}
          </Card>
          <Card title={t('dayClose.shipments')}>
            <StatRow stats={shipmentRows} />
          </Card>
        </SyncedPlaceholder>
      </ScrollContent>
      <Footer
        primaryAction={{
          label: t('dayClose.print'),
          icon: Printer,
          isDisabled: !hasSnapshot,
          onPress: () => printDayClose(day, counted),
        }}
      />
    </Screen>
  );
}
