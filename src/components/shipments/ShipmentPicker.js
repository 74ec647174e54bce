import { useTranslation } from '../../i18n';
import useAction from '../feedback/useAction';
import SearchField from '../forms/SearchField';
import Footer from '../layout/Footer';
import Header from '../layout/Header';
import Screen from '../layout/Screen';
import ShipmentChecklist from './ShipmentChecklist';
import useSearchableSelection from './useSearchableSelection';

/**
 * A whole screen that passes the ticked ones among `shipments` to `onSubmit`. `getSubmitLabel`
 * receives their count.
 */
export default function ShipmentPicker({
  title,
  subtitle,
  shipments,
  isAllPreselected = false,
  header,
  emptyState,
  getSubmitLabel,
  onSubmit,
}) {
  const { t } = useTranslation();
  const { run, isRunning } = useAction();
  const selection = useSearchableSelection(
    shipments,
    isAllPreselected ? shipments : [],
  );
  const { selectedShipments } = selection;
  const hasShipments = shipments.length > 0;
  return (
    <Screen>
      <Header title={title} subtitle={subtitle} hasCloseIcon actions={null}>
        {hasShipments && (
          <SearchField
            value={selection.search}
            placeholder={t('shipments.searchPlaceholder')}
            onChange={selection.setSearch}
          />
        )}
      </Header>
      <ShipmentChecklist
        selection={selection}
        header={hasShipments && header}
        emptyState={emptyState}
      />
      {hasShipments && (
        <Footer
          primaryAction={{
            label:
              selectedShipments.length > 0
                ? getSubmitLabel(selectedShipments.length)
                : t('common.selectShipments'),
            isDisabled: selectedShipments.length === 0,
            isLoading: isRunning,
            onPress: () => run(() => onSubmit(selectedShipments)),
          }}
        />
      )}
    </Screen>
  );
}
