import { useFormContext, type UseFormReturn } from 'react-hook-form';

import type { FiguresInput } from '../../figures/formSchema';
import type { FiguresFormValues } from '../../figures/formValues';

export function useFiguresForm(): UseFormReturn<FiguresFormValues, unknown, FiguresInput> {
  return useFormContext<FiguresFormValues, unknown, FiguresInput>();
}
