import {useController, type FieldValues} from 'react-hook-form';
import {
  TextField,
  type TextFieldProps,
} from '../../../components/fields/TextField';
import {TextButton} from '../../../components/TextButton';

interface Props<T extends FieldValues, Output>
  extends Omit<TextFieldProps<T, Output>, 'label'> {
  /** Called after the Free button sets the price to 0. */
  onFree?(): void;
}

export function PriceField<T extends FieldValues, Output>({
  onFree,
  ...fieldProps
}: Props<T, Output>) {
  const {field} = useController({
    control: fieldProps.control,
    name: fieldProps.name,
  });

  function setFree() {
    field.onChange('0');
    onFree?.();
  }

  return (
    <TextField
      label="Price (¥)"
      placeholder="Optional"
      inputMode="numeric"
      trailing={<TextButton label="Free" onPress={setFree} />}
      {...fieldProps}
    />
  );
}
