import {ScrollView, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {AREAS} from '../../../constants/areas';
import type {Period} from '../../../lib/budget';
import {toggled} from '../../../lib/lists';
import {AREA_KEYS, type AreaKey} from '../../../models/careItem';
import {PeriodFields} from './PeriodFields';

interface Props {
  areas: readonly AreaKey[];
  period: Period;
  onAreas(areas: readonly AreaKey[]): void;
  onPeriod(period: Period): void;
}

export function FilterCard({areas, period, onAreas, onPeriod}: Props) {
  return (
    <Card className="gap-2.5 py-4">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="group" aria-label="Areas" className="flex-row gap-1.5 px-4">
          <Chip
            role="checkbox"
            label="All areas"
            selected={areas.length === 0}
            onPress={() => onAreas([])}
          />
          {AREA_KEYS.map(areaId => (
            <Chip
              key={areaId}
              role="checkbox"
              label={AREAS[areaId].name}
              selected={areas.includes(areaId)}
              onPress={() => onAreas(toggled(areas, areaId))}
            />
          ))}
        </View>
      </ScrollView>
      <View className="px-4">
        <PeriodFields period={period} onChange={onPeriod} />
      </View>
    </Card>
  );
}
