import {View} from 'react-native';
import {Notice} from '../../../components/Notice';
import type {CareItem} from '../../../models/careItem';
import type {Day} from '../../../models/fields';
import type {EventEditor} from '../useEventEditor';

export interface PrepRowProps {
  editor: EventEditor;
  item: CareItem;
  /** The item's `nextDate` after Save. */
  nextDate: Day | null;
}

function findDateWarning({editor, item, nextDate}: PrepRowProps) {
  if (!editor.editable || !nextDate) {
    return null;
  }
  if (!item.prepDone && nextDate > editor.timing.eventDate) {
    return {
      text: 'Falls after the event',
      label: 'Move to prep date',
      onPress: () => editor.moveToPrepDate(item.id),
    };
  }
  if (
    !item.dateLocked &&
    nextDate !== item.nextDate &&
    nextDate < editor.today
  ) {
    return {
      text: 'Moves to a day that has passed',
      label: 'Lock it',
      onPress: () => editor.toggleLock(item),
    };
  }
  return null;
}

/** Warns when Save would date an item after its event or move it into the past. */
export function PrepDateNotice(props: PrepRowProps) {
  const warning = findDateWarning(props);
  if (!warning) {
    return null;
  }
  const {text, label, onPress} = warning;
  return (
    <View className="px-3.5 pb-3">
      <Notice
        text={text}
        actions={[{label, about: props.item.title, onPress}]}
      />
    </View>
  );
}
