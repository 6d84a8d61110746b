import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/i18n/hooks/useLocale';
import type { LocalDate } from '@/time/localDate';
import { useLayout } from '@/ui/hooks/useLayout';
import { GUTTER } from '@/ui/theme/metrics';

import type { BoatClearance } from '../../accessWindow';
import type { Harbour } from '../../harbour';
import { findSufficientHeightM } from '../../page/sufficientHeight';
import { CrossSectionFrame } from './CrossSectionFrame';
import { PassingScene } from './PassingScene';

interface RequiredCrossSectionProps {
  readonly harbour: Harbour;
  readonly boat: BoatClearance;
  readonly date: LocalDate;
}

/** The water that the boat needs. It shows no time or tide, so it stays when times are locked. */
export function RequiredCrossSection({
  harbour,
  boat,
  date,
}: RequiredCrossSectionProps): ReactElement | null {
  const { t } = useTranslation('harbours');
  const { formatExactLength } = useFormatter();
  const width = useLayout().screenWidth - 2 * GUTTER;
  const level = harbour.governingLevel;
  const heightM = findSufficientHeightM(harbour, boat, date);
  if (!level || heightM === null) return null;
  const height = formatExactLength(heightM, 'up');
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
