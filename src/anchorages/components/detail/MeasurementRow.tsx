import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/i18n/hooks/useLocale';
import { useNowMs } from '@/time/hooks/useClock';
import { Card } from '@/ui/components/Card';
import { ListRow } from '@/ui/components/ListRow';

import { isSounding, type Anchorage } from '../../anchorage';
import { describeMoment } from '../../text/momentText';
import { openEditor } from '../navigation';

interface MeasurementRowProps {
  readonly anchorage: Anchorage;
  readonly timeZone: string;
}

/** What the user entered. A sounding is given from the surface. */
export function MeasurementRow({ anchorage, timeZone }: MeasurementRowProps): ReactElement {
  const { t } = useTranslation('anchorages');
  const locale = useLocale();
  const nowMs = useNowMs();
  const { id, depthSource, measuredDepthM, sounderOffsetM, measuredAt } = anchorage;
  const rounding = depthSource === 'dryingHeight' ? 'up' : 'down';
  const depth = locale.formatter.formatExactLength(measuredDepthM + sounderOffsetM, rounding);
  const moment = describeMoment(locale, Date.parse(measuredAt), { timeZone, nowMs });
  const isSounded = isSounding(depthSource);
  return (
    <Card>
      <ListRow
        title={t(isSounded ? 'depth.sounding' : `depth.reading.${depthSource}`)}
        value={isSounded ? t('detail.sounding', { depth, moment }) : depth}
        onPress={() => openEditor(id)}
      />
    </Card>
  );
}
