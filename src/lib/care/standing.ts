import type {AreaKey, CareItem} from '../../models/careItem';
import type {Day} from '../../models/fields';
import type {Data} from '../data';
import {addDays, compareDays} from '../dates';
import {badgeOf, dueDayOf, type Badge} from './cycle';
import {lastDoneOf, logsOf, wasDoneOn} from './history';

export type Care = Pick<Data, 'careItems' | 'history'>;

/** Where an item stands in its cycle on a given day. */
export interface Standing {
  item: CareItem;
  lastDone: Day | null;
  due: Day | null;
  badge: Badge;
}

export const standingOf = (
  item: CareItem,
  lastDone: Day | null,
  today: Day,
): Standing => ({
  item,
  lastDone,
  due: dueDayOf(item, lastDone),
  badge: badgeOf(item, lastDone, today),
});

/** Active items, soonest due first and undated last. */
function activeStandings({careItems, history}: Care, today: Day): Standing[] {
  return careItems
    .filter(item => !item.archived)
    .map(item => standingOf(item, lastDoneOf(history, item.id), today))
    .sort((a, b) =>
      a.due && b.due
        ? compareDays(a.due, b.due)
        : Number(!a.due) - Number(!b.due),
    );
}

const itemsOf = (standings: Standing[]) => standings.map(({item}) => item);

/** Today's groups. An item stands in one at most. */
export function groupToday(care: Care, today: Day) {
  const doneToday = care.careItems.filter(item =>
    wasDoneOn(logsOf(care.history, item.id), today),
  );
  const done = new Set(doneToday);
  const open = activeStandings(care, today).filter(({item}) => !done.has(item));
  const weekAhead = addDays(today, 7);
  const isComingUp = ({due, badge}: Standing) =>
    !!due &&
    due > today &&
    (badge === 'dueSoon' ||
      badge === 'overdue' ||
      (badge === 'notStarted' && due <= weekAhead));
  return {
    due: itemsOf(open.filter(({due}) => due && due <= today)),
    done: doneToday.filter(item => !item.archived || item.repeat === 'once'),
    comingUp: itemsOf(open.filter(isComingUp)),
  };
}

/** A list's order: by next date, then those with no date, then the archive. */
export function groupByDate(care: Care, today: Day) {
  const active = activeStandings(care, today);
  return {
    dated: itemsOf(active.filter(({item}) => item.nextDate)),
    undated: itemsOf(active.filter(({item}) => !item.nextDate)),
    archived: care.careItems.filter(item => item.archived).reverse(),
  };
}

export function countByArea(care: Care, today: Day) {
  const counts: {[A in AreaKey]?: {items: number; overdue: number}} = {};
  for (const {item, due, badge} of activeStandings(care, today)) {
    const area = (counts[item.areaId] ??= {items: 0, overdue: 0});
    area.items += 1;
    if (badge === 'overdue' || (due && due < today)) {
      area.overdue += 1;
    }
  }
  return counts;
}
