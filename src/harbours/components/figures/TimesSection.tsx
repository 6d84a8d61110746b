import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '@/time/localDate';
import { ListRow } from '@/ui/components/ListRow';
import { Section } from '@/ui/components/Section';

import { EntryRow } from './EntryRow';
import { useFiguresForm } from './useFiguresForm';

interface TimesSectionProps {
  /** The date of a new row. */
  readonly date: LocalDate;
  readonly today: LocalDate;
}

export function TimesSection({ date, today }: TimesSectionProps): ReactElement {
  const { t } = useTranslation('figures');
  const { control } = useFiguresForm();
  const { fields, append, remove } = useFieldArray({ control, name: 'entries' });
  return (
    <Section title={t('times.title')} footer={t('times.footer')}>
      {fields.map(({ id }, index) => (
        <EntryRow key={id} index={index} today={today} onRemove={() => remove(index)} />
      ))}
      <ListRow
        icon="add-circle"
        title={t('times.add')}
        titleColor="primary"
        isProminent
        trailing={null}
        onPress={() =>
          append({ date, open: '', close: '' }, { focusName: `entries.${fields.length}.open` })
        }
      />
    </Section>
  );
}
