import { i18n, useFormatters, useTranslation } from '../../../i18n';
import PaperHeader from '../paper/PaperHeader';
import PaperRow from '../paper/PaperRow';
import PaperText from '../paper/PaperText';
import { buildListPages } from './ListPage';

function RunSheetHeader({ driver }) {
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  return (
    <PaperHeader title={t('printing.documents.runSheet')}>
      <PaperText variant="heading" isCentered>
        {driver.name}
      </PaperText>
      <PaperText isCentered>{formatPhone(driver.phone)}</PaperText>
    </PaperHeader>
  );
}

function DeliveryDetails({ shipment }) {
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  return (
    <>
      <PaperRow
        label={shipment.receiverName}
        value={t('common.pieces', { count: shipment.pieces })}
      />
      <PaperRow
        label={shipment.receiverCity}
        value={formatPhone(shipment.receiverPhone)}
      />
    </>
  );
}

export function buildRunSheetPages({ driver, shipments }) {
  return buildListPages({
    header: <RunSheetHeader driver={driver} />,
    reference: driver.name,
    RowDetails: DeliveryDetails,
    signatureLabels: [i18n.t('printing.signatures.driver')],
    shipments,
  });
}
