import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SearchField } from '@/ui/components/SearchField';
import { SectionHeading } from '@/ui/components/SectionHeading';
import { StatusView } from '@/ui/components/StatusView';
import { GUTTER, SPACING } from '@/ui/theme/metrics';

import { useAccessCalculator } from '../../hooks/useAccessCalculator';
import { EMPTY_FILTER, type HarbourFilter, type HarbourListItem } from '../../list/harbourSearch';
import { useHarbourItems } from '../../list/hooks/useHarbourItems';
import { HarbourFilterBar } from './HarbourFilterBar';
import { HarbourRow } from './HarbourRow';

interface HarbourListProps {
  readonly isSearchFocused?: boolean;
  readonly header?: ReactNode;
  readonly footer?: ReactNode;
  readonly onSelect: (harbourId: string) => void;
}

/** The search field, the filters and the rows. Only mounted rows compute their windows. */
export function HarbourList({
  isSearchFocused,
  header,
  footer,
  onSelect,
}: HarbourListProps): ReactElement {
  const { t } = useTranslation('harbours');
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER;
  const listRef = useRef<FlashListRef<HarbourListItem>>(null);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const items = useHarbourItems(filter);
  const hasDayBars = useAccessCalculator().status === 'ready';

  function changeFilter(nextFilter: HarbourFilter): void {
    setFilter(nextFilter);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function selectHarbour(harbourId: string): void {
    Keyboard.dismiss();
    onSelect(harbourId);
  }

  function renderItem({ item, index }: { item: HarbourListItem; index: number }): ReactElement {
    if (item.kind === 'harbour') return <HarbourRow {...item} onSelect={selectHarbour} />;
    const hasLegend = index === 0 && hasDayBars && item.group !== 'withoutTimes';
    return (
      <View style={[styles.heading, index > 0 && styles.laterHeading]}>
        <SectionHeading
          title={t(`list.group.${item.group}`)}
          detail={hasLegend ? t('list.barLegend') : undefined}
        />
      </View>
    );
  }

  return (
    <View style={styles.list}>
      <View style={styles.search}>
        <SearchField
          placeholder={t('list.search')}
          value={filter.query}
          autoFocus={isSearchFocused}
          onChange={(query) => changeFilter({ ...filter, query })}
        />
      </View>
      <HarbourFilterBar filter={filter} onChange={changeFilter} />
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => (item.kind === 'harbour' ? item.harbour.id : `#${item.group}`)}
        getItemType={(item) => item.kind}
        // Anchoring a row would scroll new first results out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        nestedScrollEnabled
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListFooterComponent={<View style={styles.footer}>{footer}</View>}
        ListEmptyComponent={
          <StatusView
            icon="search"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={{ label: t('list.showAll'), onPress: () => changeFilter(EMPTY_FILTER) }}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  search: { paddingHorizontal: GUTTER },
  header: { gap: SPACING.sm },
  footer: { paddingTop: SPACING.sm },
  heading: { paddingBottom: SPACING.sm },
  laterHeading: { paddingTop: SPACING.sm },
});
