import {useMemo} from 'react';
import {View} from 'react-native';
import {addMonths, formatDay, weeksOfMonth} from '../lib/dates';
import type {Day} from '../models/fields';
import {Stepper} from './Stepper';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  /** Any day of the month on show. */
  month: Day;
  onMonthChange(month: Day): void;
  isMarked(day: Day): boolean;
  /** What a mark means, for a screen reader. */
  markName: string;
  /** Given, the days that pass it can be tapped. */
  canPick?(day: Day): boolean;
  onPick?(day: Day): void;
}

export function MonthCalendar({
  month,
  onMonthChange,
  isMarked,
  markName,
  canPick,
  onPick,
}: Props) {
  const weeks = useMemo(() => weeksOfMonth(month), [month]);

  function drawDay(day: Day) {
    const marked = isMarked(day);
    const date = formatDay(day, 'D MMMM YYYY');
    const label = marked ? `${date}, ${markName}` : date;
    const plain = !canPick || canPick(day) ? 'ink' : 'muted';
    const circle = (
      <View
        className={`h-8 w-8 items-center justify-center rounded-full ${
          marked ? 'bg-accent' : 'bg-card'
        }`}>
        <Text
          variant="small"
          tone={marked ? 'onAccent' : plain}
          maxFontSizeMultiplier={1.4}>
          {Number(day.slice(8))}
        </Text>
      </View>
    );
    return canPick ? (
      <Touchable
        aria-label={label}
        disabled={!canPick(day)}
        className="h-11 items-center justify-center rounded-full"
        onPress={() => onPick?.(day)}>
        {circle}
      </Touchable>
    ) : (
      <View
        accessible
        role="img"
        aria-label={label}
        className="items-center py-px">
        {circle}
      </View>
    );
  }

  return (
    <View>
      <Stepper
        unit="month"
        label={formatDay(month, 'MMMM YYYY')}
        onStep={step => onMonthChange(addMonths(month, step))}
      />
      <View aria-hidden className="flex-row pb-1">
        {weeks[0]!.map(day => (
          <Text
            key={day}
            variant="caption"
            tone="muted"
            className="flex-1 text-center">
            {formatDay(day, 'dd')[0]}
          </Text>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} className="flex-row">
          {week.map(day => (
            <View key={day} className="flex-1">
              {day.startsWith(month.slice(0, 7)) && drawDay(day)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
