import {Button} from '../../components/Button';
import {block} from '../../components/CardList';
import {SectionTitle} from '../../components/SectionTitle';
import {Pencil} from '../../constants/icons';
import {useData} from '../../hooks/useStore';
import {findById} from '../../lib/data';
import {StackScreen} from '../../navigation/components/StackScreen';
import type {ScreenProps} from '../../navigation/routes';
import {CycleCard} from './components/CycleCard';
import {HistoryList} from './components/HistoryList';
import {ItemFacts} from './components/ItemFacts';
import {ItemFooter} from './components/ItemFooter';

export function ItemScreen({route, navigation}: ScreenProps<'Item'>) {
  const {itemId} = route.params;
  const item = useData(state => findById(state.careItems, itemId));
  if (!item) {
    return <StackScreen title="Deleted care item" />;
  }

  return (
    <StackScreen
      title={item.title}
      action={
        <Button
          small
          look="tonal"
          label="Edit"
          icon={Pencil}
          onPress={() => navigation.navigate('ItemEditor', {itemId})}
        />
      }
      footer={<ItemFooter item={item} />}>
      <HistoryList
        itemId={itemId}
        above={[
          block('cycle', <CycleCard item={item} />),
          block(
            'facts',
            (item.content || item.notes) && <ItemFacts item={item} />,
          ),
          block('history', <SectionTitle title="History" />),
        ]}
      />
    </StackScreen>
  );
}
