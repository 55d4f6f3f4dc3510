import {useController} from 'react-hook-form';
import {Card} from '../../../components/Card';
import {TextField} from '../../../components/fields/TextField';
import {Segmented} from '../../../components/Segmented';
import type {ItemFormProps} from '../useItemForm';
import {AreaField} from './AreaField';

const KINDS = {home: 'Home care', shop: 'Shop', exercise: 'Exercise'};

export function WhatFields({form: {control}}: ItemFormProps) {
  const area = useController({control, name: 'areaId'}).field;
  const kind = useController({control, name: 'kind'}).field;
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
    </Card>
  );
}
