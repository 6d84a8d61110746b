import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { FailureScreen } from '@/ui/components/FailureScreen';

export default function NotFoundRoute(): ReactElement {
  return <FailureScreen cause="notFound" onRecover={() => router.dismissTo('/')} />;
}
