import PackageSearch from 'lucide-react-native/icons/package-search';
import { useFormatters, useTranslation } from '../../i18n';
import ListRow from '../ListRow';
import PagedRows from '../sheets/PagedRows';

/** Describes `shipments` in a sheet, for someone who looks for them on the vehicle. */
export default function MissingRows({ shipments }) {
  const { t } = useTranslation();
  const { formatCode, joinParts } = useFormatters();
  return (
    <PagedRows
      items={shipments}
      renderRow={shipment => (
        <ListRow
          key={shipment.id}
          icon={PackageSearch}
          tone="danger"
          title={formatCode(shipment.code)}
          subtitle={joinParts(
            shipment.receiverName,
            shipment.description,
            t('common.pieces', { count: shipment.pieces }),
          )}
        />
      )}
    />
  );
}
