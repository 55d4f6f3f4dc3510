import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import type {CareItem} from '../../../models/careItem';

function Fact({label, text}: {label: string; text: string}) {
  return (
    !!text && (
      <View>
        <Text variant="fine" tone="muted">
          {label}
        </Text>
        <Text selectable>{text}</Text>
      </View>
    )
  );
}

export function ItemFacts({item}: {item: CareItem}) {
  return (
    <Card>
      <Fact label="Content" text={item.content} />
      <Fact label="Notes" text={item.notes} />
    </Card>
  );
}
