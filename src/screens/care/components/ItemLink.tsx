import {useRef} from 'react';
import {IconTile} from '../../../components/IconTile';
import {LongPress} from '../../../components/LongPress';
import {Row, type RowProps} from '../../../components/Row';
import {AREAS} from '../../../constants/areas';
import type {CareItem} from '../../../models/careItem';
import {useStack} from '../../../navigation/routes';
import {useItemMenu} from '../useItemMenu';

const SCREEN_READER_ACTIONS = [{name: 'longpress', label: 'More actions'}];

export interface ItemLinkProps extends Partial<RowProps> {
  item: CareItem;
  onPress?(): void;
}

/** Any row that stands for a care item: a tap opens it, a long press its menu. */
export function ItemLink({item, onPress, ...row}: ItemLinkProps) {
  const stack = useStack();
  const openMenu = useItemMenu(item);
  const open = onPress ?? (() => stack.navigate('Item', {itemId: item.id}));

  // Letting go after a long press must not count as a tap as well.
  const held = useRef(false);
  async function hold() {
    held.current = true;
    await openMenu();
    held.current = false;
  }

  return (
    <LongPress onHold={hold}>
      <Row
        title={item.title}
        leading={<IconTile glyph={AREAS[item.areaId].icon} />}
        accessibilityActions={SCREEN_READER_ACTIONS}
        onAccessibilityAction={openMenu}
        onPress={() => held.current || open()}
        {...row}
      />
    </LongPress>
  );
}
