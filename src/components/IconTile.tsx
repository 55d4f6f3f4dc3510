import {View} from 'react-native';
import {Icon, type Glyph} from './Icon';
import {TINTS, type TintedTone} from './Text';

interface Props {
  glyph: Glyph;
  tone?: TintedTone;
  large?: boolean;
}

export function IconTile({glyph, tone = 'accent', large}: Props) {
  const box = large
    ? 'h-[60px] w-[60px] rounded-card'
    : 'h-[42px] w-[42px] rounded-control';
  return (
    <View className={`items-center justify-center ${box} ${TINTS[tone]}`}>
      <Icon glyph={glyph} tone={tone} size={large ? 30 : 22} />
    </View>
  );
}
