import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HarbourPicker } from '@/harbours/components/HarbourPicker';
import type { Harbour } from '@/harbours/harbour';
import { useFormatter } from '@/i18n/hooks/useLocale';
import { AppText } from '@/ui/components/AppText';
import { Icon } from '@/ui/components/Icon';
import { PressTarget } from '@/ui/components/PressTarget';
import { useColors } from '@/ui/hooks/useColors';
import { useLayout } from '@/ui/hooks/useLayout';
import { GUTTER, RADII, SPACING } from '@/ui/theme/metrics';

import { computeMinDistanceNm, selectEnd, type Plan } from '../plan';
import { PaceSheet } from './PaceSheet';

interface PlanInputsProps {
  plan: Plan;
  from: Harbour | null;
  to: Harbour | null;
  onChange(plan: Plan): void;
}

export function PlanInputs({ plan, from, to, onChange }: PlanInputsProps): ReactElement {
  const { t } = useTranslation('passages');
  const { formatDecimal } = useFormatter();
  const [openSheet, setOpenSheet] = useState<'from' | 'to' | 'pace' | null>(null);
  const { distanceNm, speedKn } = plan;
  const minDistanceNm = from && to ? computeMinDistanceNm(from, to) : null;

  function selectHarbour(harbourId: string): void {
    onChange(selectEnd(plan, openSheet === 'from' ? 'from' : 'to', harbourId));
  }

  const distance =
    distanceNm === null
      ? null
      : `${formatDecimal(distanceNm, Number.isInteger(distanceNm) ? 0 : 1)}\u00a0${t('unit.nm')}`;
  return (
    <View style={styles.grid}>
      <InputTile
        label={t('input.from')}
        value={from?.shortName ?? null}
        prompt={t('input.choose')}
        onPress={() => setOpenSheet('from')}
      />
      <InputTile
        label={t('input.to')}
        value={to?.shortName ?? null}
        prompt={t('input.choose')}
        onPress={() => setOpenSheet('to')}
      />
      {minDistanceNm !== null && (
        <>
          <InputTile
            label={t('input.distance')}
            value={distance}
            prompt={t('input.enter')}
            onPress={() => setOpenSheet('pace')}
          />
          <InputTile
            label={t('input.speed')}
            value={`${formatDecimal(speedKn, 1)}\u00a0${t('unit.kn')}`}
            prompt={t('input.enter')}
            onPress={() => setOpenSheet('pace')}
          />
        </>
      )}
      {(openSheet === 'from' || openSheet === 'to') && (
        <HarbourPicker
          title={t(openSheet === 'from' ? 'input.fromTitle' : 'input.toTitle')}
          onSelect={selectHarbour}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'pace' && minDistanceNm !== null && (
        <PaceSheet
          plan={plan}
          minDistanceNm={minDistanceNm}
          onChange={onChange}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
}

interface InputTileProps {
  label: string;
  value: string | null;
  /** Shown while `value` is null. */
  prompt: string;
  onPress(): void;
}

function InputTile({ label, value, prompt, onPress }: InputTileProps): ReactElement {
  const colors = useColors();
  const tileStyle = {
    backgroundColor: value === null ? colors.primaryContainer : colors.surface,
    flexBasis: useLayout().isCramped ? ('100%' as const) : ('40%' as const),
  };
  return (
    <PressTarget
      accessibilityLabel={`${label}, ${value ?? prompt}`}
      onPress={onPress}
      style={[styles.tile, tileStyle]}
    >
      <View style={styles.labelLine}>
        <AppText color="textSecondary">{label}</AppText>
        <Icon name="chevron-expand" size={18} color="primary" />
      </View>
      <AppText variant="label" weight="bold" color={value === null ? 'primary' : 'textPrimary'}>
        {value ?? prompt}
      </AppText>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: {
    flexGrow: 1,
    paddingLeft: GUTTER,
    paddingRight: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADII.group,
  },
  labelLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
