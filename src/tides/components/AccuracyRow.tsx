import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/i18n/hooks/useLocale';
import { ListRow } from '@/ui/components/ListRow';

import { useTideCatalogue } from '../hooks/useTideCatalogue';
import { describeAccuracy } from '../tideText';

/** A row for a `Section` that summarises a point's accuracy and opens the details. */
export function AccuracyRow({ pointId }: { pointId: string }): ReactElement | null {
  const { t } = useTranslation('accuracy');
  const locale = useLocale();
  const point = useTideCatalogue().getPoint(pointId);
  if (!point) return null;
  return (
    <ListRow
      title={t('rowTitle')}
      subtitle={describeAccuracy(locale, point.accuracy)}
      onPress={() => router.push({ pathname: '/accuracy', params: { point: pointId } })}
    />
  );
}
