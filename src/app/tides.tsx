import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TideTableScreen } from '@/tides/components/table/TideTableScreen';

export default function TidesRoute(): ReactElement {
  const { point, date } = useLocalSearchParams<{ point?: string; date?: string }>();
  return <TideTableScreen key={`${point}/${date}`} initialPointId={point} initialDate={date} />;
}
