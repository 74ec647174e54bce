import { useState } from 'react';
import { useTranslation } from '../../i18n';
import Button from '../Button';
import DividedRows from '../layout/DividedRows';

const PAGE_SIZE = 30;

/** Renders `items` a page at a time, for a sheet or card, which is not virtualized. */
export default function PagedRows({
  items,
  initialCount = PAGE_SIZE,
  renderRow,
}) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(initialCount);
  return (
    <>
      <DividedRows>{items.slice(0, rowCount).map(renderRow)}</DividedRows>
      {items.length > rowCount && (
        <Button
          variant="text"
          label={t('bulk.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
