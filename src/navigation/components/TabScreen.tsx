import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {RetryNote} from './RetryNote';
import {useTabBarFrame} from './TabBar';

interface Props {
  title: string;
  subtitle: string;
  action?: ReactNode;
  children: ReactNode;
}

/** The frame of a tab: a large title on the gradient. */
export function TabScreen({title, subtitle, action, children}: Props) {
  const {bottom, height} = useTabBarFrame();
  const header = (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 pl-3 pr-1">
        <View className="flex-1 basis-32">
          <Text role="heading" variant="display" maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          <Text variant="small" maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        </View>
        {action}
      </View>
      <RetryNote />
    </>
  );
  return (
    <Screen gradient header={header} clearance={bottom + height}>
      {children}
    </Screen>
  );
}
