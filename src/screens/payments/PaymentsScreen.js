import Banknote from 'lucide-react-native/icons/banknote';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import StatRow from '../../components/StatRow';
import TotalsCard from '../../components/TotalsCard';
import DateRangeChips from '../../components/dates/DateRangeChips';
import useDateRange from '../../components/dates/useDateRange';
import EmptyState from '../../components/feedback/EmptyState';
import NoResults from '../../components/feedback/NoResults';
import QueryPlaceholder from '../../components/feedback/QueryPlaceholder';
import SyncBanner from '../../components/feedback/SyncBanner';
import SyncedPlaceholder from '../../components/feedback/SyncedPlaceholder';
import DayGroupedList from '../../components/layout/DayGroupedList';
import Divider from '../../components/layout/Divider';
import Footer from '../../components/layout/Footer';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import PaymentFilters from '../../components/payments/PaymentFilters';
import PaymentRow from '../../components/payments/PaymentRow';
import { getKabulDay } from '../../domain/calendar';
import { PAYMENT_METHODS } from '../../domain/rules';
import { useFormatters, useTranslation } from '../../i18n';
import { usePayments } from '../../store/payments';

function PaymentTotals({ payments }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { totals } = payments;
  return (
    <TotalsCard
      paged={payments}
      label={t('payments.totalCollected')}
      caption={totals && t('dashboard.revenueParts', totals)}
      unsyncedKey="common.unsyncedAmount"
    >
      <Divider />
      {totals && (
        <StatRow
          stats={PAYMENT_METHODS.map(method => ({
            label: t(`common.paymentMethods.${method}`),
            value: formatNumber(totals[method]),
          }))}
        />
      )}
    </TotalsCard>
  );
}

export default function PaymentsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatCode, formatDateRange, formatTime, joinParts } =
    useFormatters();
  const dateRange = useDateRange(route.params?.range);
  const [filter, setFilter] = useState({});
  const payments = usePayments({ range: dateRange.range, ...filter });

  const emptyState =
    filter.kind || filter.method ? (
      <NoResults onClear={() => setFilter({})} />
    ) : (
      <EmptyState
        icon={Banknote}
        title={t('payments.empty')}
        message={t('payments.emptyHint')}
      />
    );

  const renderPayment = payment => (
    <PaymentRow
      payment={payment}
      title={formatCode(payment.shipmentCode)}
      subtitle={joinParts(
        t(`common.paymentKinds.${payment.kind}`),
        t(`common.paymentMethods.${payment.method}`),
        formatTime(payment.at),
      )}
      onPress={() =>
        navigation.navigate('ShipmentDetail', {
          shipmentId: payment.shipmentId,
        })
      }
    />
  );

  return (
    <Screen>
      <Header
        title={t('menu.routes.Payments')}
        subtitle={formatDateRange(dateRange.range)}
      />
      <DayGroupedList
        paged={payments}
        getDay={payment => getKabulDay(payment.at)}
        renderRow={renderPayment}
        header={
          <>
            <SyncBanner />
            <DateRangeChips dateRange={dateRange} />
            <PaymentFilters filter={filter} onChange={setFilter} />
            {payments.items.length > 0 && <PaymentTotals payments={payments} />}
          </>
        }
        placeholder={
          <SyncedPlaceholder>
            <QueryPlaceholder query={payments}>{emptyState}</QueryPlaceholder>
          </SyncedPlaceholder>
        }
      />
      <Footer
        primaryAction={{
          label: t('payments.scanToCollect'),
          icon: ScanLine,
          onPress: () => navigation.navigate('Scan'),
        }}
      />
    </Screen>
  );
}
