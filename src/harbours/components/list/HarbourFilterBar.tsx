import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { REGIONS, type Region } from '@/geo/regions';
import { Card } from '@/ui/components/Card';
import { Chip } from '@/ui/components/Chip';
import { ModalSheet } from '@/ui/components/ModalSheet';
import { OptionRows } from '@/ui/components/OptionRows';
import { GUTTER, SPACING } from '@/ui/theme/metrics';

import { HARBOUR_TYPES, type HarbourType } from '../../harbourSchema';
import type { HarbourFilter } from '../../list/harbourSearch';

interface HarbourFilterBarProps {
  readonly filter: HarbourFilter;
  readonly onChange: (filter: HarbourFilter) => void;
}

export function HarbourFilterBar({ filter, onChange }: HarbourFilterBarProps): ReactElement {
  const { t } = useTranslation(['harbours', 'common', 'access']);
  const [isChoosingRegion, setIsChoosingRegion] = useState(false);
  const { region, types } = filter;
  const regionOptions = [
    { value: null, label: t('common:allRegions') },
    ...REGIONS.map((value) => ({ value, label: t(`common:region.${value}`) })),
  ];

  function selectRegion(selectedRegion: Region | null): void {
    onChange({ ...filter, region: selectedRegion });
    setIsChoosingRegion(false);
  }

  function toggleType(type: HarbourType): void {
    const otherTypes = types.filter((candidate) => candidate !== type);
    onChange({ ...filter, types: types.includes(type) ? otherTypes : [...types, type] });
  }

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <Chip
          label={region ? t(`common:region.${region}`) : t('list.region')}
          isSelected={region !== null}
          opensMenu
          onPress={() => setIsChoosingRegion(true)}
        />
        {HARBOUR_TYPES.map((type) => (
          <Chip
            key={type}
            label={t(`access:type.${type}`)}
            isSelected={types.includes(type)}
            onPress={() => toggleType(type)}
          />
        ))}
      </ScrollView>
      {isChoosingRegion && (
        <ModalSheet title={t('list.region')} onClose={() => setIsChoosingRegion(false)}>
          <Card>
            <OptionRows options={regionOptions} value={region} onChange={selectRegion} />
          </Card>
        </ModalSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: 6, paddingHorizontal: GUTTER, paddingTop: SPACING.sm, paddingBottom: 2 },
});
