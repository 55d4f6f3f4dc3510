import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {block, section} from '../../../components/CardList';
import {EmptyState} from '../../../components/EmptyState';
import {SectionTitle} from '../../../components/SectionTitle';
import {Calendar} from '../../../constants/icons';
import {routineWords} from '../../../lib/care/describe';
import type {DayPlan} from '../../../lib/care/week';
import {shortDay} from '../../../lib/words';
import type {CareItem} from '../../../models/careItem';
import type {Day} from '../../../models/fields';
import {ItemLink} from '../../care/components/ItemLink';
import {useStanding} from '../../care/useStanding';

const PAST = {
  heading: 'Done',
  title: 'Nothing recorded',
  text: 'To add something, open it and choose Done on another day.',
};
const FUTURE = {
  heading: 'Expected',
  title: 'Nothing expected',
  text: 'This day is free so far.',
};

function PlainRow({item}: {item: CareItem}) {
  const {shop} = useStanding(item);
  return (
    <ItemLink item={item} detail={routineWords(item, shop?.name)} chevron />
  );
}

/** The list under the week strip for any day but today. It only shows. */
export function otherDayParts(
  {day, done, expected}: DayPlan,
  today: Day,
  onBack: () => void,
) {
  const {heading, ...empty} = day < today ? PAST : FUTURE;
  const rows = day < today ? done : expected;
  return [
    block(
      'day',
      <View className="flex-row flex-wrap items-center justify-between gap-y-2">
        <SectionTitle title={`${heading} ${shortDay(day, today)}`} />
        <Button small look="card" label="Back to today" onPress={onBack} />
      </View>,
    ),
    block(
      'none',
      rows.length === 0 && <EmptyState icon={Calendar} {...empty} />,
    ),
    section({key: 'plan', rows, draw: item => <PlainRow item={item} />}),
  ];
}
