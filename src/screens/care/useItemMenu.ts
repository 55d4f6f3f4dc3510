import {useOverlays} from '../../components/overlays/useOverlays';
import {AREAS} from '../../constants/areas';
import {
  Archive,
  CalendarCheck,
  CalendarClock,
  ExternalLink,
  MessageSquareText,
  Phone,
  SkipForward,
  Undo2,
} from '../../constants/icons';
import {useHandOffs} from '../../hooks/useHandOffs';
import {useAppStore} from '../../hooks/useStore';
import {lastDoneWords} from '../../lib/care/describe';
import {lastDoneOf} from '../../lib/care/history';
import {findById} from '../../lib/data';
import type {CareItem} from '../../models/careItem';
import {useStack} from '../../navigation/routes';
import {useCareFlows} from './useCareFlows';

/** The sheet behind a long press on a row, and "More" on the item's screen. */
export function useItemMenu(item: CareItem) {
  const {state} = useAppStore();
  const {menu} = useOverlays();
  const flows = useCareFlows();
  const stack = useStack();
  const {call, openPage} = useHandOffs();

  return () => {
    const {history, shops, today} = state.getState();
    const shop = findById(shops, item.shopId);
    const {phone, bookingUrl} = shop ?? {};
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
        shop && {
          label: 'Message the shop',
          icon: MessageSquareText,
          value: () => stack.navigate('Composer', {itemId: item.id}),
        },
        !!phone && {label: 'Call', icon: Phone, value: () => call(phone)},
        !!bookingUrl && {
          label: 'Open booking page',
          icon: ExternalLink,
          value: () => openPage(bookingUrl),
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
