import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Ring} from '../../../components/Ring';
import {Stepper} from '../../../components/Stepper';
import {Text} from '../../../components/Text';
import {useLargeText} from '../../../components/useRoom';
import {Sun} from '../../../constants/icons';
import type {DayPlan} from '../../../lib/care/week';
import {addDays} from '../../../lib/dates';
import {countOf} from '../../../lib/words';
import type {Day} from '../../../models/fields';
import {WeekDay} from './WeekDay';

interface Props {
  done: number;
  toGo: number;
  exerciseDays: number;
  week: DayPlan[];
  today: Day;
  selected: Day;
  onSelect(day: Day): void;
}

export function ProgressCard({
  done,
  toGo,
  exerciseDays,
  week,
  today,
  selected,
  onSelect,
}: Props) {
  const isLargeText = useLargeText();
  const total = done + toGo;
  const whenClear = done > 0 ? 'All done today' : 'A clear day';
  return (
    <Card className="gap-1.5 px-2 pb-2 pt-3">
      <View className="flex-row flex-wrap items-center justify-end pl-2">
        <Ring
          size={60}
          progress={total && done / total}
          label={`${done} of ${total} done today`}>
          {total > 0 ? (
            <Text
              variant={total < 10 ? 'label' : 'tag'}>{`${done}/${total}`}</Text>
          ) : (
            <Icon glyph={Sun} />
          )}
        </Ring>
        <View
          className={`flex-1 pl-3 ${isLargeText ? 'basis-48' : 'basis-28'}`}>
          <Text variant="title">
            {toGo > 0 ? `${toGo} to go today` : whenClear}
          </Text>
          {exerciseDays > 0 && (
            <Text variant="caption" tone="muted">{`Exercise on ${countOf(
              exerciseDays,
              'day',
            )} this week`}</Text>
          )}
        </View>
        <Stepper
          unit="week"
          onStep={step => onSelect(addDays(selected, 7 * step))}
        />
      </View>
      <View className="flex-row">
        {week.map(plan => (
          <WeekDay
            key={plan.day}
            day={plan.day}
            today={today}
            done={plan.done.length}
            expected={plan.expected.length}
            selected={plan.day === selected}
            onSelect={onSelect}
          />
        ))}
      </View>
    </Card>
  );
}
