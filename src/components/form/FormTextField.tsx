import React from 'react';
import { type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../common/TextField';

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to the form of the enclosing `FormProvider`. */
export function FormTextField<Values extends FieldValues>({
  name,
  ...textFieldProps
}: FormTextFieldProps<Values>): React.JSX.Element {
  const { field, fieldState } = useController<Values>({ name });
  return (
    <TextField
      {...textFieldProps}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onBlur={field.onBlur}
      onChangeText={field.onChange}
    />
  );
}
