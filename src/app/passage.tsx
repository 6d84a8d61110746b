import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AlertButton } from '@/alerts/components/AlertButton';
import { PassageScreen } from '@/passages/components/PassageScreen';

export default function PassageRoute(): ReactElement {
  const params = useLocalSearchParams<{ from?: string; to?: string }>();
  return (
    <PassageScreen
      key={`${params.from}/${params.to}`}
      fromId={params.from?.toString()}
      toId={params.to?.toString()}
      renderAlert={({ from, to, durationMs }, departure) => (
        <AlertButton
          appearance="labelled"
          target={{
            kind: 'passage',
            fromHarbourId: from.id,
            toHarbourId: to.id,
            durationMs,
            departure,
          }}
        />
      )}
    />
  );
}
