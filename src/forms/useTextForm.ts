// A form that holds what was typed, and reads it into what is saved only when that is all right.
import { useEffect } from 'react';
import { useForm, useWatch, type DefaultValues, type FieldErrors } from 'react-hook-form';
import type { Reading } from '@core/input/number';
import type { Form } from './useField';

/** Gives a reading's value, or puts its message at the field and gives undefined. */
export type Take<Values> = <Value>(
  field: keyof Values,
  reading: Reading<Value, string>,
) => Value | undefined;

type Reader<Values, Result> = (values: Values, take: Take<Values>) => Result | undefined;

function readForm<Values extends object, Result>(values: Values, read: Reader<Values, Result>) {
  const errors: Partial<Record<keyof Values, { type: string; message: string }>> = {};
  const result = read(values, (field, reading) => {
    if ('value' in reading) return reading.value;
    errors[field] = { type: 'read', message: reading.fault };
    return undefined;
  });
  return { errors, result: Object.keys(errors).length === 0 ? result : undefined };
}

export function useTextForm<Values extends object, Result>(
  initial: Values,
  read: Reader<Values, Result>,
) {
  const form: Form<Values> = useForm<Values, unknown, object>({
    defaultValues: initial as DefaultValues<Values>,
    resolver: (values) => ({
      values: {},
      errors: readForm(values, read).errors as FieldErrors<Values>,
    }),
  });
  const values = useWatch({ control: form.control }) as Values;
  const { isDirty, isSubmitted, errors } = form.formState;
  const { trigger } = form;

  // One field can put another right, as a unit does its figure.
  useEffect(() => {
    if (isSubmitted) void trigger();
  }, [values, isSubmitted, trigger]);

  const submitWith = (save: (result: Result) => unknown) => () =>
    form.handleSubmit(() => {
      const { result } = readForm(form.getValues(), read);
      return result !== undefined && save(result);
    })();

  return { form, values, isDirty, errorCount: Object.keys(errors).length, submitWith };
}

/** Takes a reading's value and says nothing of a fault, for a preview as a person types. */
export const peek = <Value>(_field: unknown, reading: Reading<Value, string>) =>
  'value' in reading ? reading.value : undefined;
