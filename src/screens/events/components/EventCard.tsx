import {View} from 'react-native';
import {Bar} from '../../../components/Bar';
import {Icon} from '../../../components/Icon';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {ChevronRight, Lock} from '../../../constants/icons';
import {useToday} from '../../../hooks/useStore';
import {formatDay} from '../../../lib/dates';
import {isFinished, prepDateOf} from '../../../lib/events/status';
import {
  capitalise,
  dotted,
  relativeDay,
  shortDay,
  yen,
} from '../../../lib/words';
import type {Event} from '../../../models/event';
import {useStack} from '../../../navigation/routes';
import {usePlanSummary} from '../usePlanSummary';

export function EventCard({event, locked}: {event: Event; locked: boolean}) {
  const stack = useStack();
  const today = useToday();
  const {total, undecided, ready, count} = usePlanSummary(event.id);
  const finished = isFinished(event, today);

  return (
    <Touchable
      className="gap-2.5 rounded-card bg-card p-4"
      onPress={() => stack.navigate('EventEditor', {eventId: event.id})}>
      {/* Reversed, so that a screen reader meets the name before the date. */}
      <View className="flex-row-reverse items-center gap-3">
        <Icon glyph={locked ? Lock : ChevronRight} tone="muted" size={18} />
        <View className="flex-1 gap-0.5">
          <Text variant="title">{event.name}</Text>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            {finished && <Tag label="Finished" tone="good" />}
            {locked && <Tag label="Locked" tone="muted" />}
            <Text variant="caption" tone="muted" className="shrink">
              {finished
                ? shortDay(event.eventDate, today)
                : dotted(
                    capitalise(relativeDay(event.eventDate, today)),
                    `prep date ${shortDay(prepDateOf(event), today)}`,
                  )}
            </Text>
          </View>
        </View>
        <View className="min-w-[54px] items-center rounded-control bg-tint px-2 py-1.5">
          <Text variant="tag" tone="accent" className="uppercase">
            {formatDay(event.eventDate, 'MMM')}
          </Text>
          <Text variant="figure" tone="accent">
            {formatDay(event.eventDate, 'D')}
          </Text>
        </View>
      </View>
      <Bar label="Preparation" progress={count && ready / count} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" tone="muted">
          {count > 0 ? `${ready} of ${count} ready` : 'Nothing to prepare yet'}
        </Text>
        {count > 0 && (
          <Text variant="caption" tone="muted">
            {dotted(yen(total), undecided > 0 && `${undecided} undecided`)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
