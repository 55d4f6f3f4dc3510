import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Check} from '../constants/icons';
import {Icon, type Glyph} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  role?: 'button' | 'checkbox' | 'radio';
  selected?: boolean;
  icon?: Glyph;
  /** For a chip that folds others away. */
  expanded?: boolean;
  onPress(): void;
}

// Paper's Chip cuts a long label short, and these carry the user's own words.
export function Chip({
  label,
  role = 'button',
  selected = false,
  icon,
  expanded,
  onPress,
}: Props) {
  const checked = role === 'button' ? undefined : selected;
  const glyph = checked ? Check : icon;
  const tone = selected ? 'accent' : 'ink';
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      aria-expanded={expanded}
      className={`min-h-11 max-w-full flex-row items-center gap-1.5 rounded-control px-3 py-1.5 ${
        selected ? 'bg-tint' : 'bg-page'
      }`}
      onPress={() => onPress()}>
      {glyph && <Icon glyph={glyph} tone={tone} size={16} />}
      <Text
        variant={selected ? 'strong' : 'small'}
        tone={tone}
        className="min-w-0 shrink">
        {label}
      </Text>
    </Touchable>
  );
}

interface GroupProps {
  label: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

export function ChipGroup({label, role = 'group', children}: GroupProps) {
  return (
    <View
      collapsable={false}
      role={role}
      aria-label={label}
      className="flex-row flex-wrap gap-1.5">
      {children}
    </View>
  );
}
