import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useState} from 'react';
import {Pressable, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, type Glyph} from '../../components/Icon';
import {Spring} from '../../components/Spring';
import {Text} from '../../components/Text';
import {useKeyboardHeight} from '../../components/useKeyboardHeight';

/** Where the pill floats, so that content can scroll clear of it. */
export function useTabBarFrame() {
  return {bottom: Math.max(12, useSafeAreaInsets().bottom + 4), height: 60};
}

interface TabProps {
  label: string;
  icon: Glyph;
  selected: boolean;
  onPress(): void;
}

function Tab({label, icon, selected, onPress}: TabProps) {
  const [pressed, setPressed] = useState(false);
  const tone = selected ? 'accent' : 'muted';
  return (
    <Pressable
      role="tab"
      aria-selected={selected}
      className="flex-1 justify-center rounded-full"
      onPress={onPress}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}>
      <Spring to={pressed ? 0.86 : 1}>
        <View className="items-center gap-1">
          <Icon glyph={icon} tone={tone} />
          <Text
            variant={selected ? 'activeTab' : 'tab'}
            tone={tone}
            maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </View>
      </Spring>
    </Pressable>
  );
}

export function TabBar({
  state,
  navigation,
  icons,
}: BottomTabBarProps & {icons: Record<string, Glyph>}) {
  const frame = useTabBarFrame();
  if (useKeyboardHeight() > 0) {
    return null;
  }
  return (
    <View
      pointerEvents="box-none"
      className="absolute left-4 right-4 items-center"
      style={frame}>
      <View
        collapsable={false}
        role="tablist"
        className="w-full max-w-[480px] flex-1 flex-row rounded-full border border-line bg-card px-2">
        {state.routes.map(({key, name}, i) => (
          <Tab
            key={key}
            label={name}
            icon={icons[name]!}
            selected={i === state.index}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </View>
    </View>
  );
}
