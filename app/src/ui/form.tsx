import { setIn, useField, type FormikErrors } from 'formik';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { TextField, type TextFieldProps } from './text-field.tsx';

/** A TextField bound to the surrounding Formik form. */
export function FormField({ name, error, ...rest }: TextFieldProps & { name: string }): ReactNode {
  const [{ value }, meta, { setValue, setTouched }] = useField<string>(name);
  return (
    <TextField
      value={value}
      onChangeText={(typed) => void setValue(typed)}
      // Passing through an empty field is no mistake yet, and its error would move the next tap's target.
      onBlur={() => void (value && setTouched(true))}
      error={(meta.touched ? meta.error : undefined) ?? error}
      {...rest}
    />
  );
}

/**
 * Formik's `validate` from a schema of the contract, so that form and server share their rules.
 * `messages` words each field's error in the user's language.
 */
export function validateWith<Values>(
  schema: z.ZodType,
  messages: Partial<Record<string, string>>,
): (values: Values) => FormikErrors<Values> {
  return (values) =>
    (schema.safeParse(values).error?.issues ?? []).reduce<FormikErrors<Values>>((errors, issue) => {
      const field = issue.path.join('.');
      return setIn(errors, field, messages[field] ?? issue.message) as FormikErrors<Values>;
    }, {});
}
