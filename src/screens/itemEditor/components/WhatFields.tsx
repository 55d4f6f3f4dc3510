import {useController} from 'react-hook-form';
import {Card} from '../../../components/Card';
import {TextField} from '../../../components/fields/TextField';
import {Segmented} from '../../../components/Segmented';
import {ShopField} from '../../shops/components/ShopField';
import type {ItemFormProps} from '../useItemForm';
import {AreaField} from './AreaField';

const KINDS = {home: 'Home care', shop: 'Shop', exercise: 'Exercise'};

export function WhatFields({form: {control}}: ItemFormProps) {
  const area = useController({control, name: 'areaId'}).field;
  const kind = useController({control, name: 'kind'}).field;
  const shop = useController({control, name: 'shopId'}).field;

  function chooseShop(shopId: string | null) {
    shop.onChange(shopId);
    if (shopId && kind.value === 'home') {
      kind.onChange('shop');
    }
  }

  return (
    <Card>
      <TextField control={control} name="title" label="Title" />
      <TextField
        control={control}
        name="content"
        label="Content"
        placeholder="What it involves (optional)"
      />
      <AreaField value={area.value} onChange={area.onChange} />
      <Segmented
        label="Kind"
        options={KINDS}
        value={kind.value}
        onChange={kind.onChange}
      />
      <ShopField value={shop.value} onChange={chooseShop} />
    </Card>
  );
}
