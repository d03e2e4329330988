// Chips as a field of a form.
import { useField, type Bound } from '@/forms/useField';
import { ChoiceChips, type ChoiceProps } from '../ui/Choices';
import { Labelled, type Labels } from './Labelled';

type Props<Values extends object, Value> = Bound<Values, NoInfer<Value> | null> &
  Omit<Labels, 'error'> &
  Pick<ChoiceProps<Value>, 'options' | 'labelOf'> & { onChosen?: (option: Value) => void };

export function ChoiceField<Values extends object, const Value extends string | boolean>(
  props: Props<Values, Value>,
) {
  const { form, name, label, hint, options, labelOf, onChosen } = props;
  const { value, onChange, error } = useField<Values, Value | null>({ form, name });
  const choose = (option: Value) => {
    if (option === value) return;
    onChange(option);
    onChosen?.(option);
  };
  return (
    <Labelled label={label} hint={hint} error={error}>
      <ChoiceChips {...{ label, options, labelOf, value }} onChange={choose} />
    </Labelled>
  );
}
