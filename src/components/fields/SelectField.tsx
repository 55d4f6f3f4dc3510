import {View} from 'react-native';
import {ChevronDown, X} from '../../constants/icons';
import {Icon, type Glyph} from '../Icon';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {FieldBox} from './FieldBox';

export interface SelectFieldProps {
  label: string;
  value: string | null | undefined;
  placeholder?: string;
  icon?: Glyph;
  error?: string;
  disabled?: boolean;
  onPress(): void;
  onClear?(): void;
}

/** A field whose value is chosen in a sheet or a picker. */
export function SelectField({
  label,
  value,
  placeholder = 'None',
  icon = ChevronDown,
  error,
  disabled,
  onPress,
  onClear,
}: SelectFieldProps) {
  const clear = value ? onClear : undefined;
  return (
    <FieldBox error={error}>
      <Touchable
        aria-label={`${label}, ${value ?? placeholder}`}
        disabled={disabled}
        className={`min-h-[54px] flex-1 flex-row items-center py-[7px] pl-3.5 ${
          clear ? '-mr-2' : 'pr-2.5'
        }`}
        onPress={() => onPress()}>
        <View className="flex-1">
          <Text variant="fine" tone="muted">
            {label}
          </Text>
          <Text tone={value ? 'ink' : 'muted'}>{value ?? placeholder}</Text>
        </View>
        {!clear && !disabled && <Icon glyph={icon} tone="muted" size={18} />}
      </Touchable>
      {clear && (
        <IconButton
          label={`Clear ${label.toLowerCase()}`}
          icon={X}
          look="bare"
          onPress={clear}
        />
      )}
    </FieldBox>
  );
}
