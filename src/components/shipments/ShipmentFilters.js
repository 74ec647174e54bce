import X from 'lucide-react-native/icons/x';
import { hasCriteria } from '../../domain/shipmentFilter';
import { useTranslation } from '../../i18n';
import { useAllShipments } from '../../store/recordStore';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import DateFilterChip from './DateFilterChip';
import { pickStatuses } from './StatusFilterSheet';

const DIRECTIONS = ['incoming', 'outgoing'];

function StatusFilterChip({ filter, onChange }) {
  const { t } = useTranslation();
  const { statuses = [] } = filter;

  function getLabel() {
    if (statuses.length > 1) {
      return t('shipments.statusCount', { statusCount: statuses.length });
    }
    return t(statuses[0] ? `status.${statuses[0]}` : 'common.status');
  }

  async function selectStatuses() {
    onChange((await pickStatuses(filter)) ?? statuses);
  }

  return (
    <Chip
      hasMenu
      label={getLabel()}
      isSelected={statuses.length > 0}
      onPress={selectStatuses}
    />
  );
}

/** `onChange` receives the changed criteria of `filter`. The first chip counts every shipment and clears them all. */
export default function ShipmentFilters({ filter, onChange, onClear }) {
  const { t } = useTranslation();
  const totalCount = useAllShipments().length;
  const attentionLabel =
    filter.attention && t(`shipments.attention.${filter.attention}`);
  return (
    <ChipRow>
      <Chip
        label={t('shipments.all', { totalCount })}
        isSelected={!hasCriteria(filter)}
        onPress={onClear}
      />
      {attentionLabel && (
        <Chip
          icon={X}
          label={attentionLabel}
          aria-label={t('shipments.removeFilter', { name: attentionLabel })}
          isSelected
          onPress={() => onChange({ attention: undefined })}
        />
      )}
      <StatusFilterChip
        filter={filter}
        onChange={statuses => onChange({ statuses })}
      />
      <DateFilterChip
        range={filter.range}
        onChange={range => onChange({ range })}
      />
      {DIRECTIONS.map(direction => {
        const isSelected = filter.direction === direction;
        return (
          <Chip
            key={direction}
            label={t(`shipments.${direction}`)}
            isSelected={isSelected}
            onPress={() =>
              onChange({ direction: isSelected ? undefined : direction })
            }
          />
        );
      })}
    </ChipRow>
  );
}
