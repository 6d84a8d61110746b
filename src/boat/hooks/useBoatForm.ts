import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useLocale } from '@/i18n/hooks/useLocale';

import type { Boat } from '../boat';
import {
  convertBoatFormValues,
  createBoatFormSchema,
  createBoatFormValues,
  type BoatFormValues,
} from '../boatForm';

export type BoatForm = UseFormReturn<BoatFormValues, unknown, Boat>;

export function useBoatForm(savedBoat: Boat | null): BoatForm {
  const locale = useLocale();
  const { formatter } = locale;
  const form = useForm<BoatFormValues, unknown, Boat>({
    defaultValues: createBoatFormValues(locale, savedBoat),
    resolver: zodResolver(createBoatFormSchema(locale, savedBoat)),
    mode: 'onTouched',
  });

  // Without conversion, text typed in metres would be read as feet after a change of unit.
  const typedUnit = useRef(formatter.lengthUnit);
  useEffect(() => {
    if (typedUnit.current === formatter.lengthUnit) return;
    form.reset(convertBoatFormValues(form.getValues(), typedUnit.current, formatter));
    typedUnit.current = formatter.lengthUnit;
  }, [form, formatter]);

  return form;
}
