import dayjs from 'dayjs';
import {useState} from 'react';
import {MonthCalendar} from '../../src/components/MonthCalendar';
import {Dialog} from '../../src/components/overlays/Dialog';
import {Stepper} from '../../src/components/Stepper';
import {Text} from '../../src/components/Text';
import type {PickerProps} from '../../src/services/picker';

/** In place of the system's date and time pickers, which a browser lacks. */
export function Picker({mode, title, value, min, max, onClose}: PickerProps) {
  const [draft, setDraft] = useState(value);
  const [month, setMonth] = useState(value);
  const addMinutes = (minutes: number) =>
    setDraft(
      dayjs(`2001-01-15T${draft}`).add(minutes, 'minute').format('HH:mm'),
    );

  return (
    <Dialog
      title={title}
      accept="Done"
      onAccept={() => onClose(draft)}
      onDismiss={onClose}>
      {mode === 'date' ? (
        <MonthCalendar
          month={month}
          onMonthChange={setMonth}
          isMarked={day => day === draft}
          markName="selected"
          canPick={day => day >= (min ?? day) && day <= (max ?? day)}
          onPick={setDraft}
        />
      ) : (
        <>
          <Text variant="hero" className="text-center">
            {draft}
          </Text>
          <Stepper
            unit="hour"
            label="Hour"
            onStep={step => addMinutes(60 * step)}
          />
          <Stepper
            unit="five minutes"
            label="Minutes"
            onStep={step => addMinutes(5 * step)}
          />
        </>
      )}
    </Dialog>
  );
}
