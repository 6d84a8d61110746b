import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/ui/components/IconButton';
import { playSelectionHaptic } from '@/ui/haptics';
import { useSaveReporter } from '@/ui/hooks/useToast';

import type { Harbour } from '../harbour';
import { useFavouriteIds } from '../hooks/useHarbours';
import { useHarbourStore } from '../hooks/useHarbourStore';

interface FavouriteButtonProps extends Pick<ComponentProps<typeof IconButton>, 'background'> {
  readonly harbour: Harbour;
}

export function FavouriteButton({ harbour, background }: FavouriteButtonProps): ReactElement {
  const { t } = useTranslation('harbours');
  const store = useHarbourStore();
  const reportSave = useSaveReporter();
  const isFavourite = useFavouriteIds().includes(harbour.id);
  const label = t(isFavourite ? 'favourite.remove' : 'favourite.add', { name: harbour.name });

  function toggleFavourite(): void {
    playSelectionHaptic();
    void reportSave(store.toggleFavourite(harbour.id));
  }

  return (
    <IconButton
      icon={isFavourite ? 'star' : 'star-outline'}
      color={isFavourite || background !== 'none' ? 'primary' : 'textSecondary'}
      background={background}
      accessibilityLabel={label}
      onPress={toggleFavourite}
    />
  );
}
