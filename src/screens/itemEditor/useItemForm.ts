import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useToday} from '../../hooks/useStore';
import {blankDetails} from '../../lib/care/items';
import {
  careItemFormSchema,
  type AreaKey,
  type CareItem,
  type ItemDetails,
  type ItemForm,
} from '../../models/careItem';

const toForm = (details: ItemDetails): ItemForm => ({
  ...details,
  priceYen: String(details.priceYen ?? ''),
  intervalDays: String(details.intervalDays ?? ''),
  lastDone: null,
});

export function useItemForm(
  item: CareItem | undefined,
  areaId: AreaKey = 'hair',
) {
  const today = useToday();
  const [blank] = useState<ItemDetails>({
    ...blankDetails(today),
    areaId,
    kind: areaId === 'wholeBody' ? 'exercise' : 'home',
  });
  const form = useForm({
    resolver: zodResolver(careItemFormSchema),
    // History can change the item under the open form. Untouched fields follow.
    values: toForm(item ?? blank),
    resetOptions: {keepDirtyValues: true},
  });
  return {form, unsaved: Object.keys(form.formState.dirtyFields).length > 0};
}

export type ItemFormProps = Pick<ReturnType<typeof useItemForm>, 'form'>;
