import { getPickupBlocker } from '../../domain/transitions';
import { useTranslation } from '../../i18n';
import Card from '../Card';
import TabbedCard from '../TabbedCard';
import ShipmentPayments from '../payments/ShipmentPayments';
import ReturnProgress from '../returns/ReturnProgress';
import ArrivalCard from './ArrivalCard';
import BatchLink from './BatchLink';
import PartiesCard from './PartiesCard';
import ShipmentFacts from './ShipmentFacts';
import Timeline from './Timeline';

/** The cards under a shipment's summary and balance. */
export default function LowerCards({ shipment, user }) {
  const { t } = useTranslation();
  const tabs = [
    { value: 'timeline', content: <Timeline shipmentId={shipment.id} /> },
    { value: 'payments', content: <ShipmentPayments shipment={shipment} /> },
    { value: 'details', content: <ShipmentFacts shipment={shipment} /> },
  ].map(tab => ({ ...tab, label: t(`shipmentDetail.tabs.${tab.value}`) }));
  return (
    <>
      {shipment.returnRecord && (
        <Card title={t('shipmentDetail.return')}>
          <ReturnProgress shipment={shipment} />
        </Card>
      )}
      {!getPickupBlocker(shipment, user) && <ArrivalCard shipment={shipment} />}
      <PartiesCard shipment={shipment} />
      <BatchLink batchId={shipment.batchId} />
      <TabbedCard tabs={tabs} />
    </>
  );
}
