import type { ReactElement } from 'react';
import type { FieldPathByValue } from 'react-hook-form';
import { Platform } from 'react-native';

import { TextField } from '@/ui/components/TextField';

import type { FiguresFormValues } from '../../figures/formValues';
import { useFiguresForm } from './useFiguresForm';

interface FigureFieldProps {
  readonly name: FieldPathByValue<FiguresFormValues, string>;
  readonly label: string;
  readonly hint?: string;
  readonly unit?: string;
  readonly placeholder?: string;
}

/** Levels need a minus sign and times a separator. The decimal pad of iOS has no minus. */
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function FigureField(props: FigureFieldProps): ReactElement {
  const { control } = useFiguresForm();
  return <TextField {...props} control={control} isShort keyboardType={KEYBOARD_TYPE} />;
}
