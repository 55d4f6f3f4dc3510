import {memo} from 'react';
import {View} from 'react-native';
import type {Check} from '../constants/icons';
import {useTokens} from '../themes/ThemeProvider';
import type {ColorName} from '../themes/tokens';

export type Glyph = typeof Check;

interface Props {
  glyph: Glyph;
  tone?: ColorName;
  size?: number;
}

/** Always decoration: the words beside it carry the meaning. */
export const Icon = memo(
  ({glyph: Shape, tone = 'accent', size = 22}: Props) => {
    const {colors} = useTokens();
    return (
      <View aria-hidden>
        <Shape color={colors[tone]} size={size} strokeWidth={1.8} />
      </View>
    );
  },
);
