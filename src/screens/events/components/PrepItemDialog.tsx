import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {TextField} from '../../../components/fields/TextField';
import {FormDialog} from '../../../components/overlays/FormDialog';
import type {Close} from '../../../components/overlays/OverlayHost';
import {prepItemFormSchema, type ItemDetails} from '../../../models/careItem';
import {AreaField} from '../../itemEditor/components/AreaField';
import {priceFieldProps} from '../../itemEditor/components/PriceFields';
import {ShopField} from '../../shops/components/ShopField';

/** The few fields that a one-off piece of preparation needs. */
export function PrepItemDialog({
  onClose,
}: {
  onClose: Close<Partial<ItemDetails>>;
}) {
  const form = useForm({
    resolver: zodResolver(prepItemFormSchema),
    defaultValues: {title: '', areaId: 'hair', shopId: null, priceYen: ''},
  });
  const {control} = form;
  const area = useController({control, name: 'areaId'}).field;
  const shop = useController({control, name: 'shopId'}).field;

  return (
    <FormDialog
      title="New item for this event"
      accept="Add"
      form={form}
      onSubmit={details =>
        onClose({...details, kind: details.shopId ? 'shop' : 'home'})
      }
      onDismiss={onClose}>
      <TextField control={control} name="title" label="Title" autoFocus />
      <AreaField value={area.value} onChange={area.onChange} />
      <ShopField value={shop.value} onChange={shop.onChange} />
      <TextField
        control={control}
        {...priceFieldProps(() =>
          form.setValue('priceYen', '0', {shouldValidate: true}),
        )}
      />
    </FormDialog>
  );
}
