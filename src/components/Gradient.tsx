import {memo, useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {GRADIENT_STOPS} from '../themes/tokens';

/** Fills its parent with a diagonal four-stop gradient. */
export const Gradient = memo(({colors}: {colors: string[]}) => {
  const id = `gradient${useId().replace(/\W/g, '')}`;
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient
            id={id}
            gradientUnits="userSpaceOnUse"
            x1="10%"
            y1="0%"
            x2="80%"
            y2="100%">
            {GRADIENT_STOPS.map((offset, i) => (
              <Stop key={offset} offset={offset} stopColor={colors[i]} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});
