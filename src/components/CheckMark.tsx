import {View} from 'react-native';
import {Check} from '../constants/icons';
import {Icon} from './Icon';

/** The picture of a checkbox. Its row or button carries the role and state. */
export function CheckMark({checked}: {checked: boolean}) {
  const fill = checked ? 'border-accent bg-accent' : 'border-muted bg-card';
  return (
    <View
      className={`h-6 w-6 items-center justify-center rounded-lg border-2 ${fill}`}>
      {checked && <Icon glyph={Check} tone="onAccent" size={16} />}
    </View>
  );
}
