import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isOnChart } from '@/coastline/viewport';
import { useLocationProvider } from '@/geo/hooks/useLocationProvider';
import type { Position } from '@/geo/position';
import { IconButton } from '@/ui/components/IconButton';
import { useToast } from '@/ui/hooks/useToast';

export function LocateButton({ onLocate }: { onLocate(position: Position): void }): ReactElement {
  const { t } = useTranslation('chart');
  const locationProvider = useLocationProvider();
  const showToast = useToast();
  const [isLocating, setIsLocating] = useState(false);

  async function requestPosition(): Promise<void> {
    setIsLocating(true);
    const result = await locationProvider.requestPosition();
    setIsLocating(false);
    if (result.status !== 'found') showToast(t(`locate.${result.status}`));
    else if (isOnChart(result.position)) onLocate(result.position);
    else showToast(t('locate.outsideChart'));
  }

  return (
    <IconButton
      icon="navigate"
      color="primary"
      background="glass"
      accessibilityLabel={t('locate.button')}
      isDisabled={isLocating}
      onPress={() => void requestPosition()}
    />
  );
}
