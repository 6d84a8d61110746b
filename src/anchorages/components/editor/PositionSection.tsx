import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PinDropSheet } from '@/coastline/components/PinDropSheet';
import { isOnChart } from '@/coastline/viewport';
import { useLastKnownPosition } from '@/geo/hooks/useLastKnownPosition';
import type { Position } from '@/geo/position';
import { useFormatter } from '@/i18n/hooks/useLocale';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { FieldError } from '@/ui/components/FieldError';
import { Section } from '@/ui/components/Section';
import { GUTTER, SPACING } from '@/ui/theme/metrics';

import { useGpsRequest } from '../../hooks/useGpsRequest';
import { PositionMap } from '../PositionMap';

interface PositionSectionProps {
  readonly position: Position | null;
  readonly error: string | undefined;
  onChange(position: Position): void;
}

export function PositionSection({ position, error, onChange }: PositionSectionProps): ReactElement {
  const { t } = useTranslation('anchorages');
  const { formatPosition } = useFormatter();
  const lastKnownPosition = useLastKnownPosition();
  const { status, requestPosition, cancelRequest } = useGpsRequest(onChange);
  const [isPinSheetOpen, setIsPinSheetOpen] = useState(false);
  const hasGpsFailed = status === 'denied' || status === 'unavailable';

  function confirmPin(pinPosition: Position): void {
    cancelRequest();
    onChange(pinPosition);
    setIsPinSheetOpen(false);
  }

  return (
    <>
      <Section title={t('position.title')}>
        {position && isOnChart(position) && <PositionMap position={position} />}
        <View style={styles.content}>
          {position && <AppText variant="label">{formatPosition(position)}</AppText>}
          <View style={styles.buttons}>
            <Button
              label={t('position.useGps')}
              icon="locate"
              variant="tonal"
              isCompact
              isBusy={status === 'waiting'}
              onPress={requestPosition}
              style={styles.button}
            />
            <Button
              label={t('position.dropPin')}
              icon="pin"
              variant="tonal"
              isCompact
              onPress={() => setIsPinSheetOpen(true)}
              style={styles.button}
            />
          </View>
          <FieldError message={hasGpsFailed ? t(`position.${status}`) : error} />
        </View>
      </Section>
      {isPinSheetOpen && (
        <PinDropSheet
          initialPosition={position ?? lastKnownPosition}
          onConfirm={confirmPin}
          onClose={() => setIsPinSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingVertical: SPACING.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
