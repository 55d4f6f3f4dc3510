import {memo} from 'react';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {formatDay} from '../../../lib/dates';
import {longDay} from '../../../lib/words';
import type {Day} from '../../../models/fields';

const LOOKS = {
  selected: {ground: 'bg-accent', tone: 'onAccent'},
  today: {ground: 'bg-tint', tone: 'accent'},
  other: {ground: 'bg-page', tone: 'ink'},
} as const;

interface Props {
  day: Day;
  today: Day;
  done: number;
  expected: number;
  selected: boolean;
  onSelect(day: Day): void;
}

export const WeekDay = memo(
  ({day, today, done, expected, selected, onSelect}: Props) => {
    const unselected = day === today ? LOOKS.today : LOOKS.other;
    const {ground, tone} = selected ? LOOKS.selected : unselected;
    const pastDot = done > 0 ? 'bg-good' : 'bg-card';
    const label = [
      longDay(day, today),
      done && `${done} done`,
      expected && `${expected} expected`,
    ];
    return (
      <Touchable
        role="radio"
        aria-checked={selected}
        aria-label={label.filter(Boolean).join(', ')}
        className="flex-1 items-center gap-1 rounded-control py-1"
        onPress={() => onSelect(day)}>
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.4}>
          {formatDay(day, 'dd')[0]}
        </Text>
        <View
          className={`h-[38px] w-[38px] items-center justify-center rounded-full ${ground}`}>
          <Text variant="label" tone={tone} maxFontSizeMultiplier={1.4}>
            {formatDay(day, 'D')}
          </Text>
        </View>
        <View
          className={`h-1.5 w-1.5 rounded-full ${
            expected > 0 ? 'bg-accent' : pastDot
          }`}
        />
      </Touchable>
    );
  },
);
