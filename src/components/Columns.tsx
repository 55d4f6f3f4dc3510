import {Children, type ReactNode} from 'react';
import {View} from 'react-native';
import {useLargeText} from './useRoom';

/** Equal columns, which stack when the text is large. */
export function Columns({children}: {children: ReactNode}) {
  const stacked = useLargeText();
  return (
    <View className={stacked ? 'gap-2' : 'flex-row gap-2'}>
      {Children.map(
        children,
        child =>
          child && <View className={stacked ? '' : 'flex-1'}>{child}</View>,
      )}
    </View>
  );
}
