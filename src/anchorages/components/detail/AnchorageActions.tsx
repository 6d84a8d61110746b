import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/ui/components/ConfirmDialog';
import { IconButton } from '@/ui/components/IconButton';
import { ListRow } from '@/ui/components/ListRow';
import { ModalSheet } from '@/ui/components/ModalSheet';
import { Section } from '@/ui/components/Section';
import { useSaveReporter } from '@/ui/hooks/useToast';
import { closeScreen } from '@/ui/navigation';

import type { Anchorage } from '../../anchorage';
import { useAnchorageStore } from '../../hooks/useAnchorageStore';
import { openEditor } from '../navigation';

/** The header button and its menu. */
export function AnchorageActions({ anchorage }: { anchorage: Anchorage }): ReactElement {
  const { t } = useTranslation(['anchorages', 'common']);
  const store = useAnchorageStore();
  const reportSave = useSaveReporter();
  const [step, setStep] = useState<'closed' | 'menu' | 'confirming'>('closed');

  function handleEdit(): void {
    setStep('closed');
    openEditor(anchorage.id);
  }

  function handleDelete(): void {
    setStep('closed');
    // The page closes first, or it would show "not found" while it slides away.
    closeScreen();
    void reportSave(store.deleteAnchorage(anchorage.id));
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        background="glass"
        accessibilityLabel={t('detail.actions')}
        onPress={() => setStep('menu')}
      />
      {step === 'menu' && (
        <ModalSheet title={anchorage.name} onClose={() => setStep('closed')}>
          <Section>
            <ListRow
              isProminent
              icon="pencil"
              title={t('detail.edit')}
              trailing={null}
              onPress={handleEdit}
            />
            <ListRow
              isProminent
              icon="trash"
              title={t('detail.delete')}
              titleColor="closedText"
              trailing={null}
              onPress={() => setStep('confirming')}
            />
          </Section>
        </ModalSheet>
      )}
      {step === 'confirming' && (
        <ConfirmDialog
          title={t('detail.deleteTitle', { name: anchorage.name })}
          message={t('detail.deleteMessage')}
          confirmLabel={t('common:action.delete')}
          onConfirm={handleDelete}
          onCancel={() => setStep('closed')}
        />
      )}
    </>
  );
}
