import type { ReactElement } from 'react';

import { AllowanceScreen } from '@/tides/components/allowance/AllowanceScreen';

export default function AllowanceRoute(): ReactElement {
  return <AllowanceScreen />;
}
