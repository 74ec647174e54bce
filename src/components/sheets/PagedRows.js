import { useState } from 'react';
import { useTranslation } from '../../i18n';
import Button from '../Button';
import DividedRows from '../layout/DividedRows';

const PAGE_SIZE = 30;

/** Renders `items` inside a sheet, a page at a time because a sheet is not virtualized. */
export default function PagedRows({ items, renderRow }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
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
