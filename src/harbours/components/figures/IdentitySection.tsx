import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-svg';

import { CoastlineView } from '@/coastline/components/CoastlineView';
import { PinDropSheet } from '@/coastline/components/PinDropSheet';
import { createViewport, isOnChart } from '@/coastline/viewport';
import { useLastKnownPosition } from '@/geo/hooks/useLastKnownPosition';
import type { Position } from '@/geo/position';
import { useFormatter } from '@/i18n/hooks/useLocale';
import { OptionRows } from '@/ui/components/OptionRows';
import { Section } from '@/ui/components/Section';
import { TextField } from '@/ui/components/TextField';
import { useColors } from '@/ui/hooks/useColors';
import { useLayout } from '@/ui/hooks/useLayout';
import { GUTTER, RADII } from '@/ui/theme/metrics';

import { HARBOUR_TYPES } from '../../harbourSchema';
import { PickerRow } from './PickerRow';
import { useFiguresForm } from './useFiguresForm';

const MAP_HEIGHT = 140;
const MAP_ZOOM = 10.6;

/** The name, position and type of a harbour of the user's. */
export function IdentitySection(): ReactElement {
  const { t } = useTranslation(['figures', 'access']);
  const { formatPosition } = useFormatter();
  const devicePosition = useLastKnownPosition();
  const { control } = useFiguresForm();
  const { field: type } = useController({ control, name: 'type' });
  const { field: position, fieldState } = useController({ control, name: 'position' });
  const [isPinSheetOpen, setIsPinSheetOpen] = useState(false);

  function confirmPin(pinPosition: Position): void {
    position.onChange(pinPosition);
    setIsPinSheetOpen(false);
  }

  return (
    <>
      <Section>
        <TextField
          control={control}
          name="name"
          label={t('identity.name')}
          autoCapitalize="words"
        />
        <PickerRow
          label={t('identity.position')}
          value={position.value ? formatPosition(position.value) : undefined}
          prompt={t('identity.dropPin')}
          error={fieldState.error?.message}
          onPress={() => setIsPinSheetOpen(true)}
        />
        {position.value && isOnChart(position.value) && <PositionMap position={position.value} />}
      </Section>
      <Section title={t('identity.type')}>
        <OptionRows
          options={HARBOUR_TYPES.map((value) => ({
            value,
            label: t(`access:type.${value}`),
            description: t(`identity.types.${value}`),
          }))}
          value={type.value}
          onChange={type.onChange}
        />
      </Section>
      {isPinSheetOpen && (
        <PinDropSheet
          initialPosition={position.value ?? devicePosition}
          onConfirm={confirmPin}
          onClose={() => setIsPinSheetOpen(false)}
        />
      )}
    </>
  );
}

function PositionMap({ position }: { position: Position }): ReactElement {
  const { t } = useTranslation('figures');
  const { primary, surface } = useColors();
  const width = useLayout().screenWidth - 2 * GUTTER;
  return (
    <View style={styles.map}>
      <CoastlineView
        size={{ width, height: MAP_HEIGHT }}
        viewport={createViewport(position, MAP_ZOOM)}
        accessibilityLabel={t('identity.map')}
      >
        {(project) => {
          const { x, y } = project(position);
          return <Circle cx={x} cy={y} r={9} fill={primary} stroke={surface} strokeWidth={3} />;
        }}
      </CoastlineView>
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    overflow: 'hidden',
    borderBottomLeftRadius: RADII.group,
    borderBottomRightRadius: RADII.group,
  },
});
