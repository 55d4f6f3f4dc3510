import {View} from 'react-native';
import {TINTS, Text, type TintedTone} from './Text';

export function Tag({label, tone}: {label: string; tone: TintedTone}) {
  return (
    <View className={`rounded-full px-2 py-[3px] ${TINTS[tone]}`}>
      <Text variant="tag" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
