import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/i18n/hooks/useLocale';
import { useLayout } from '@/ui/hooks/useLayout';
import { GUTTER } from '@/ui/theme/metrics';

import type { BoatClearance } from '../../accessWindow';
import type { GoverningLevel } from '../../harbour';
import { CrossSectionFrame } from './CrossSectionFrame';
import { PassingScene } from './PassingScene';

interface RequiredCrossSectionProps {
  readonly boat: BoatClearance;
  readonly level: GoverningLevel;
}

/** The water that the boat needs. It shows no time or tide, so it stays when times are locked. */
export function RequiredCrossSection({ boat, level }: RequiredCrossSectionProps): ReactElement {
  const { t } = useTranslation('harbours');
  const { formatExactLength } = useFormatter();
  const width = useLayout().screenWidth - 2 * GUTTER;
  const height = formatExactLength(level.levelM + boat.draughtM + boat.marginM, 'up');
  const title = t('section.youNeed');
  const subtitle = t('section.tideNeeded', { height });
  return (
    <CrossSectionFrame
      width={width}
      title={title}
      subtitle={subtitle}
      accessibilityLabel={`${title} ${subtitle}`}
    >
      <PassingScene width={width} boat={boat} level={level} depthM={null} />
    </CrossSectionFrame>
  );
}
