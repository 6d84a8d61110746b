import type { ReactElement } from 'react';

import { KeelCalculatorScreen } from '@/anchorages/components/calculator/KeelCalculatorScreen';

export default function KeelCalculatorRoute(): ReactElement {
  return <KeelCalculatorScreen />;
}
