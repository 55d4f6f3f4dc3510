import {useController} from 'react-hook-form';
import {Card} from '../../../components/Card';
import {Columns} from '../../../components/Columns';
import {DayField} from '../../../components/fields/DayField';
import {TextField} from '../../../components/fields/TextField';
import {Notice} from '../../../components/Notice';
import {Flag} from '../../../constants/icons';
import {prepDateOf} from '../../../lib/events/status';
import {relativeDay, shortDay} from '../../../lib/words';
import type {EventEditor} from '../useEventEditor';

export function EventFields({editor}: {editor: EventEditor}) {
  const {today, timing, hasLeadDays, editable} = editor;
  const {control} = editor.form;
  const {field: date, fieldState} = useController({control, name: 'eventDate'});
  const prepDate = prepDateOf(timing);
  const prepWords = hasLeadDays
    ? `${shortDay(prepDate, today)}, ${relativeDay(prepDate, today)}`
    : 'needs its lead days';

  return (
    <Card>
      <TextField
        control={control}
        name="name"
        label="Name"
        readOnly={!editable}
      />
      <Columns>
        <DayField
          label="Event date"
          value={date.value}
          today={today}
          error={fieldState.error?.message}
          disabled={!editable}
          onChange={date.onChange}
        />
        <TextField
          control={control}
          name="prepLeadDays"
          label="Prep lead days"
          inputMode="numeric"
          readOnly={!editable}
        />
      </Columns>
      <Notice tone="accent" icon={Flag} text={`Prep date: ${prepWords}`} />
    </Card>
  );
}
