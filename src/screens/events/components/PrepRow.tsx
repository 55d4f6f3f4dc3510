import {View} from 'react-native';
import {CheckMark} from '../../../components/CheckMark';
import {IconButton} from '../../../components/IconButton';
import {showToast} from '../../../components/overlays/toast';
import {useOverlays} from '../../../components/overlays/useOverlays';
import {Row} from '../../../components/Row';
import {Touchable} from '../../../components/Touchable';
import {AREAS} from '../../../constants/areas';
import {Lock, LockOpen, Unlink} from '../../../constants/icons';
import {useData} from '../../../hooks/useStore';
import {priceWords} from '../../../lib/care/describe';
import {findLastDoneUntil} from '../../../lib/care/history';
import {dotted, shortDay} from '../../../lib/words';
import type {Day} from '../../../models/fields';
import {useStack} from '../../../navigation/routes';
import {useCareFlows} from '../../care/useCareFlows';
import {useStanding} from '../../care/useStanding';
import {PrepDateNotice, type PrepRowProps} from './PrepDateNotice';

export function PrepRow({editor, item, nextDate}: PrepRowProps) {
  const {event, timing, editable, locked, editPlan, toggleLock, unlinkItem} =
    editor;
  const {id, title, prepDone, dateLocked} = item;
  const {lastDone, today} = useStanding(item);
  const doneForEventOn = useData(state =>
    findLastDoneUntil(state.history, id, timing.eventDate),
  );
  const {menu} = useOverlays();
  const {done} = useCareFlows();
  const stack = useStack();

  const formatDate = (day: Day | null) =>
    day ? shortDay(day, today) : 'No date';

  function formatSchedule() {
    if (nextDate !== item.nextDate) {
      return `${formatDate(item.nextDate)} → ${formatDate(nextDate)}`;
    }
    if (item.archived) {
      return lastDone ? `Done ${formatDate(lastDone)}` : 'Archived';
    }
    const isNextCycle = !!nextDate && nextDate > timing.eventDate;
    return prepDone && isNextCycle && doneForEventOn
      ? `Done ${formatDate(doneForEventOn)}`
      : formatDate(nextDate);
  }

  async function tick() {
    const ticked =
      (await editPlan({kind: 'tick', id, on: !prepDone})) && !prepDone;
    if (ticked && event && !item.archived && lastDone !== today) {
      showToast({
        text: `${title} is ready`,
        action: {label: 'Record as done', onPress: () => done(item)},
      });
    }
  }

  const openMenu = () =>
    menu({
      title,
      options: [
        event && {
          label: 'Open care item',
          icon: AREAS[item.areaId].icon,
          value: () => stack.navigate('Item', {itemId: id}),
        },
        editable && {
          label: 'Unlink from this event',
          icon: Unlink,
          value: () => unlinkItem(id),
        },
      ],
    });

  return (
    <>
      <View className="flex-row items-center pl-1.5">
        <Touchable
          role="checkbox"
          aria-label={title}
          aria-checked={prepDone}
          disabled={locked}
          className="z-10 h-11 w-11 items-center justify-center rounded-full"
          onPress={tick}>
          <CheckMark checked={prepDone} />
        </Touchable>
        <View className="-ml-2.5 flex-1">
          <Row
            strong
            title={title}
            detail={dotted(
              formatSchedule(),
              priceWords(item, 'price undecided'),
            )}
            onPress={openMenu}
            control={
              <IconButton
                role="switch"
                aria-checked={dateLocked}
                label={`Date locked, ${title}`}
                icon={dateLocked ? Lock : LockOpen}
                look={dateLocked ? 'tonal' : 'bare'}
                disabled={!editable}
                onPress={() => toggleLock(item)}
              />
            }
          />
        </View>
      </View>
      <PrepDateNotice editor={editor} item={item} nextDate={nextDate} />
    </>
  );
}
