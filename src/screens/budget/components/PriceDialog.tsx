import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {FormDialog} from '../../../components/overlays/FormDialog';
import {useActions} from '../../../hooks/useStore';
import {priceFormSchema, type CareItem} from '../../../models/careItem';
import {PriceField} from '../../itemEditor/components/PriceField';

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
      <PriceField control={form.control} name="priceYen" autoFocus />
    </FormDialog>
  );
}
