import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocationProvider } from '@/geo/hooks/useLocationProvider';
import type { Position } from '@/geo/position';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';

/** Asks for the position, and for permission to use it, only when pressed. */
export function LocateButton({ onLocate }: { onLocate(position: Position): void }): ReactElement {
  const { t } = useTranslation('tides');
  const locationProvider = useLocationProvider();
  const [status, setStatus] = useState<'idle' | 'busy' | 'denied' | 'unavailable'>('idle');

  async function requestPosition(): Promise<void> {
    setStatus('busy');
    const result = await locationProvider.requestPosition();
    if (result.status === 'found') onLocate(result.position);
    else setStatus(result.status);
  }

  return (
    <>
      <Button
        label={t('picker.locate')}
        icon="navigate"
        variant="tonal"
        isCompact
        isBusy={status === 'busy'}
        onPress={() => void requestPosition()}
      />
      {(status === 'denied' || status === 'unavailable') && (
        <AppText role="alert" color="warningText" align="center">
          {t(`picker.${status}`)}
        </AppText>
      )}
    </>
  );
}
