import {View} from 'react-native';
import {CheckMark} from '../../../components/CheckMark';
import {IconButton} from '../../../components/IconButton';
import {Notice} from '../../../components/Notice';
import {showToast} from '../../../components/overlays/toast';
import {useOverlays} from '../../../components/overlays/useOverlays';
import {Row} from '../../../components/Row';
import {Touchable} from '../../../components/Touchable';
import {AREAS} from '../../../constants/areas';
import {Lock, LockOpen, Unlink} from '../../../constants/icons';
import {priceWords} from '../../../lib/care/describe';
import {dotted, shortDay} from '../../../lib/words';
import type {CareItem} from '../../../models/careItem';
import type {Day} from '../../../models/fields';
import {useStack} from '../../../navigation/routes';
import {useCareFlows} from '../../care/useCareFlows';
import {useStanding} from '../../care/useStanding';
import type {EventEditor} from '../useEventEditor';

interface Props {
  editor: EventEditor;
  item: CareItem;
  /** The date that Save would give the item. */
  nextDate: Day | null;
}

export function PrepRow({editor, item, nextDate}: Props) {
  const {event, timing, editable, locked, edit, unlink} = editor;
  const {id, title, prepDone, dateLocked} = item;
  const {lastDone, today} = useStanding(item);
  const {menu} = useOverlays();
  const {done} = useCareFlows();
  const stack = useStack();

  function whenWords() {
    const name = (day: Day | null) => (day ? shortDay(day, today) : 'No date');
    if (nextDate !== item.nextDate) {
      return `${name(item.nextDate)} → ${name(nextDate)}`;
    }
    if (item.archived) {
      return lastDone ? `Done ${name(lastDone)}` : 'Archived';
    }
    return name(nextDate);
  }

  async function tick() {
    const ticked = (await edit({kind: 'tick', id, on: !prepDone})) && !prepDone;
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
          value: () => unlink(id),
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
            detail={dotted(whenWords(), priceWords(item, 'price undecided'))}
            onPress={openMenu}
            control={
              <IconButton
                role="switch"
                aria-checked={dateLocked}
                label={`Date locked, ${title}`}
                icon={dateLocked ? Lock : LockOpen}
                look={dateLocked ? 'tonal' : 'bare'}
                disabled={!editable}
                onPress={() => edit({kind: 'lock', id, on: !dateLocked})}
              />
            }
          />
        </View>
      </View>
      {editable && !prepDone && !!nextDate && nextDate > timing.eventDate && (
        <View className="px-3.5 pb-3">
          <Notice
            text="Falls after the event"
            actions={[
              {
                label: 'Move to prep date',
                about: title,
                onPress: () => edit({kind: 'toPrepDate', id}),
              },
            ]}
          />
        </View>
      )}
    </>
  );
}
