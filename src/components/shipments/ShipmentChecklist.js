import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n';
import { syncNow } from '../../store/syncStore';
import { spacing } from '../../theme';
import AppText from '../AppText';
import NoResults from '../feedback/NoResults';
import SyncBanner from '../feedback/SyncBanner';
import SyncedPlaceholder from '../feedback/SyncedPlaceholder';
import Checkbox from '../forms/Checkbox';
import Column from '../layout/Column';
import List from '../layout/List';
import Row from '../layout/Row';
import ShipmentCard from './ShipmentCard';

/** The list for a `selection` of `useSearchableSelection`, with "Select all" above its rows. */
export default function ShipmentChecklist({ selection, header, emptyState }) {
  const { t } = useTranslation();
  const { matches, selectedIds, selectedShipments, toggleRecord } = selection;
  return (
    <List
      data={matches}
      renderItem={({ item }) => (
        <ShipmentCard
          shipment={item}
          isSelected={selectedIds.has(item.id)}
          onPress={toggleRecord}
        />
      )}
      onRefresh={syncNow}
      header={
        <>
          <SyncBanner />
          {header}
          {matches.length > 0 && (
            <Row isSpread style={styles.selectAll}>
              <Column isFlexible>
                <Checkbox
                  label={t('common.selectAll')}
                  isChecked={selection.isAllSelected}
                  onChange={selection.toggleMatches}
                />
              </Column>
              <AppText variant="small" color="textSecondary">
                {t('common.selectedCount', { count: selectedShipments.length })}
              </AppText>
            </Row>
          )}
        </>
      }
      placeholder={
        selection.hasNoMatches ? (
          <NoResults onClear={() => selection.setSearch('')} />
        ) : (
          <SyncedPlaceholder>{emptyState}</SyncedPlaceholder>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  // Lines the box up with the boxes in the cards' selection strips.
  selectAll: { paddingStart: 10, marginVertical: -spacing.sm },
});
