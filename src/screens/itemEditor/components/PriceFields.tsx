import {useController} from 'react-hook-form';
import {TextField} from '../../../components/fields/TextField';
import {SwitchRow} from '../../../components/SwitchRow';
import {TextButton} from '../../../components/TextButton';
import type {ItemFormProps} from '../useItemForm';

/** Makes a TextField the price field, with its one-tap "Free". */
export const priceFieldProps = (onFree: () => void) =>
  ({
    name: 'priceYen',
    label: 'Price (¥)',
    placeholder: 'Optional',
    inputMode: 'numeric',
    trailing: <TextButton label="Free" onPress={onFree} />,
  } as const);

export function PriceFields({form: {control, setValue}}: ItemFormProps) {
  const undecided = useController({control, name: 'priceUndecided'}).field;

  function makeFree() {
    setValue('priceYen', '0', {shouldDirty: true, shouldValidate: true});
    undecided.onChange(false);
  }

  return (
    <>
      <TextField control={control} {...priceFieldProps(makeFree)} />
      <SwitchRow
        label="Price undecided"
        hint="Left out of totals for now"
        value={undecided.value}
        onChange={undecided.onChange}
      />
    </>
  );
}
