import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingView, StatusView } from '@/ui/components/StatusView';

import type { Gated } from '../gated';
import { SubscribePrompt, type PromptVariant } from './SubscribePrompt';

interface GatedContentProps<Value> {
  gated: Gated<Value>;
  promptVariant?: PromptVariant;
  children(value: Value): ReactNode;
}

export function GatedContent<Value>({
  gated,
  promptVariant,
  children,
}: GatedContentProps<Value>): ReactNode {
  const { t } = useTranslation('subscription');
  switch (gated.status) {
    case 'ready':
      return children(gated.value);
    case 'locked':
      return <SubscribePrompt variant={promptVariant} />;
    case 'loading':
      return <LoadingView />;
    case 'error':
      return (
        <StatusView
          icon="warning"
          tone="warning"
          title={t('gatedError.title')}
          message={t('gatedError.message')}
        />
      );
  }
}
