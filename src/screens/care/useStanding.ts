import {useData, useToday} from '../../hooks/useStore';
import {lastDoneOf} from '../../lib/care/history';
import {standingOf} from '../../lib/care/standing';
import {findById} from '../../lib/data';
import type {CareItem} from '../../models/careItem';

/** All that is shown about one item. Other items' changes do not redraw it. */
export function useStanding(item: CareItem) {
  const today = useToday();
  const lastDone = useData(state => lastDoneOf(state.history, item.id));
  const shop = useData(state => findById(state.shops, item.shopId));
  return {...standingOf(item, lastDone, today), shop, today};
}
