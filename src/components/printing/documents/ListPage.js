import { summarizeShipments } from '../../../domain/batches';
import { getAmountsDue } from '../../../domain/money';
import { useFormatters, useTranslation } from '../../../i18n';
import PaperFooter from '../paper/PaperFooter';
import PaperRow from '../paper/PaperRow';
import PaperSection from '../paper/PaperSection';

// Each page is one bitmap in memory and one Bluetooth transfer.
const ROWS_PER_PAGE = 12;

function ShipmentHeading({ shipment }) {
  const { formatCode, formatMoney } = useFormatters();
  return (
    <PaperRow
      variant="strong"
      label={formatCode(shipment.code)}
      value={formatMoney(getAmountsDue(shipment).receiver)}
    />
  );
}

function Totals({ shipments }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber, formatWeight } = useFormatters();
  const { count, pieces, weightKg, receiverDue } =
    summarizeShipments(shipments);
  return (
    <PaperSection>
      <PaperRow
        label={t('printing.list.shipments')}
        value={formatNumber(count)}
      />
      <PaperRow
        label={t('shipmentForm.fields.pieces')}
        value={formatNumber(pieces)}
      />
      <PaperRow
        label={t('shipmentForm.fields.weightKg')}
        value={formatWeight(weightKg)}
      />
      <PaperRow
        variant="title"
        label={t('printing.paper.totalDue')}
        value={formatMoney(receiverDue)}
      />
    </PaperSection>
  );
}

function ListPage({
  header,
  reference,
  RowDetails,
  signatureLabels,
  shipments,
  pageIndex,
  pageCount,
}) {
  const { t } = useTranslation();
  const start = pageIndex * ROWS_PER_PAGE;
  return (
    <>
      {pageIndex === 0 && header}
      {pageCount > 1 && (
        <PaperSection>
          <PaperRow
            variant="small"
            label={reference}
            value={t('printing.list.page', {
              pageNumber: pageIndex + 1,
              pageCount,
            })}
          />
        </PaperSection>
      )}
      {shipments.slice(start, start + ROWS_PER_PAGE).map((shipment, index) => (
        <PaperSection key={shipment.id} isMinor={index > 0}>
          <ShipmentHeading shipment={shipment} />
          <RowDetails shipment={shipment} />
        </PaperSection>
      ))}
      {pageIndex === pageCount - 1 && (
        <>
          <Totals shipments={shipments} />
          <PaperFooter signatureLabels={signatureLabels} />
        </>
      )}
    </>
  );
}

/**
 * Splits `shipments` into pages. The first starts with `header`; the last ends with the totals and
 * signature lines. Each names the `reference`, because a printer with a cutter separates them.
 */
export function buildListPages(list) {
  const pageCount = Math.max(
    1,
    Math.ceil(list.shipments.length / ROWS_PER_PAGE),
  );
  return Array.from({ length: pageCount }, (_, pageIndex) => (
    <ListPage {...list} pageIndex={pageIndex} pageCount={pageCount} />
  ));
}
