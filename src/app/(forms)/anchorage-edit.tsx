import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AnchorageEditorScreen } from '@/anchorages/components/editor/AnchorageEditorScreen';

export default function AnchorageEditRoute(): ReactElement {
  return <AnchorageEditorScreen parameters={useLocalSearchParams()} />;
}
