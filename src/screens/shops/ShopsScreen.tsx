import {Button} from '../../components/Button';
import {CardList, block, section} from '../../components/CardList';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {IconTile} from '../../components/IconTile';
import {Row} from '../../components/Row';
import {Plus, Store} from '../../constants/icons';
import {useParts} from '../../hooks/useStore';
import {byName} from '../../lib/lists';
import {countOf, dotted} from '../../lib/words';
import type {Shop} from '../../models/shop';
import {StackScreen} from '../../navigation/components/StackScreen';
import type {ScreenProps} from '../../navigation/routes';

export function ShopsScreen({navigation}: ScreenProps<'Shops'>) {
  const {shops, careItems} = useParts('shops', 'careItems');
  const add = () => navigation.navigate('ShopEditor', {});

  function draw(shop: Shop) {
    const items = careItems.filter(
      item => item.shopId === shop.id && !item.archived,
    );
    return (
      <Row
        title={shop.name}
        detail={dotted(countOf(items.length, 'care item'), shop.phone)}
        leading={<IconTile glyph={Store} />}
        chevron
        onPress={() => navigation.navigate('ShopEditor', {shopId: shop.id})}
      />
    );
  }

  return (
    <StackScreen
      title="Shops"
      action={
        <IconButton
          label="Add a shop"
          icon={Plus}
          look="filled"
          onPress={add}
        />
      }>
      <CardList
        parts={[
          block(
            'empty',
            shops.length === 0 && (
              <EmptyState
                icon={Store}
                title="No shops yet"
                text="Keep the number and booking page of your salon, clinic or gym to hand. Kempt drafts the message, and you send it.">
                <Button label="Add your first shop" onPress={add} />
              </EmptyState>
            ),
          ),
          section({key: 'shops', rows: byName(shops), draw}),
        ]}
      />
    </StackScreen>
  );
}
