import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';

import { Drawing } from '@/ui/drawings/Drawing';
import { SvgLabel } from '@/ui/drawings/SvgLabel';
import { useColors } from '@/ui/hooks/useColors';

import { MAX_COEFFICIENT, MIN_COEFFICIENT } from '../../coefficient';

interface CoefficientScaleProps {
  coefficient: number;
  width: number;
}

const HEIGHT = 44;
const INSET = 2;
const TICK_COEFFICIENTS = Array.from({ length: 51 }, (_, index) => MIN_COEFFICIENT + 2 * index);
/** Mean neaps and mean springs, by definition of the coefficient. */
const MARKS = [
  { key: 'neapsMark', coefficient: 45 },
  { key: 'springsMark', coefficient: 95 },
] as const;

export function CoefficientScale({ coefficient, width }: CoefficientScaleProps): ReactElement {
  const { t } = useTranslation('tides');
  const colors = useColors();
  const getX = (value: number): number =>
    INSET + ((value - MIN_COEFFICIENT) / (MAX_COEFFICIENT - MIN_COEFFICIENT)) * (width - 2 * INSET);
  const buildTicks = (isIncluded: (value: number) => boolean): string =>
    TICK_COEFFICIENTS.filter(isIncluded)
      .map((value) => `M${getX(value)} 8v8`)
      .join('');
  const tickProps = { strokeWidth: 3, strokeLinecap: 'round' } as const;
  const label = t('trend.scale', { coefficient, min: MIN_COEFFICIENT, max: MAX_COEFFICIENT });
  return (
    <Drawing width={width} height={HEIGHT} accessibilityLabel={label}>
      <Path
        d={buildTicks((value) => value < coefficient - 1)}
        stroke={colors.primary}
        {...tickProps}
      />
      <Path
        d={buildTicks((value) => value > coefficient + 1)}
        stroke={colors.divider}
        {...tickProps}
      />
      <Path
        d={`M${getX(coefficient)} 3v18`}
        stroke={colors.textPrimary}
        strokeWidth={4}
        strokeLinecap="round"
      />
      {MARKS.map((mark) => (
        <SvgLabel
          key={mark.key}
          x={getX(mark.coefficient)}
          y={HEIGHT - 5}
          text={t(`trend.${mark.key}`, { coefficient: mark.coefficient })}
          color={colors.textSecondary}
          weight="medium"
          anchor="middle"
        />
      ))}
    </Drawing>
  );
}
