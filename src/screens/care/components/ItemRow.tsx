import {memo} from 'react';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {
  dueWords,
  lastDoneWords,
  priceWords,
  routineWords,
} from '../../../lib/care/describe';
import {priceOf} from '../../../lib/care/items';
import type {CareItem} from '../../../models/careItem';
import {useStanding} from '../useStanding';
import {CycleBadge} from './CycleBadge';
import {ItemLink, type ItemLinkProps} from './ItemLink';

/** An item with its shop, its repeat, its badge and its due day. */
export function ItemRow({item, ...row}: ItemLinkProps) {
  const standing = useStanding(item);
  const {badge, lastDone, shop, today} = standing;
  return (
    <ItemLink item={item} detail={routineWords(item, shop?.name)} {...row}>
      <View className="mt-1 flex-row flex-wrap items-center gap-x-2">
        {!item.archived && <CycleBadge badge={badge} />}
        <Text variant="caption" tone="muted">
          {item.archived
            ? lastDoneWords(lastDone, today)
            : dueWords(standing, today)}
        </Text>
      </View>
    </ItemLink>
  );
}

/** A row's value: an amount stands out, and "Free" or "Undecided" does not. */
export const priceValue = (item: CareItem) =>
  priceOf(item) ? (
    <Text variant="label">{priceWords(item)}</Text>
  ) : (
    priceWords(item)
  );

const PricedRow = memo(({item}: {item: CareItem}) => (
  <ItemRow item={item} value={priceValue(item)} />
));

export const drawPricedRow = (item: CareItem) => <PricedRow item={item} />;
