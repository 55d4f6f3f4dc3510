import {useEffect, type ReactNode} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

interface Props {
  /** The scale at first sight. */
  from?: number;
  to?: number;
  children: ReactNode;
}

/** Springs to a scale. Reanimated skips the movement under reduced motion. */
export function Spring({from = 1, to = 1, children}: Props) {
  const scale = useSharedValue(from);
  useEffect(
    () => scale.set(withSpring(to, {duration: 300, dampingRatio: 0.55})),
    [scale, to],
  );
  const style = useAnimatedStyle(
    () => ({transform: [{scale: scale.get()}]}),
    [scale],
  );
  return <Animated.View style={style}>{children}</Animated.View>;
}
