import { useTideCatalogue } from '@/tides/hooks/useTideCatalogue';

import type { GetPointName } from '../../ruleText';

export function usePointNames(): GetPointName {
  const { getPoint } = useTideCatalogue();
  return (pointId) => getPoint(pointId)?.name;
}
