import {useCallback, useMemo, useState} from 'react';
import {CardList, block, section} from '../../components/CardList';
import {useCare, useData, useToday} from '../../hooks/useStore';
import {groupToday} from '../../lib/care/standing';
import {countExerciseDays, planWeek} from '../../lib/care/week';
import {byPrepDate, upcomingEvents} from '../../lib/events/status';
import {longDay} from '../../lib/words';
import type {CareItem} from '../../models/careItem';
import type {Day} from '../../models/fields';
import {TabScreen} from '../../navigation/components/TabScreen';
import {AddItemButton} from '../care/components/AddItemButton';
import {NothingDue} from './components/NothingDue';
import {otherDayParts} from './components/otherDay';
import {PrepDateRow} from './components/PrepDateRow';
import {ProgressCard} from './components/ProgressCard';
import {DoneRow, DueRow} from './components/TodayRows';
import {useRowTaps} from './useRowTaps';

const GUIDE = 'Badges are a guide, not advice';

export function TodayScreen() {
  const today = useToday();
  const care = useCare();
  const events = useData(state => state.events);
  const taps = useRowTaps();
  // Null follows today, across midnight too.
  const [otherDay, setOtherDay] = useState<Day | null>(null);
  const selected = otherDay ?? today;
  const select = useCallback(
    (day: Day) => setOtherDay(day === today ? null : day),
    [today],
  );

  const {due, done, comingUp} = useMemo(
    () => groupToday(care, today),
    [care, today],
  );
  const thisWeek = useMemo(() => planWeek(care, today, today), [care, today]);
  const week = otherDay ? planWeek(care, otherDay, today) : thisWeek;
  const drawDue = (item: CareItem) => <DueRow item={item} taps={taps} />;

  const parts =
    selected === today
      ? [
          block(
            'nothing',
            due.length === 0 && (
              <NothingDue hasItems={care.careItems.length > 0} />
            ),
          ),
          section({
            key: 'due',
            title: 'Due',
            aside: GUIDE,
            rows: due,
            draw: drawDue,
          }),
          section({
            key: 'done',
            title: 'Done today',
            rows: done,
            draw: item => <DoneRow item={item} taps={taps} />,
          }),
          section({
            key: 'coming',
            title: 'Coming up',
            aside: due.length === 0 ? GUIDE : undefined,
            rows: comingUp,
            draw: drawDue,
          }),
          section({
            key: 'events',
            title: 'Getting ready',
            rows: byPrepDate(upcomingEvents(events, today)),
            draw: event => <PrepDateRow event={event} />,
          }),
        ]
      : otherDayParts(week.find(plan => plan.day === selected)!, today, () =>
          select(today),
        );

  return (
    <TabScreen
      title="Today"
      subtitle={longDay(today, today)}
      action={<AddItemButton />}>
      <CardList
        parts={[
          block(
            'progress',
            <ProgressCard
              done={done.length}
              toGo={due.length}
              exerciseDays={countExerciseDays(thisWeek)}
              week={week}
              today={today}
              selected={selected}
              onSelect={select}
            />,
          ),
          ...parts,
        ]}
      />
    </TabScreen>
  );
}
