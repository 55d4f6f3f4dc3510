import {useState} from 'react';
import {Card} from '../../../components/Card';
import {
  CardList,
  block,
  section,
  type Cell,
} from '../../../components/CardList';
import {EmptyState} from '../../../components/EmptyState';
import {MonthCalendar} from '../../../components/MonthCalendar';
import {CalendarCheck} from '../../../constants/icons';
import {useData} from '../../../hooks/useStore';
import {logsOf, wasDoneOn, type Logs} from '../../../lib/care/history';
import type {Day} from '../../../models/fields';
import {LogRow} from './LogRow';

function DoneCalendar({logs}: {logs: Logs}) {
  // It follows the latest log until the user turns to another month.
  const [month, setMonth] = useState<Day>();
  return (
    <Card className="px-2 pb-2">
      <MonthCalendar
        month={month ?? logs.at(-1)!.doneOn}
        onMonthChange={setMonth}
        isMarked={day => wasDoneOn(logs, day)}
        markName="done"
      />
    </Card>
  );
}

/** An item's calendar and every log, newest first, under whatever is `above`. */
export function HistoryList({
  itemId,
  above = [],
}: {
  itemId: string;
  above?: Cell[][];
}) {
  const logs = useData(state => logsOf(state.history, itemId));
  const rows = [...logs].reverse();
  return (
    <CardList
      parts={[
        ...above,
        block(
          'calendar',
          logs.length > 0 ? (
            <DoneCalendar logs={logs} />
          ) : (
            <EmptyState
              icon={CalendarCheck}
              title="No history yet"
              text="Each time you mark this done, the day is kept here."
            />
          ),
        ),
        section({
          key: 'logs',
          rows,
          draw: (log, i) => (
            <LogRow log={log} before={rows[i + 1]} isLatest={i === 0} />
          ),
        }),
      ]}
    />
  );
}
