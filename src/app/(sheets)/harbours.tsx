import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { HarbourListScreen } from '@/harbours/components/list/HarbourListScreen';

export default function HarboursRoute(): ReactElement {
  const { search } = useLocalSearchParams<{ search?: string }>();
  return <HarbourListScreen isSearchFocused={search === '1'} />;
}
