import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

export interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Replaces the general validation message. */
  invalidText?: string;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  invalidText,
  ...textFieldProps
}: FormFieldProps<Values, Output> & TextFieldProps) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      errorText={fieldState.error && (invalidText ?? fieldState.error.message)}
      {...textFieldProps}
    />
  );
}
