// A date or a time of day as a field of a form.
import { useField, type Bound } from '@/forms/useField';
import { Labelled } from './Labelled';
import { MomentInput, type MomentProps } from './MomentInput';

type Props<Values extends object> = Bound<Values, string> & Omit<MomentProps, 'value' | 'onChange'>;

export function MomentField<Values extends object>({ form, name, ...input }: Props<Values>) {
  const { value, onChange, error } = useField({ form, name });
  return (
    <Labelled label={input.label} error={error}>
      <MomentInput {...input} value={value} onChange={onChange} />
    </Labelled>
  );
}
