import {IconButton} from '../../../components/IconButton';
import {Plus} from '../../../constants/icons';
import type {AreaKey} from '../../../models/careItem';
import {useStack} from '../../../navigation/routes';

export function AddItemButton({areaId}: {areaId?: AreaKey}) {
  const stack = useStack();
  return (
    <IconButton
      label="Add a care item"
      icon={Plus}
      look="filled"
      onPress={() => stack.navigate('ItemEditor', {areaId})}
    />
  );
}
