import {useMemo} from 'react';
import {View} from 'react-native';
import {Columns} from '../../components/Columns';
import {Scroll} from '../../components/Screen';
import {SectionTitle} from '../../components/SectionTitle';
import {useCare, useToday} from '../../hooks/useStore';
import {countByArea} from '../../lib/care/standing';
import {sumOf} from '../../lib/lists';
import {countOf} from '../../lib/words';
import {AREA_KEYS} from '../../models/careItem';
import {TabScreen} from '../../navigation/components/TabScreen';
import {AddItemButton} from '../care/components/AddItemButton';
import {AreaTile} from './components/AreaTile';
import {Shortcuts} from './components/Shortcuts';

const PAIRS = AREA_KEYS.flatMap((_, i) =>
  i % 2 ? [] : [AREA_KEYS.slice(i, i + 2)],
);

export function BodyScreen() {
  const today = useToday();
  const care = useCare();
  const counts = useMemo(() => countByArea(care, today), [care, today]);
  const total = sumOf(Object.values(counts), area => area.items);

  return (
    <TabScreen
      title="Body"
      subtitle={`${
        total > 0 ? countOf(total, 'care item') : 'Your care'
      }, head to toe`}
      action={<AddItemButton />}>
      <Scroll>
        <Shortcuts />
        <SectionTitle title="Areas" />
        <View className="gap-2">
          {PAIRS.map(pair => (
            <Columns key={pair[0]}>
              {pair.map(areaId => (
                <AreaTile key={areaId} areaId={areaId} {...counts[areaId]} />
              ))}
            </Columns>
          ))}
        </View>
      </Scroll>
    </TabScreen>
  );
}
