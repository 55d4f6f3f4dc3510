import {View} from 'react-native';
import {Bar} from '../../../components/Bar';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {summarisePlan} from '../../../lib/events/plan';
import {yen} from '../../../lib/words';
import type {CareItem} from '../../../models/careItem';

function Total({label, value}: {label: string; value: string | number}) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${value}`}
      className="grow">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="figure">{value}</Text>
    </View>
  );
}

export function PlanTotals({items}: {items: readonly CareItem[]}) {
  const {total, undecided, ready, count} = summarisePlan(items);
  return (
    <Card>
      <View className="flex-row flex-wrap gap-x-3 gap-y-2">
        <Total label="Event total" value={yen(total)} />
        <Total label="Undecided" value={undecided} />
        <Total label="Ready" value={`${ready} of ${count}`} />
      </View>
      <Bar label="Preparation" progress={ready / count} />
    </Card>
  );
}
