import {Chip} from '../../../components/Chip';
import {useOverlays} from '../../../components/overlays/useOverlays';
import {
  Calendar,
  Clock,
  Moon,
  Plus,
  Sun,
  Sunrise,
  Trash2,
} from '../../../constants/icons';
import {useToday} from '../../../hooks/useStore';
import {addDays, laterOf} from '../../../lib/dates';
import {
  MOST_DATES,
  TIMES_OF_DAY,
  type PreferredDate,
} from '../../../lib/messages/template';
import {capitalise, longDay, shortDay} from '../../../lib/words';

const TIME_ICONS = {morning: Sunrise, afternoon: Sun, evening: Moon};

interface Props {
  dates: readonly PreferredDate[];
  onChange(dates: readonly PreferredDate[]): void;
}

export function DateChips({dates, onChange}: Props) {
  const today = useToday();
  const {menu, pick} = useOverlays();
  const labelOf = ({day, time}: PreferredDate) =>
    shortDay(day, today) + (time ? `, ${time}` : '');

  /** Sets or removes the date in one place. The same choice twice counts once. */
  function put(place: number, ...date: PreferredDate[]) {
    const next = [...dates.slice(0, place), ...date, ...dates.slice(place + 1)];
    onChange([...new Map(next.map(each => [labelOf(each), each])).values()]);
  }

  async function pickDay(place: number, date: PreferredDate) {
    const day = await pick({
      mode: 'date',
      title: 'Preferred date',
      value: laterOf(today, date.day),
      min: today,
    });
    if (day) {
      put(place, {...date, day});
    }
  }

  const edit = (date: PreferredDate, place: number) =>
    menu({
      title: longDay(date.day, today),
      options: [
        {
          label: 'Any time',
          icon: Clock,
          value: () => put(place, {day: date.day}),
        },
        ...TIMES_OF_DAY.map(time => ({
          label: capitalise(time),
          icon: TIME_ICONS[time],
          value: () => put(place, {...date, time}),
        })),
        {
          label: 'Change the day',
          icon: Calendar,
          value: () => pickDay(place, date),
        },
        {label: 'Remove this date', icon: Trash2, value: () => put(place)},
      ],
    });

  return (
    <>
      {dates.map((date, place) => (
        <Chip
          key={labelOf(date)}
          selected
          label={labelOf(date)}
          onPress={() => edit(date, place)}
        />
      ))}
      {dates.length < MOST_DATES && (
        <Chip
          label="Add a date"
          icon={Plus}
          onPress={() =>
            pickDay(dates.length, {day: addDays(dates.at(-1)?.day ?? today, 1)})
          }
        />
      )}
    </>
  );
}
