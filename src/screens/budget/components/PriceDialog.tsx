import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {TextField} from '../../../components/fields/TextField';
import {FormDialog} from '../../../components/overlays/FormDialog';
import {useActions} from '../../../hooks/useStore';
import {priceFormSchema, type CareItem} from '../../../models/careItem';
import {priceFieldProps} from '../../itemEditor/components/PriceFields';

export function PriceDialog({
  item,
  onClose,
}: {
  item: CareItem;
  onClose(): void;
}) {
  const {setPrice} = useActions();
  const form = useForm({
    resolver: zodResolver(priceFormSchema),
    defaultValues: {priceYen: String(item.priceYen ?? '')},
  });
  return (
    <FormDialog
      title={item.title}
      form={form}
      onSubmit={async ({priceYen}) =>
        (await setPrice(item.id, priceYen)).ok && onClose()
      }
      onDismiss={onClose}>
      <TextField
        control={form.control}
        autoFocus
        {...priceFieldProps(() =>
          form.setValue('priceYen', '0', {shouldValidate: true}),
        )}
      />
    </FormDialog>
  );
}
