import {View} from 'react-native';
import {Text} from './Text';

export function SectionTitle({title, aside}: {title: string; aside?: string}) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-3">
      <Text role="heading" variant="label">
        {title}
      </Text>
      {aside && <Text variant="fine">{aside}</Text>}
    </View>
  );
}
