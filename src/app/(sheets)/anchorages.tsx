import type { ReactElement } from 'react';

import { AnchorageListScreen } from '@/anchorages/components/list/AnchorageListScreen';

export default function AnchoragesRoute(): ReactElement {
  return <AnchorageListScreen />;
}
