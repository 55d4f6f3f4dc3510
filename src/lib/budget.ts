import type {Budget} from '../models/budget';
import {AREA_KEYS, type AreaKey, type CareItem} from '../models/careItem';
import type {Day} from '../models/fields';
import {expectedDays} from './care/cycle';
import {lastDoneOf, logsBetween, logsOf} from './care/history';
import {priceOf} from './care/items';
import {groupByDate, type Care} from './care/standing';
import type {Change} from './change';
import type {World} from './data';
import {endOfMonth, startOfMonth} from './dates';
import {sumOf} from './lists';

/** Both ends are inclusive. */
export interface Period {
  start: Day;
  end: Day;
}

/** One item's part in a figure. */
export interface Line {
  id: string;
  item: CareItem;
  done: number;
  toCome: number;
  amount: number;
}

export type BudgetLines = ReturnType<typeof budgetLines>;
export type Figure = keyof BudgetLines;

export const setBudget = (_: World, budget: Budget): Change => ({
  budgets: {put: [budget]},
});

export const monthOf = (day: Day): Period => ({
  start: startOfMonth(day),
  end: endOfMonth(day),
});

/** A custom period stays put. Null means that the budget follows the calendar. */
export const customPeriodOf = (budget: Budget | null): Period | null =>
  budget && budget.mode !== 'month'
    ? {start: budget.periodStart, end: budget.periodEnd}
    : null;

const isDatedIn = ({nextDate, archived}: CareItem, {start, end}: Period) =>
  !archived && !!nextDate && nextDate >= start && nextDate <= end;

export const totalOf = (lines: readonly Line[]) =>
  sumOf(lines, line => line.amount);

/** The lines behind each of the budget's figures, dearest first. */
export function budgetLines(
  {careItems, history}: Care,
  period: Period,
  today: Day,
) {
  const linesOf = (count: (item: CareItem) => [done: number, toCome: number]) =>
    careItems
      .flatMap((item): Line[] => {
        const [done, toCome] = count(item);
        const amount = (done + toCome) * (priceOf(item) ?? 0);
        return done + toCome > 0
          ? [{id: item.id, item, done, toCome, amount}]
          : [];
      })
      .sort((a, b) => b.amount - a.amount);
  const timesDone = (item: CareItem) =>
    logsBetween(logsOf(history, item.id), period.start, period.end).length;
  const timesDated = (item: CareItem) => Number(isDatedIn(item, period));
  const timesExpected = (item: CareItem) =>
    expectedDays(item, lastDoneOf(history, item.id), today, period.end).filter(
      day => day >= period.start,
    ).length;

  const inPeriod = linesOf(item => [
    item.repeat === 'once' ? 0 : timesDone(item),
    timesDated(item),
  ]);
  return {
    planned: inPeriod.filter(line => line.amount > 0),
    undecided: inPeriod.filter(line => priceOf(line.item) === null),
    // Two real costs that "planned" leaves out.
    oneOffs: linesOf(item => [
      priceOf(item) && item.repeat === 'once' ? timesDone(item) : 0,
      0,
    ]),
    laterRepeats: linesOf(item => [
      0,
      priceOf(item) ? timesExpected(item) - timesDated(item) : 0,
    ]),
  };
}

export const totalsByArea = (lines: readonly Line[]) =>
  AREA_KEYS.map(areaId => ({
    areaId,
    amount: totalOf(lines.filter(line => line.item.areaId === areaId)),
  }))
    .filter(area => area.amount > 0)
    .sort((a, b) => b.amount - a.amount);

/** The period filter's lists. No areas means all of them. */
export function gatherItems(
  {careItems, history}: Care,
  areas: readonly AreaKey[],
  period: Period,
  today: Day,
) {
  const inAreas = careItems.filter(
    item => areas.length === 0 || areas.includes(item.areaId),
  );
  const {dated, undated} = groupByDate({careItems: inAreas, history}, today);
  return {dated: dated.filter(item => isDatedIn(item, period)), undated};
}
