import {useMemo} from 'react';
import {showToast} from '../../components/overlays/toast';
import {useOverlays} from '../../components/overlays/useOverlays';
import {Calendar, CalendarClock, Sun} from '../../constants/icons';
import {useAppStore} from '../../hooks/useStore';
import {nextWords, undoWords} from '../../lib/care/describe';
import {undoDiscardsDate} from '../../lib/care/done';
import {logsOf} from '../../lib/care/history';
import {findById} from '../../lib/data';
import {addDays, laterOf} from '../../lib/dates';
import {nearDay, shortDay} from '../../lib/words';
import type {CareItem} from '../../models/careItem';
import type {CompletionLog} from '../../models/completionLog';
import type {Day} from '../../models/fields';
import type {Outcome} from '../../store/outcome';

/** What the user can do to a care item, each with its questions and its toast. */
export function useCareFlows() {
  const {actions, state} = useAppStore();
  const {choose, confirm, pick} = useOverlays();

  return useMemo(() => {
    const today = () => state.getState().today;

    async function announce(verb: string, work: Promise<Outcome<CareItem>>) {
      const outcome = await work;
      if (outcome.ok) {
        const item = outcome.result;
        showToast({
          text: `${item.title} ${verb}`,
          detail: nextWords(item, today()),
        });
      }
    }

    /** `justMade` is a toast's own log, which needs no question about its age. */
    async function undo(log: CompletionLog, justMade = false) {
      const {careItems, history} = state.getState();
      const item = findById(careItems, log.itemId);
      const isLatest = logsOf(history, log.itemId).at(-1)?.id === log.id;
      const isOld = !justMade && log.doneOn !== today();
      const agreed =
        !item ||
        !isLatest ||
        !(isOld || undoDiscardsDate(item, log)) ||
        (await confirm({
          title: 'Undo last done?',
          message: undoWords(item, log, today()),
          accept: 'Undo',
        }));
      if (agreed && (await actions.removeLog(log)).ok) {
        showToast({
          text: `Removed ${shortDay(log.doneOn, today())} from the history`,
        });
      }
    }

    async function done(item: CareItem, day?: Day) {
      const outcome = await actions.markDone(item.id, day);
      if (outcome.ok && outcome.result) {
        const {log, item: after} = outcome.result;
        showToast({
          text: `${item.title} done ${nearDay(log.doneOn, today())}`,
          detail: nextWords(after, today()),
          action: {label: 'Undo', onPress: () => undo(log, true)},
        });
      } else if (outcome.ok && day) {
        showToast({
          text: `${shortDay(day, today())} is already in the history`,
        });
      }
    }

    async function doneOnAnotherDay(item: CareItem) {
      const day = await pick({
        mode: 'date',
        title: 'Done on',
        value: addDays(today(), -1),
        max: today(),
      });
      if (day) {
        await done(item, day);
      }
    }

    async function move(item: CareItem) {
      const min = today();
      const inDays = (days: number) => {
        const value = addDays(min, days);
        return {value, detail: shortDay(value, min)};
      };
      let day = await choose<Day | null>({
        title: `Move ${item.title}`,
        options: [
          {label: 'Tomorrow', icon: Sun, ...inDays(1)},
          {label: 'Next week', icon: CalendarClock, ...inDays(7)},
          {label: 'Choose a day', icon: Calendar, value: null},
        ],
      });
      if (day === null) {
        day = await pick({
          mode: 'date',
          title: 'Move to',
          value: laterOf(min, item.nextDate ?? min),
          min,
        });
      }
      if (day) {
        await announce('moved', actions.moveItem(item.id, day));
      }
    }

    return {
      done,
      doneOnAnotherDay,
      undo,
      move,
      async undoLast(item: CareItem) {
        const log = logsOf(state.getState().history, item.id).at(-1);
        if (log) {
          await undo(log);
        }
      },
      skip: (item: CareItem) => announce('skipped', actions.skipItem(item.id)),
      archive: (item: CareItem) =>
        announce('archived', actions.archiveItem(item.id)),
      resume: (item: CareItem) =>
        announce('resumed', actions.resumeItem(item.id)),
    };
  }, [actions, state, choose, confirm, pick]);
}
