import {useState} from 'react';
import {Button} from '../../components/Button';
import {CardList, block, section} from '../../components/CardList';
import {CheckRow} from '../../components/CheckRow';
import {Intro} from '../../components/Intro';
import {showToast} from '../../components/overlays/toast';
import {AREAS} from '../../constants/areas';
import {STARTERS, type Starter} from '../../constants/starters';
import {useOneAtATime} from '../../components/useOneAtATime';
import {useActions, useData} from '../../hooks/useStore';
import {repeatWords} from '../../lib/care/describe';
import {toggled} from '../../lib/lists';
import {comparable} from '../../lib/text';
import {countOf} from '../../lib/words';
import {AREA_KEYS} from '../../models/careItem';
import {StackScreen} from '../../navigation/components/StackScreen';
import type {ScreenProps} from '../../navigation/routes';

export function StartersScreen({route, navigation}: ScreenProps<'Starters'>) {
  const areas = route.params.areaId ? [route.params.areaId] : AREA_KEYS;
  const careItems = useData(state => state.careItems);
  const {addItems} = useActions();
  const alone = useOneAtATime();
  const [chosen, setChosen] = useState<readonly Starter[]>([]);
  const owned = new Set(
    careItems
      .filter(item => !item.archived)
      .map(item => comparable(item.title)),
  );

  async function add() {
    if ((await addItems(chosen)).ok) {
      showToast({
        text: `${countOf(chosen.length, 'item')} added, starting today`,
      });
      navigation.goBack();
    }
  }

  function draw({starter}: {id: string; starter: Starter}) {
    const added = owned.has(comparable(starter.title));
    return (
      <CheckRow
        title={starter.title}
        detail={
          added
            ? 'Already in your list'
            : `For example, ${repeatWords(starter)}`
        }
        checked={added || chosen.includes(starter)}
        disabled={added}
        onPress={() => setChosen(list => toggled(list, starter))}
      />
    );
  }

  return (
    <StackScreen
      title="Starter items"
      footer={
        <Button
          label={
            chosen.length > 0 ? `Add ${countOf(chosen.length, 'item')}` : 'Add'
          }
          disabled={chosen.length === 0}
          onPress={() => alone(add)}
        />
      }>
      <CardList
        parts={[
          block(
            'intro',
            <Intro text="Pick a few to begin with: each one starts today. The intervals are examples, not advice, and you can change them at any time." />,
          ),
          ...areas.map(areaId =>
            section({
              key: areaId,
              title: AREAS[areaId].name,
              rows: STARTERS.filter(starter => starter.areaId === areaId).map(
                starter => ({id: starter.title, starter}),
              ),
              draw,
            }),
          ),
        ]}
      />
    </StackScreen>
  );
}
