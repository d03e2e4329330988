// Binds a control to one value of a form.
import { useController, type FieldPathByValue, type UseFormReturn } from 'react-hook-form';

/** What a form has been read into is no business of its fields. */
export type Form<Values extends object> = UseFormReturn<Values, unknown, object>;

export interface Bound<Values extends object, Value> {
  form: Form<Values>;
  name: FieldPathByValue<Values, Value>;
}

export function useField<Values extends object, Value = string>({
  form,
  name,
}: Bound<Values, Value>) {
  const { field, fieldState } = useController({ control: form.control, name });
  const onChange: (value: Value) => void = field.onChange;
  return { ...field, value: field.value as Value, onChange, error: fieldState.error?.message };
}
