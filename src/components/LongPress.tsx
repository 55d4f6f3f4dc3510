import type {ReactNode} from 'react';
import {View} from 'react-native';
import {
  GestureDetector,
  useLongPressGesture,
} from 'react-native-gesture-handler';

export function LongPress({
  onHold,
  children,
}: {
  onHold(): void;
  children: ReactNode;
}) {
  const gesture = useLongPressGesture({
    disableReanimated: true,
    onActivate: onHold,
  });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View>{children}</View>
    </GestureDetector>
  );
}
