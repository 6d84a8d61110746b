import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AlertButton } from '@/alerts/components/AlertButton';
import { HarbourScreen } from '@/harbours/components/page/HarbourScreen';
import type { Interval } from '@/time/intervals';

function renderAlertButton(harbourId: string, window: Interval): ReactElement {
  return <AlertButton target={{ kind: 'harbour', harbourId, window }} />;
}

export default function HarbourRoute(): ReactElement {
  const { id, date } = useLocalSearchParams<{ id?: string; date?: string }>();
  return <HarbourScreen harbourId={id} initialDate={date} renderWindowAction={renderAlertButton} />;
}
