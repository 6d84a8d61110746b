import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/ui/components/FormScreen';

import {
  createDraftFromAnchorage,
  parseDraftParameters,
  type RouteParameters,
} from '../../forms/anchorageDraft';
import { useAnchorages } from '../../hooks/useAnchorages';
import { AnchorageNotFound } from '../AnchorageNotFound';
import { AnchorageForm } from './AnchorageForm';

export function AnchorageEditorScreen({
  parameters,
}: {
  parameters: RouteParameters;
}): ReactElement {
  const { t } = useTranslation('anchorages');
  const anchorages = useAnchorages();
  // Read once, so that a change or deletion from another device does not discard what is typed.
  const [draft] = useState(() => {
    if (parameters.id === undefined) return parseDraftParameters(parameters);
    const anchorage = anchorages.find(({ id }) => id === parameters.id);
    return anchorage && createDraftFromAnchorage(anchorage);
  });
  if (draft) return <AnchorageForm draft={draft} />;
  return (
    <FormScreen title={t('editor.editTitle')}>
      <AnchorageNotFound />
    </FormScreen>
  );
}
