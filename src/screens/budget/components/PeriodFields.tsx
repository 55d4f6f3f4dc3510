import {Columns} from '../../../components/Columns';
import {DayField} from '../../../components/fields/DayField';
import {useToday} from '../../../hooks/useStore';
import type {Period} from '../../../lib/budget';
import {laterOf} from '../../../lib/dates';

/** Either end may be picked first: the other moves along if it is overtaken. */
export function PeriodFields({
  period: {start, end},
  onChange,
}: {
  period: Period;
  onChange(period: Period): void;
}) {
  const today = useToday();
  return (
    <Columns>
      <DayField
        label="Start"
        value={start}
        today={today}
        onChange={day => onChange({start: day, end: laterOf(day, end)})}
      />
      <DayField
        label="End"
        value={end}
        today={today}
        onChange={day => onChange({start: day < start ? day : start, end: day})}
      />
    </Columns>
  );
}
