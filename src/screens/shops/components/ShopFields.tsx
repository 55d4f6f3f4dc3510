import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {TextField} from '../../../components/fields/TextField';
import {shopFormSchema, type Shop} from '../../../models/shop';

export const useShopForm = (shop?: Shop) =>
  useForm({
    resolver: zodResolver(shopFormSchema),
    defaultValues: {
      name: shop?.name ?? '',
      phone: shop?.phone ?? '',
      bookingUrl: shop?.bookingUrl ?? '',
      note: shop?.note ?? '',
    },
  });

export type ShopFormProps = {form: ReturnType<typeof useShopForm>};

export function ShopFields({form: {control}}: ShopFormProps) {
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="phone"
        label="Phone"
        placeholder="Optional"
        inputMode="tel"
      />
      <TextField
        control={control}
        name="bookingUrl"
        label="Booking URL"
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="note"
        label="Note"
        hint="Only for you. It never goes into a message."
        multiline
      />
    </>
  );
}
