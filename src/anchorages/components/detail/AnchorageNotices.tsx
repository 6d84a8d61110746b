import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBoat } from '@/boat/hooks/useBoat';
import { Notice } from '@/ui/components/Notice';

import type { Anchorage } from '../../anchorage';
import { isBehindDam } from '../../proposal/basins';

/** The warnings that do not depend on the tide. */
export function AnchorageNotices({ anchorage }: { anchorage: Anchorage }): ReactElement {
  const { t } = useTranslation('anchorages');
  const { boardUpDraughtM } = useBoat();
  return (
    <>
      {isBehindDam(anchorage) && <Notice message={t('point.behindDam')} />}
      {anchorage.draughtChoice === 'board' && boardUpDraughtM === null && (
        <Notice
          tone="info"
          icon="information-circle"
          title={t('draught.boardRemovedTitle')}
          message={t('draught.boardRemovedMessage')}
          onPress={() => router.push('/boat')}
        />
      )}
    </>
  );
}
