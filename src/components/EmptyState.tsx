import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from './Card';
import type {Glyph} from './Icon';
import {IconTile} from './IconTile';
import {Text} from './Text';

interface Props {
  icon: Glyph;
  title: string;
  text: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({icon, title, text, children}: Props) {
  return (
    <Card className="items-center gap-2 px-4 py-6">
      <IconTile glyph={icon} large />
      <Text role="heading" variant="title" className="mt-1 text-center">
        {title}
      </Text>
      <Text variant="small" tone="muted" className="text-center">
        {text}
      </Text>
      {children && <View className="mt-2 gap-2 self-stretch">{children}</View>}
    </Card>
  );
}
