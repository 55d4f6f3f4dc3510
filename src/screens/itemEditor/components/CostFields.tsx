import {useController} from 'react-hook-form';
import {SwitchRow} from '../../../components/SwitchRow';
import type {ItemFormProps} from '../useItemForm';
import {PriceField} from './PriceField';

export function CostFields({form: {control}}: ItemFormProps) {
  const undecided = useController({control, name: 'priceUndecided'}).field;
  return (
    <>
      <PriceField
        control={control}
        name="priceYen"
        onFree={() => undecided.onChange(false)}
      />
      <SwitchRow
        label="Price undecided"
        hint="Left out of totals for now"
        value={undecided.value}
        onChange={undecided.onChange}
      />
    </>
  );
}
