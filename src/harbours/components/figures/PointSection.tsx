import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ReferencePointPicker } from '@/tides/components/ReferencePointPicker';
import { Section } from '@/ui/components/Section';

import { PickerRow } from './PickerRow';
import { useFiguresForm } from './useFiguresForm';
import { usePointNames } from './usePointNames';

/** No point is proposed, because the nearest one can be on other water and hours wrong. */
export function PointSection(): ReactElement {
  const { t } = useTranslation('figures');
  const getPointName = usePointNames();
  const { control } = useFiguresForm();
  const { field, fieldState } = useController({ control, name: 'referencePointId' });
  const position = useWatch({ control, name: 'position' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Section title={t('point.title')} footer={t('point.footer')}>
        <PickerRow
          label={t('point.label')}
          value={field.value === null ? undefined : getPointName(field.value)}
          prompt={t('point.choose')}
          error={fieldState.error?.message}
          onPress={() => setIsPickerOpen(true)}
        />
      </Section>
      {isPickerOpen && (
        <ReferencePointPicker
          selectedId={field.value}
          position={position}
          onSelect={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
