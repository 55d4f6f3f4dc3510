import {View} from 'react-native';
import {TriangleAlert} from '../constants/icons';
import {Icon, type Glyph} from './Icon';
import {TINTS, Text, type TintedTone} from './Text';
import {TextButton, type Action} from './TextButton';

interface Props {
  text: string;
  tone?: TintedTone;
  icon?: Glyph;
  actions?: Action[];
}

/** A line that tells the user something, with what they can do about it. */
export function Notice({
  text,
  tone = 'warning',
  icon = TriangleAlert,
  actions = [],
}: Props) {
  return (
    <View
      aria-live="polite"
      className={`flex-row flex-wrap items-center justify-end rounded-control px-1.5 ${TINTS[tone]}`}>
      <View className="min-h-11 flex-1 basis-52 flex-row items-center gap-2.5 px-2 py-2.5">
        <Icon glyph={icon} tone={tone} size={18} />
        <Text variant="small" tone={tone} className="min-w-0 flex-1">
          {text}
        </Text>
      </View>
      <View className="max-w-full flex-row flex-wrap">
        {actions.map(action => (
          <TextButton key={action.label} tone={tone} {...action} />
        ))}
      </View>
    </View>
  );
}
