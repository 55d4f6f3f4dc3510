import {useController} from 'react-hook-form';
import {SelectField} from '../../../components/fields/SelectField';
import {useOverlays} from '../../../components/overlays/useOverlays';
import {CalendarHeart} from '../../../constants/icons';
import {useParts} from '../../../hooks/useStore';
import {findById} from '../../../lib/data';
import {isEditable, upcomingEvents} from '../../../lib/events/status';
import {shortDay} from '../../../lib/words';
import type {ItemFormProps} from '../useItemForm';

export function EventField({form: {control}}: ItemFormProps) {
  const {value, onChange} = useController({control, name: 'eventId'}).field;
  const context = useParts('events', 'settings', 'today');
  const {events, today} = context;
  const {choose, tell} = useOverlays();

  async function pick() {
    const options = upcomingEvents(events, today)
      .filter(event => isEditable(context, event))
      .map(event => ({
        value: event.id,
        label: event.name,
        detail: shortDay(event.eventDate, today),
        icon: CalendarHeart,
      }));
    if (options.length === 0) {
      return tell(
        'No event ahead',
        'Add one in the Events tab, then link care to it.',
      );
    }
    onChange(
      (await choose({title: 'Event link', options, selected: value})) ?? value,
    );
  }

  return (
    <SelectField
      label="Event link"
      value={findById(events, value)?.name}
      onPress={pick}
      onClear={() => onChange(null)}
    />
  );
}
