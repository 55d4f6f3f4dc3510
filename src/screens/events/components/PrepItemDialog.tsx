import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {TextField} from '../../../components/fields/TextField';
import {FormDialog} from '../../../components/overlays/FormDialog';
import {prepItemFormSchema, type ItemDetails} from '../../../models/careItem';
import {AreaField} from '../../itemEditor/components/AreaField';
import {PriceField} from '../../itemEditor/components/PriceField';
import {ShopField} from '../../shops/components/ShopField';

interface Props {
  /** Resolves to false when the write fails, which keeps the dialog open. */
  onSave(details: Partial<ItemDetails>): Promise<boolean>;
  onClose(): void;
}

/** A short form that creates a once item for an event. */
export function PrepItemDialog({onSave, onClose}: Props) {
  const form = useForm({
    resolver: zodResolver(prepItemFormSchema),
    defaultValues: {title: '', areaId: 'hair', shopId: null, priceYen: ''},
  });
  const {control} = form;
  const area = useController({control, name: 'areaId'}).field;
  const shop = useController({control, name: 'shopId'}).field;

  async function saveItem(details: Partial<ItemDetails>) {
    if (await onSave({...details, kind: details.shopId ? 'shop' : 'home'})) {
      onClose();
    }
  }

  return (
    <FormDialog
      title="New item for this event"
      accept="Add"
      form={form}
      onSubmit={saveItem}
      onDismiss={onClose}>
      <TextField control={control} name="title" label="Title" autoFocus />
      <AreaField value={area.value} onChange={area.onChange} />
      <ShopField value={shop.value} onChange={shop.onChange} />
      <PriceField control={control} name="priceYen" />
    </FormDialog>
  );
}
