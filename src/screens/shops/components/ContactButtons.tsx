import {useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {ExternalLink, Phone} from '../../../constants/icons';
import {useHandOffs} from '../../../hooks/useHandOffs';
import {shopFormSchema} from '../../../models/shop';
import type {ShopFormProps} from './ShopFields';

/** Hands off what the form shows now, once that field passes its check. */
export function ContactButtons({form}: ShopFormProps) {
  const {call, openPage} = useHandOffs();
  const [phone, bookingUrl] = useWatch({
    control: form.control,
    name: ['phone', 'bookingUrl'],
  });

  const handOff =
    (name: 'phone' | 'bookingUrl', open: (value: string) => unknown) =>
    async () => {
      if (await form.trigger(name, {shouldFocus: true})) {
        open(shopFormSchema.shape[name].parse(form.getValues(name))!);
      }
    };

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        look="tonal"
        label="Call"
        icon={Phone}
        disabled={!phone.trim()}
        onPress={handOff('phone', call)}
      />
      <Button
        look="tonal"
        label="Open booking page"
        icon={ExternalLink}
        disabled={!bookingUrl.trim()}
        onPress={handOff('bookingUrl', openPage)}
      />
    </View>
  );
}
