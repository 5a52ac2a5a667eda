import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './text-field.component';

interface FormFieldProps<Values extends FieldValues, Output>
  extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

/** A `TextField` bound to a string field of a form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorText={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
