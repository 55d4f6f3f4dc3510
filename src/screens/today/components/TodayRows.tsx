import {memo} from 'react';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {IconTile} from '../../../components/IconTile';
import {Spring} from '../../../components/Spring';
import {Check, Undo2} from '../../../constants/icons';
import {useToday} from '../../../hooks/useStore';
import {nextWords} from '../../../lib/care/describe';
import type {CareItem} from '../../../models/careItem';
import {ItemLink} from '../../care/components/ItemLink';
import {ItemRow} from '../../care/components/ItemRow';
import type {RowTaps} from '../useRowTaps';

interface Props {
  item: CareItem;
  taps: RowTaps;
}

export const DueRow = memo(({item, taps}: Props) => (
  <ItemRow
    item={item}
    onPress={() => taps.open(item)}
    control={
      <Button
        small
        look="tonal"
        label="Done"
        about={item.title}
        icon={Check}
        onPress={() => taps.done(item)}
      />
    }
  />
));

export const DoneRow = memo(({item, taps}: Props) => {
  const today = useToday();
  return (
    <ItemLink
      item={item}
      detail={nextWords(item, today)}
      leading={
        <Spring from={0.6}>
          <IconTile glyph={Check} tone="good" />
        </Spring>
      }
      onPress={() => taps.open(item)}
      control={
        <IconButton
          label={`Undo, ${item.title}`}
          icon={Undo2}
          onPress={() => taps.undo(item)}
        />
      }
    />
  );
});
