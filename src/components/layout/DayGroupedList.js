import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters, useTranslation } from '../../i18n';
import { syncNow } from '../../store/syncStore';
import { spacing } from '../../theme';
import Button from '../Button';
import CardSegment from './CardSegment';
import List from './List';
import SectionTitle from './SectionTitle';

const TABS_ITEM = { id: 'tabs' };
const PLACEHOLDER_ITEM = { id: 'placeholder' };

/**
 * The records of a `paged` query as one virtualized card, with a title above each day.
 * `tabs` renders at the top of the card, which then also holds the `placeholder`.
 */
export default function DayGroupedList({
  paged,
  getDay,
  renderRow,
  tabs,
  placeholder,
  ...listProps
}) {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const { items } = paged;
  const hasTabs = Boolean(tabs);
  const data = useMemo(
    () =>
      hasTabs
        ? [TABS_ITEM, ...(items.length > 0 ? items : [PLACEHOLDER_ITEM])]
        : items,
    [hasTabs, items],
  );

  function renderContent(item, previousItem = TABS_ITEM) {
    if (item === TABS_ITEM) {
      return <View style={styles.tabs}>{tabs}</View>;
    }
    if (item === PLACEHOLDER_ITEM) {
      return <View style={styles.placeholder}>{placeholder}</View>;
    }
    const day = getDay(item);
    const isFirstOfDay =
      previousItem === TABS_ITEM || getDay(previousItem) !== day;
    return (
      <>
        {isFirstOfDay && (
          <SectionTitle style={styles.dayTitle}>
            {formatRelativeDay(day)}
          </SectionTitle>
        )}
        {renderRow(item)}
      </>
    );
  }

  return (
    <List
      data={data}
      hasRowGaps={false}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === data.length - 1}>
          {renderContent(item, data[index - 1])}
        </CardSegment>
      )}
      placeholder={placeholder}
      isLoadingMore={paged.isLoadingMore}
      footer={
        paged.hasMore &&
        paged.error && (
          <Button
            variant="text"
            label={t('common.retry')}
            onPress={paged.loadMore}
          />
        )
      }
      onEndReached={paged.loadMore}
      onRefresh={syncNow}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  // The tabs span the card's padding, and share one line with the next row's divider.
  tabs: {
    marginHorizontal: -spacing.lg,
    marginTop: -spacing.xs,
    marginBottom: -1,
  },
  placeholder: { paddingVertical: spacing.md },
  dayTitle: { paddingTop: spacing.md },
});
