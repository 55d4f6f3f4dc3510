import {useEffect, useRef} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {Card} from '../../../components/Card';
import {Chip, ChipGroup} from '../../../components/Chip';
import {Columns} from '../../../components/Columns';
import {DayField} from '../../../components/fields/DayField';
import {TextField} from '../../../components/fields/TextField';
import {SwitchRow} from '../../../components/SwitchRow';
import {useToday} from '../../../hooks/useStore';
import {nextAfter} from '../../../lib/care/cycle';
import {typedInterval, type Repeat} from '../../../models/careItem';
import type {Day} from '../../../models/fields';
import type {ItemFormProps} from '../useItemForm';
import {EventField} from './EventField';

const REPEATS: Record<Repeat, string> = {
  once: 'Once',
  daily: 'Daily',
  weekly: 'Weekly',
  monthly: 'Monthly',
  everyNDays: 'Every N days',
};

interface Props extends ItemFormProps {
  isNew: boolean;
  archived: boolean;
}

export function WhenFields({form, isNew, archived}: Props) {
  const {control, setValue} = form;
  const today = useToday();
  const repeat = useController({control, name: 'repeat'}).field;
  const lastDone = useController({control, name: 'lastDone'}).field;
  const nextDate = useController({control, name: 'nextDate'}).field;
  const locked = useController({control, name: 'dateLocked'}).field;
  const intervalDays =
    typedInterval.safeParse(useWatch({control, name: 'intervalDays'})).data ??
    null;

  // "Last done" proposes the next date, until the user chooses one themselves.
  const chosenByHand = useRef(!isNew);
  const proposal =
    lastDone.value &&
    nextAfter({repeat: repeat.value, intervalDays}, lastDone.value);
  useEffect(() => {
    if (!chosenByHand.current) {
      setValue('nextDate', proposal ?? today);
    }
  }, [proposal, today, setValue]);
  function chooseNextDate(day: Day | null) {
    chosenByHand.current = true;
    nextDate.onChange(day);
  }

  return (
    <Card>
      <ChipGroup role="radiogroup" label="Repeat">
        {Object.entries(REPEATS).map(([value, label]) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            selected={repeat.value === value}
            onPress={() => repeat.onChange(value)}
          />
        ))}
      </ChipGroup>
      {(isNew ? repeat.value !== 'once' : repeat.value === 'everyNDays') && (
        <Columns>
          {repeat.value === 'everyNDays' && (
            <TextField
              control={control}
              name="intervalDays"
              label="Interval days"
              inputMode="numeric"
            />
          )}
          {isNew && (
            <DayField
              label="Last done"
              placeholder="Optional"
              value={lastDone.value}
              today={today}
              max={today}
              onChange={lastDone.onChange}
              onClear={() => lastDone.onChange(null)}
            />
          )}
        </Columns>
      )}
      <DayField
        label="Next date"
        placeholder={archived ? 'None while archived' : 'No date'}
        value={nextDate.value}
        today={today}
        disabled={archived}
        onChange={chooseNextDate}
        onClear={() => chooseNextDate(null)}
      />
      <SwitchRow
        label="Date locked"
        hint="Booked: stays put when its event moves"
        value={locked.value}
        onChange={locked.onChange}
      />
      <EventField form={form} />
    </Card>
  );
}
