import type {CareItem} from '../../models/careItem';
import type {Day} from '../../models/fields';
import {weekOf} from '../dates';
import {expectedDays} from './cycle';
import {lastDoneOf, logsBetween, logsOf} from './history';
import type {Care} from './standing';

export interface DayPlan {
  day: Day;
  done: CareItem[];
  expected: CareItem[];
}

/** What was done, and what is expected, on each day of one week. */
export function planWeek(
  {careItems, history}: Care,
  dayInWeek: Day,
  today: Day,
): DayPlan[] {
  const days = weekOf(dayInWeek);
  const [monday, sunday] = [days[0]!, days[6]!];
  const plans = new Map<Day, DayPlan>(
    days.map(day => [day, {day, done: [], expected: []}]),
  );
  for (const item of careItems) {
    for (const log of logsBetween(logsOf(history, item.id), monday, sunday)) {
      const {done} = plans.get(log.doneOn)!;
      // An imported history may hold a day twice.
      if (done.at(-1) !== item) {
        done.push(item);
      }
    }
    const lastDone = lastDoneOf(history, item.id);
    for (const day of expectedDays(item, lastDone, today, sunday)) {
      plans.get(day)?.expected.push(item);
    }
  }
  return [...plans.values()];
}

export const countExerciseDays = (week: readonly DayPlan[]) =>
  week.filter(({done}) => done.some(item => item.kind === 'exercise')).length;
