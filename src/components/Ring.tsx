import {useEffect, type ReactNode} from 'react';
import {View, useWindowDimensions} from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle, Path} from 'react-native-svg';
import {useTokens} from '../themes/ThemeProvider';
import type {ColorName} from '../themes/tokens';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const RADIUS = 45;
const LENGTH = 2 * Math.PI * RADIUS;
const FROM_THE_TOP = 'M50 5a45 45 0 0 1 0 90a45 45 0 0 1 0-90';

interface Props {
  /** From 0 to 1. Anything more fills the ring. */
  progress: number;
  label: string;
  size: number;
  tone?: ColorName;
  children: ReactNode;
}

export function Ring({
  progress,
  label,
  size,
  tone = 'accent',
  children,
}: Props) {
  const {colors} = useTokens();
  // The ring grows with the text inside it.
  const side = size * Math.max(1, useWindowDimensions().fontScale);
  const gap = LENGTH * (1 - Math.max(0, Math.min(1, progress)));
  const shownGap = useSharedValue(gap);
  useEffect(() => shownGap.set(withTiming(gap)), [gap, shownGap]);
  const arc = useAnimatedProps(
    () => ({strokeDashoffset: shownGap.get()}),
    [shownGap],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{width: side, height: side}}>
      <Svg width={side} height={side} viewBox="0 0 100 100" fill="none">
        <Circle
          cx={50}
          cy={50}
          r={RADIUS}
          stroke={colors.page}
          strokeWidth={9}
        />
        {progress > 0 && (
          <AnimatedPath
            d={FROM_THE_TOP}
            stroke={colors[tone]}
            strokeWidth={9}
            strokeLinecap="round"
            strokeDasharray={[LENGTH, LENGTH]}
            animatedProps={arc}
          />
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        {children}
      </View>
    </View>
  );
}
