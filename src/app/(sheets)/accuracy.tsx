import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AccuracyScreen } from '@/tides/components/accuracy/AccuracyScreen';

export default function AccuracyRoute(): ReactElement {
  const { point } = useLocalSearchParams<{ point?: string }>();
  return <AccuracyScreen pointId={point} />;
}
