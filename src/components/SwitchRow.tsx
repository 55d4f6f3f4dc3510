import {Pressable, View} from 'react-native';
import {Switch} from 'react-native-paper';
import {useTokens} from '../themes/ThemeProvider';
import {Icon, type Glyph} from './Icon';
import {Text} from './Text';

interface Props {
  label: string;
  hint?: string;
  /** With an icon it is padded like a Row, to stand in a RowGroup. */
  icon?: Glyph;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({label, hint, icon, value, onChange}: Props) {
  const {colors} = useTokens();
  return (
    <View
      className={`flex-row items-center gap-3 ${
        icon ? 'min-h-[54px] px-3.5 py-3' : 'min-h-11'
      }`}>
      {icon && <Icon glyph={icon} />}
      <View className="flex-1">
        <Text>{label}</Text>
        {hint && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )}
      </View>
      {/* Makes the whole row the switch's touch target. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        className="absolute inset-0"
        onPress={() => onChange(!value)}
      />
      <View
        pointerEvents="box-none"
        className={`rounded-full p-1 ${value ? 'bg-accent' : 'bg-track'}`}>
        <Switch
          accessibilityLabel={label}
          value={value}
          onValueChange={onChange}
          color={colors.thumb}
          thumbColor={colors.thumb}
          trackColor={{true: colors.accent, false: colors.track}}
        />
      </View>
    </View>
  );
}
