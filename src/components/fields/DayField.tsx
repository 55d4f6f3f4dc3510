import {Calendar} from '../../constants/icons';
import {formatDay} from '../../lib/dates';
import type {Day} from '../../models/fields';
import {useOverlays} from '../overlays/useOverlays';
import {SelectField, type SelectFieldProps} from './SelectField';

interface Props extends Omit<SelectFieldProps, 'onPress' | 'icon'> {
  value: Day | null;
  today: Day;
  min?: Day;
  max?: Day;
  onChange(day: Day): void;
}

export function DayField({value, today, min, max, onChange, ...field}: Props) {
  const {pick} = useOverlays();

  async function choose() {
    const day = await pick({
      mode: 'date',
      title: field.label,
      value: value ?? today,
      min,
      max,
    });
    if (day) {
      onChange(day);
    }
  }

  // Half a row has room for the weekday or the year, not both.
  const thisYear = value?.startsWith(today.slice(0, 4));
  return (
    <SelectField
      icon={Calendar}
      placeholder="No date"
      value={value && formatDay(value, thisYear ? 'ddd D MMM' : 'D MMM YYYY')}
      onPress={choose}
      {...field}
    />
  );
}
