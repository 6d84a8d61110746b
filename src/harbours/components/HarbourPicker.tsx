import type { ReactElement } from 'react';

import { ModalSheet } from '@/ui/components/ModalSheet';

import { HarbourList } from './list/HarbourList';

interface HarbourPickerProps {
  readonly title: string;
  readonly onSelect: (harbourId: string) => void;
  /** Also called after `onSelect`. */
  readonly onClose: () => void;
}

/** Open while it is rendered. */
export function HarbourPicker({ title, onSelect, onClose }: HarbourPickerProps): ReactElement {
  function selectHarbour(harbourId: string): void {
    onSelect(harbourId);
    onClose();
  }

  return (
    <ModalSheet title={title} isFullHeight onClose={onClose}>
      <HarbourList onSelect={selectHarbour} />
    </ModalSheet>
  );
}
