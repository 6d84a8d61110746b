import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AlertButton } from '@/alerts/components/AlertButton';
import { AnchorageScreen } from '@/anchorages/components/detail/AnchorageScreen';

export default function AnchorageRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <AnchorageScreen
      id={id}
      renderAlertButton={(anchorageId) => (
        <AlertButton target={{ kind: 'anchorage', anchorageId }} appearance="labelled" />
      )}
    />
  );
}
