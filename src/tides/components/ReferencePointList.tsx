import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { computeDistanceNm, type Position } from '@/geo/position';
import { useFormatter } from '@/i18n/hooks/useLocale';
import { AppText } from '@/ui/components/AppText';
import { Divider } from '@/ui/components/Divider';
import { Icon } from '@/ui/components/Icon';
import { ListRow } from '@/ui/components/ListRow';
import { SectionHeading } from '@/ui/components/SectionHeading';
import { useColors } from '@/ui/hooks/useColors';
import { GUTTER, RADII, SPACING } from '@/ui/theme/metrics';

import type { PointGroup } from '../pointSearch';
import type { ReferencePoint } from '../referencePointSchema';

interface ReferencePointListProps {
  groups: readonly PointGroup[];
  selectedId: string | null;
  origin: Position | null;
  header: ReactNode;
  onSelect(pointId: string): void;
}

/** A null `point` is the group's heading. */
interface ListItem {
  readonly group: PointGroup;
  readonly point: ReferencePoint | null;
}

const MAX_DECIMAL_DISTANCE_NM = 10;

export function ReferencePointList({
  groups,
  selectedId,
  origin,
  header,
  onSelect,
}: ReferencePointListProps): ReactElement {
  const { t } = useTranslation(['tides', 'common']);
  const { formatDecimal } = useFormatter();
  const backgroundColor = useColors().surface;
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER;
  const items = groups.flatMap((group) =>
    [null, ...group.points].map((point): ListItem => ({ group, point })),
  );

  function describeDistance(point: ReferencePoint): string | undefined {
    if (!origin) return undefined;
    const distanceNm = computeDistanceNm(origin, point);
    const digitCount = distanceNm < MAX_DECIMAL_DISTANCE_NM ? 1 : 0;
    return t('picker.distance', { distance: formatDecimal(distanceNm, digitCount) });
  }

  function renderItem({ item: { group, point } }: { item: ListItem }): ReactElement {
    if (!point) {
      const { key } = group;
      const title =
        key === 'recent' || key === 'nearest' ? t(`picker.${key}`) : t(`common:region.${key}`);
      return (
        <View style={styles.heading}>
          <SectionHeading title={title} />
        </View>
      );
    }
    const isFirst = point === group.points[0];
    const isLast = point === group.points[group.points.length - 1];
    const isSelected = point.id === selectedId;
    return (
      <View style={[{ backgroundColor }, isFirst && styles.first, isLast && styles.last]}>
        {!isFirst && <Divider />}
        <ListRow
          role="radio"
          aria-checked={isSelected}
          title={point.name}
          titleColor={isSelected ? 'primary' : undefined}
          isProminent
          trailing={
            <>
              {isSelected && <Icon name="checkmark" color="primary" />}
              <AppText color="textSecondary">{describeDistance(point)}</AppText>
            </>
          }
          onPress={() => onSelect(point.id)}
        />
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      keyExtractor={({ group, point }) => `${group.key}/${point?.id ?? ''}`}
      getItemType={({ point }) => (point ? 'point' : 'heading')}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingTop: SPACING.xs },
  heading: { paddingVertical: SPACING.sm },
  first: { borderTopLeftRadius: RADII.group, borderTopRightRadius: RADII.group },
  last: { borderBottomLeftRadius: RADII.group, borderBottomRightRadius: RADII.group },
});
