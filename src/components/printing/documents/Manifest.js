import { i18n, useFormatters, useTranslation } from '../../../i18n';
import PaperHeader from '../paper/PaperHeader';
import PaperRoute from '../paper/PaperRoute';
import PaperRow from '../paper/PaperRow';
import PaperText from '../paper/PaperText';
import { buildListPages } from './ListPage';

function ManifestHeader({ batch }) {
  const { t } = useTranslation();
  const { formatCode, formatFullDateTime, formatPhone } = useFormatters();
  return (
    <PaperHeader title={t('printing.documents.manifest')}>
      {batch.code && (
        <PaperText variant="code" isCentered>
          {formatCode(batch.code)}
        </PaperText>
      )}
      <PaperRoute record={batch} variant="title" />
      <PaperRow
        label={t('batches.vehicle')}
        value={batch.vehiclePlate && formatCode(batch.vehiclePlate)}
      />
      <PaperRow
        label={t('common.roles.driver')}
        value={batch.driverPhone && formatPhone(batch.driverPhone)}
      />
      <PaperRow
        variant="small"
        label={t('printing.manifest.dispatchedAt')}
        value={batch.dispatchedAt && formatFullDateTime(batch.dispatchedAt)}
      />
    </PaperHeader>
  );
}

function CargoDetails({ shipment }) {
  const { t } = useTranslation();
  return (
    <PaperRow
      variant="small"
      label={shipment.receiverName}
      value={t('printing.manifest.cargo', {
        count: shipment.pieces,
        weight: shipment.weightKg,
      })}
    />
  );
}

export function buildManifestPages({ batch, shipments }) {
  return buildListPages({
    header: <ManifestHeader batch={batch} />,
    reference: batch.code ?? i18n.t('printing.documents.manifest'),
    RowDetails: CargoDetails,
    signatureLabels: [
      i18n.t('printing.signatures.driver'),
      i18n.t('printing.signatures.destination'),
    ],
    shipments,
  });
}
