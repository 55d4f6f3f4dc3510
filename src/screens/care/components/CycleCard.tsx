import {View} from 'react-native';
import {Divider} from 'react-native-paper';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Ring} from '../../../components/Ring';
import {Text} from '../../../components/Text';
import {AREAS} from '../../../constants/areas';
import {useActions, useData} from '../../../hooks/useStore';
import {canAdoptRhythm, intervalOf, rhythmOf} from '../../../lib/care/cycle';
import {
  dueHeadline,
  priceWords,
  routineWords,
} from '../../../lib/care/describe';
import {logsOf} from '../../../lib/care/history';
import {daysBetween} from '../../../lib/dates';
import {countOf, dotted} from '../../../lib/words';
import type {CareItem} from '../../../models/careItem';
import {useStanding} from '../useStanding';
import {BADGES, CycleBadge} from './CycleBadge';

function CycleRing({item}: {item: CareItem}) {
  const {badge, lastDone, today} = useStanding(item);
  const {label, tone} = BADGES[badge];
  const interval = intervalOf(item);
  if (!lastDone || !interval || item.archived) {
    return (
      <Ring
        size={96}
        tone={tone}
        label={label}
        progress={badge === 'done' ? 1 : 0}>
        <Icon glyph={AREAS[item.areaId].icon} size={32} />
      </Ring>
    );
  }
  const elapsed = Math.max(0, daysBetween(lastDone, today));
  const outOf = `of ${countOf(interval, 'day')}`;
  return (
    <Ring
      size={96}
      tone={tone}
      label={`${elapsed} ${outOf} since last done`}
      progress={elapsed / interval}>
      <Text variant="figure">{elapsed}</Text>
      <Text variant="tab" tone="muted">
        {outOf}
      </Text>
    </Ring>
  );
}

function Rhythm({item}: {item: CareItem}) {
  const rhythm = useData(state => rhythmOf(logsOf(state.history, item.id)));
  const {adoptRhythm} = useActions();
  if (!rhythm) {
    return null;
  }
  const days = countOf(rhythm, 'day');
  return (
    <>
      <Divider bold />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="small">
          You usually leave <Text variant="strong">{days}</Text>
        </Text>
        {canAdoptRhythm(item, rhythm) && (
          <Button
            small
            look="tonal"
            label={`Use ${days}`}
            onPress={() => adoptRhythm(item.id, rhythm)}
          />
        )}
      </View>
    </>
  );
}

export function CycleCard({item}: {item: CareItem}) {
  const standing = useStanding(item);
  const {badge, shop, today} = standing;
  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-4">
        <CycleRing item={item} />
        <View className="flex-1 basis-36 items-start gap-1">
          {(!item.archived || badge === 'done') && <CycleBadge badge={badge} />}
          <Text variant="title">{dueHeadline(standing, today)}</Text>
          <Text variant="caption" tone="muted">
            {dotted(
              routineWords(item, shop?.name),
              priceWords(item, 'price undecided'),
            )}
          </Text>
          <Text variant="caption" tone="muted">
            A guide, not advice
          </Text>
        </View>
      </View>
      <Rhythm item={item} />
    </Card>
  );
}
