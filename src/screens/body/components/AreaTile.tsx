import {memo} from 'react';
import {View} from 'react-native';
import {IconTile} from '../../../components/IconTile';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {AREAS} from '../../../constants/areas';
import {countOf} from '../../../lib/words';
import type {AreaKey} from '../../../models/careItem';
import {useStack} from '../../../navigation/routes';

interface Props {
  areaId: AreaKey;
  items?: number;
  overdue?: number;
}

export const AreaTile = memo(({areaId, items = 0, overdue = 0}: Props) => {
  const stack = useStack();
  const {name, icon} = AREAS[areaId];
  const count = countOf(items, 'item');
  const late = overdue > 0 && `${overdue} overdue`;
  return (
    <Touchable
      aria-label={[name, count, late].filter(Boolean).join(', ')}
      className="grow rounded-card bg-card px-3 py-2.5"
      onPress={() => stack.navigate('Area', {areaId})}>
      <View className="mb-1.5 flex-row items-start justify-between">
        <IconTile glyph={icon} />
        {late && <Tag label={late} tone="danger" />}
      </View>
      <Text variant="strong">{name}</Text>
      <Text variant="caption" tone="muted">
        {count}
      </Text>
    </Touchable>
  );
});
