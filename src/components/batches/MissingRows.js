import PackageSearch from 'lucide-react-native/icons/package-search';
import { useState } from 'react';
import { useFormatters, useTranslation } from '../../i18n';
import Button from '../Button';
import ListRow from '../ListRow';
import DividedRows from '../layout/DividedRows';

const PAGE_SIZE = 30;

/** Names `shipments` inside a sheet, a page at a time because a sheet is not virtualized. */
export default function MissingRows({ shipments }) {
  const { t } = useTranslation();
  const { formatCode, joinParts } = useFormatters();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <DividedRows>
      {shipments.slice(0, rowCount).map(shipment => (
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
      ))}
      {shipments.length > rowCount && (
        <Button
          variant="text"
          label={t('batches.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </DividedRows>
  );
}
