import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/components/Button';
import { ConfirmDialog } from '@/ui/components/ConfirmDialog';

import type { Harbour } from '../../harbour';

interface RemoveButtonProps {
  readonly harbour: Harbour;
  onConfirm(): void;
}

/** Resets a listed harbour, or deletes one that exists only through the user's figures. */
export function RemoveButton({ harbour, onConfirm }: RemoveButtonProps): ReactElement {
  const { t } = useTranslation('figures');
  const [isConfirming, setIsConfirming] = useState(false);
  const action = harbour.origin === 'bundled' ? 'reset' : 'delete';

  function confirmRemoval(): void {
    setIsConfirming(false);
    onConfirm();
  }

  return (
    <>
      <Button
        label={t(`${action}.action`)}
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t(`${action}.title`)}
          message={t(`${action}.message`, { name: harbour.name })}
          confirmLabel={t(`${action}.confirm`)}
          onConfirm={confirmRemoval}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
