import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useObservable } from '@/storage/hooks/useObservable';
import { ExpiryNotice } from '@/subscription/components/ExpiryNotice';
import { SubscribePrompt } from '@/subscription/components/SubscribePrompt';
import { useSubscriptionStore } from '@/subscription/hooks/useSubscriptionStore';
import { AllowanceNotice } from '@/tides/components/AllowanceNotice';
import { Button } from '@/ui/components/Button';
import { Card } from '@/ui/components/Card';
import { Divider } from '@/ui/components/Divider';
import { IconButton } from '@/ui/components/IconButton';
import { IconDisc } from '@/ui/components/IconDisc';
import { ListRow } from '@/ui/components/ListRow';
import { ScrollBody } from '@/ui/components/ScrollBody';
import { SearchField } from '@/ui/components/SearchField';
import { SheetScreen } from '@/ui/components/SheetScreen';
import { StatusView } from '@/ui/components/StatusView';
import { useColors } from '@/ui/hooks/useColors';
import { useLayout } from '@/ui/hooks/useLayout';
import { GUTTER, RADII, SPACING } from '@/ui/theme/metrics';

import type { Anchorage } from '../../anchorage';
import { createAnchorageIndex, searchAnchorages } from '../../anchorageSearch';
import { useAnchorages } from '../../hooks/useAnchorages';
import { useAnchorageStore } from '../../hooks/useAnchorageStore';
import { openEditor } from '../navigation';
import { AnchorageRow } from './AnchorageRow';
import { EmptyListCard } from './EmptyListCard';

/** A shorter list fits on one screen. */
const MIN_SEARCHABLE_COUNT = 8;
/** On a narrower screen a second header button would break the Dutch title in two. */
const MIN_HEADER_BUTTON_WIDTH = 360;

export function AnchorageListScreen(): ReactElement {
  const { t } = useTranslation('anchorages');
  const isEmpty = useAnchorages().length === 0;
  const { isCramped, screenWidth } = useLayout();
  const hasHeaderButton = !isCramped && screenWidth >= MIN_HEADER_BUTTON_WIDTH;
  return (
    <SheetScreen
      title={t('list.title')}
      trailing={
        !isEmpty &&
        hasHeaderButton && (
          <IconButton icon="add" accessibilityLabel={t('list.add')} onPress={openEditor} />
        )
      }
    >
      {isEmpty ? (
        <ScrollBody>
          <EmptyListCard />
          <CalculatorLink />
        </ScrollBody>
      ) : (
        <AnchorageList hasAddButton={!hasHeaderButton} />
      )}
    </SheetScreen>
  );
}

function AnchorageList({ hasAddButton }: { hasAddButton: boolean }): ReactElement {
  const { t } = useTranslation('anchorages');
  const backgroundColor = useColors().surface;
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER;
  const anchorages = useAnchorages();
  const openedMsById = useObservable(useAnchorageStore().openedMsById);
  const isUnlocked = useObservable(useSubscriptionStore().isUnlocked);
  const listRef = useRef<FlashListRef<Anchorage>>(null);
  const [query, setQuery] = useState('');
  const index = createAnchorageIndex(anchorages, openedMsById);
  const matches = searchAnchorages(index, query);

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      {(anchorages.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
        <View style={styles.search}>
          <SearchField placeholder={t('list.search')} value={query} onChange={changeQuery} />
        </View>
      )}
      <FlashList
        ref={listRef}
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index: rowIndex }) => (
          <View
            style={[
              { backgroundColor },
              rowIndex === 0 && styles.firstRow,
              rowIndex === matches.length - 1 && styles.lastRow,
            ]}
          >
            {rowIndex > 0 && <Divider />}
            <AnchorageRow anchorage={item} />
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {isUnlocked ? <ListNotices /> : <SubscribePrompt variant="card" />}
            {query === '' && hasAddButton && (
              <Button label={t('list.add')} icon="add" onPress={openEditor} />
            )}
            {query === '' && <CalculatorLink />}
          </View>
        }
        ListEmptyComponent={<StatusView icon="search" title={t('list.noMatch')} />}
        // Otherwise the list would stay put and hide a row that moves to the top.
        maintainVisibleContentPosition={{ disabled: true }}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        nestedScrollEnabled
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
      />
    </>
  );
}

function ListNotices(): ReactElement {
  return (
    <>
      <AllowanceNotice hasSetupLink={false} />
      <ExpiryNotice />
    </>
  );
}

function CalculatorLink(): ReactElement {
  const { t } = useTranslation('anchorages');
  return (
    <Card>
      <ListRow
        isProminent
        leading={<IconDisc name="calculator" />}
        title={t('calculator.title')}
        subtitle={t('list.calculatorHint')}
        onPress={() => router.push('/keel-calculator')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingVertical: SPACING.xs },
  header: { gap: SPACING.md, paddingVertical: SPACING.md },
  firstRow: { borderTopLeftRadius: RADII.group, borderTopRightRadius: RADII.group },
  lastRow: { borderBottomLeftRadius: RADII.group, borderBottomRightRadius: RADII.group },
});
