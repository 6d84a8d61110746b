import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useLastKnownPosition } from '@/geo/hooks/useLastKnownPosition';
import type { Position } from '@/geo/position';
import { REGIONS } from '@/geo/regions';
import { useObservable } from '@/storage/hooks/useObservable';
import { Chip } from '@/ui/components/Chip';
import { ModalSheet } from '@/ui/components/ModalSheet';
import { SearchField } from '@/ui/components/SearchField';
import { StatusView } from '@/ui/components/StatusView';
import { useSaveReporter } from '@/ui/hooks/useToast';
import { GUTTER, SPACING } from '@/ui/theme/metrics';

import { useTideCatalogue } from '../hooks/useTideCatalogue';
import { useTideStore } from '../hooks/useTideStore';
import {
  createPointIndex,
  findNearestPoints,
  groupPoints,
  type PointFilter,
  type PointGroup,
} from '../pointSearch';
import { LocateButton } from './LocateButton';
import { ReferencePointList } from './ReferencePointList';

interface ReferencePointPickerProps {
  selectedId: string | null;
  /** Where "nearest" is measured from. Defaults to the device's last known position. */
  position?: Position | null;
  isSearchFocused?: boolean;
  onSelect(pointId: string): void;
  /** Also called after `onSelect`. */
  onClose(): void;
}

const NEAREST_POINT_COUNT = 3;
const NO_FILTER: PointFilter = { query: '', region: null };

/** It is open while it is rendered. */
export function ReferencePointPicker({
  selectedId,
  position,
  isSearchFocused,
  onSelect,
  onClose,
}: ReferencePointPickerProps): ReactElement {
  const { t } = useTranslation(['tides', 'common']);
  const tideStore = useTideStore();
  const reportSave = useSaveReporter();
  const { points, getPoint } = useTideCatalogue();
  const recentIds = useObservable(tideStore.recentPointIds);
  const lastKnownPosition = useLastKnownPosition();
  const [requestedPosition, setRequestedPosition] = useState<Position | null>(null);
  const [filter, setFilter] = useState(NO_FILTER);

  const origin = position ?? requestedPosition ?? lastKnownPosition;
  const index = createPointIndex(points);
  const suggestions: PointGroup[] = [
    {
      key: 'nearest',
      points: origin ? findNearestPoints(points, origin, NEAREST_POINT_COUNT) : [],
    },
    { key: 'recent', points: recentIds.flatMap((id) => getPoint(id) ?? []) },
  ];
  const groups = groupPoints(index, filter, suggestions);

  function selectPoint(pointId: string): void {
    void reportSave(tideStore.addRecentPoint(pointId));
    onSelect(pointId);
    onClose();
  }

  return (
    <ModalSheet title={t('picker.title')} isFullHeight onClose={onClose}>
      <View style={styles.search}>
        <SearchField
          placeholder={t('picker.search')}
          autoFocus={isSearchFocused}
          value={filter.query}
          onChange={(query) => setFilter({ ...filter, query })}
        />
      </View>
      <View>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          {[null, ...REGIONS].map((region) => (
            <Chip
              key={region ?? 'all'}
              label={region ? t(`common:region.${region}`) : t('common:allRegions')}
              isSelected={region === filter.region}
              onPress={() => setFilter({ ...filter, region })}
            />
          ))}
        </ScrollView>
      </View>
      {groups.length > 0 ? (
        <ReferencePointList
          key={filter.region}
          groups={groups}
          selectedId={selectedId}
          origin={origin}
          header={
            !origin &&
            filter.query === '' &&
            !filter.region && <LocateButton onLocate={setRequestedPosition} />
          }
          onSelect={selectPoint}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled">
          <StatusView
            icon="search"
            title={t('picker.emptyTitle')}
            message={t('picker.emptyMessage')}
            action={{ label: t('picker.showAll'), onPress: () => setFilter(NO_FILTER) }}
          />
        </ScrollView>
      )}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER },
  chips: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingVertical: SPACING.xs },
});
