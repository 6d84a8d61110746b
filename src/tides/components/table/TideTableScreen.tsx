import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLastKnownPosition } from '@/geo/hooks/useLastKnownPosition';
import { useObservable } from '@/storage/hooks/useObservable';
import { isLocalDate } from '@/time/localDate';
import { IconButton } from '@/ui/components/IconButton';
import { PageScreen } from '@/ui/components/PageScreen';
import { StatusView } from '@/ui/components/StatusView';

import { useTideCatalogue } from '../../hooks/useTideCatalogue';
import { useTideStore } from '../../hooks/useTideStore';
import { findDefaultPointId } from '../../pointSearch';
import { ReferencePointPicker } from '../ReferencePointPicker';
import { TideTablePage } from './TideTablePage';

interface TideTableScreenProps {
  /** Unchecked link parameters. */
  initialPointId?: string;
  initialDate?: string;
}

export function TideTableScreen({
  initialPointId,
  initialDate,
}: TideTableScreenProps): ReactElement {
  const { t } = useTranslation('tides');
  const catalogue = useTideCatalogue();
  const recentIds = useObservable(useTideStore().recentPointIds);
  const position = useLastKnownPosition();
  const [chosenPointId, setChosenPointId] = useState(initialPointId);
  const [pickerMode, setPickerMode] = useState<'list' | 'search' | null>(null);

  const pointId = chosenPointId || findDefaultPointId(catalogue, recentIds, position);
  const point = catalogue.getPoint(pointId);
  const model = catalogue.getModel(pointId);
  const openPicker = (): void => setPickerMode('list');
  return (
    <>
      {point && model ? (
        <TideTablePage
          point={point}
          model={model}
          initialDate={initialDate && isLocalDate(initialDate) ? initialDate : null}
          onTitlePress={openPicker}
          trailing={
            <IconButton
              icon="search"
              background="glass"
              accessibilityLabel={t('picker.open')}
              onPress={() => setPickerMode('search')}
            />
          }
        />
      ) : (
        <PageScreen title={t('title')}>
          <StatusView
            icon="water"
            title={t('unknownPoint.title')}
            message={t('unknownPoint.message')}
            action={{ label: t('picker.open'), onPress: openPicker }}
          />
        </PageScreen>
      )}
      {pickerMode && (
        <ReferencePointPicker
          selectedId={pointId}
          isSearchFocused={pickerMode === 'search'}
          onSelect={setChosenPointId}
          onClose={() => setPickerMode(null)}
        />
      )}
    </>
  );
}
