import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import type { Control, ControllerProps, FieldPath, FieldValues } from 'react-hook-form';
import { Field } from './Field';
import type { FieldProps } from './Field';

interface FormFieldProps<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  rules?: ControllerProps<Values>['rules'];
}

/** A `Field` bound to a text value of a react-hook-form form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  rules,
  ...props
}: FormFieldProps<Values, Output>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      rules={rules}
      render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
        <Field
          {...props}
          ref={ref}
          value={value ?? ''}
          error={props.error ?? fieldState.error?.message}
          onChangeText={(text) => {
            onChange(text);
            props.onChangeText?.(text);
          }}
          onBlur={(event) => {
            onBlur();
            props.onBlur?.(event);
          }}
        />
      )}
    />
  );
}
