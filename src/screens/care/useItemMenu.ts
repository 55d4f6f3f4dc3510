import {useOverlays} from '../../components/overlays/useOverlays';
import {AREAS} from '../../constants/areas';
import {
  Archive,
  CalendarCheck,
  CalendarClock,
  SkipForward,
  Undo2,
} from '../../constants/icons';
import {useAppStore} from '../../hooks/useStore';
import {lastDoneWords} from '../../lib/care/describe';
import {lastDoneOf} from '../../lib/care/history';
import type {CareItem} from '../../models/careItem';
import {useCareFlows} from './useCareFlows';

/** The sheet behind a long press on a row, and "More" on the item's screen. */
export function useItemMenu(item: CareItem) {
  const {state} = useAppStore();
  const {menu} = useOverlays();
  const flows = useCareFlows();

  return () => {
    const {history, today} = state.getState();
    const lastDone = lastDoneOf(history, item.id);
    const active = !item.archived;
    return menu({
      title: item.title,
      icon: AREAS[item.areaId].icon,
      detail: lastDoneWords(lastDone, today),
      options: [
        active && {
          label: 'Done on another day',
          icon: CalendarCheck,
          value: () => flows.doneOnAnotherDay(item),
        },
        active && {
          label: 'Move to another day',
          icon: CalendarClock,
          value: () => flows.move(item),
        },
        active &&
          item.repeat !== 'once' && {
            label: 'Skip this time',
            icon: SkipForward,
            value: () => flows.skip(item),
          },
        !!lastDone && {
          label: 'Undo last done',
          icon: Undo2,
          value: () => flows.undoLast(item),
        },
        {
          label: active ? 'Archive' : 'Resume',
          icon: Archive,
          value: () => (active ? flows.archive(item) : flows.resume(item)),
        },
      ],
    });
  };
}
