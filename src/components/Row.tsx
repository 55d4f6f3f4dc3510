import type {ReactNode} from 'react';
import {View} from 'react-native';
import {ChevronRight} from '../constants/icons';
import {Icon, type Glyph} from './Icon';
import {Spinner} from './Spinner';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';
import {useLargeText, useNarrow} from './useRoom';

export interface RowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  detail?: string | null;
  /** A plain icon, for a row that names an action or a setting. */
  icon?: Glyph;
  /** A tile or a mark, for a row that stands for a record. */
  leading?: ReactNode;
  /** Sets the title in medium, as it is beside a tile. */
  strong?: boolean;
  /** A third line. */
  children?: ReactNode;
  /** Shown at the end, as part of the row. */
  value?: ReactNode;
  chevron?: boolean;
  busy?: boolean;
  /** A control of its own at the end, outside the row's tap. */
  control?: ReactNode;
}

export function Row({
  title,
  detail,
  icon,
  leading,
  strong = !!leading,
  children,
  value,
  chevron,
  busy,
  control,
  ...touch
}: RowProps) {
  // With large text there is no room beside the words, so the ends go below.
  const stacked = useLargeText();
  const isNarrow = useNarrow();
  const isValueStacked = stacked || (isNarrow && !!leading);
  const shownValue =
    typeof value === 'string' ? (
      <Text variant="caption" tone="muted">
        {value}
      </Text>
    ) : (
      value
    );
  const content = (
    <>
      {icon ? <Icon glyph={icon} /> : leading}
      <View className="flex-1">
        <Text variant={strong ? 'label' : 'body'}>{title}</Text>
        {!!detail && (
          <Text variant="caption" tone="muted" numberOfLines={3}>
            {detail}
          </Text>
        )}
        {children}
        {isValueStacked && shownValue}
      </View>
      {!isValueStacked && shownValue}
      {busy && <Spinner />}
      {chevron && !busy && <Icon glyph={ChevronRight} tone="muted" size={18} />}
    </>
  );
  const layout = `min-h-[54px] flex-row items-center gap-3 rounded-control px-3.5 py-3 ${
    stacked ? '' : 'flex-1'
  }`;

  return (
    <View className={stacked ? '' : 'flex-row items-center'}>
      {touch.onPress ? (
        <Touchable aria-busy={busy} className={layout} {...touch}>
          {content}
        </Touchable>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {control && (
        <View className={stacked ? 'items-end px-3.5 pb-3' : '-ml-2 pr-3.5'}>
          {control}
        </View>
      )}
    </View>
  );
}
