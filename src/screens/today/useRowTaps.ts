import {useMemo} from 'react';
import {useOneAtATime} from '../../components/useOneAtATime';
import type {CareItem} from '../../models/careItem';
import {useStack} from '../../navigation/routes';
import {useCareFlows} from '../care/useCareFlows';

/** Longer than the gap in a double tap, shorter than aiming at the next row. */
const SETTLE_MS = 400;

export type RowTaps = ReturnType<typeof useRowTaps>;

/**
 * Done and Undo move rows, so the second half of a double tap would land on
 * another item. Today's rows ignore taps until the list has settled.
 */
export function useRowTaps() {
  const flows = useCareFlows();
  const stack = useStack();
  const alone = useOneAtATime();
  return useMemo(
    () => ({
      done: (item: CareItem) => alone(() => flows.done(item), SETTLE_MS),
      undo: (item: CareItem) => alone(() => flows.undoLast(item), SETTLE_MS),
      open: (item: CareItem) =>
        alone(() => stack.navigate('Item', {itemId: item.id})),
    }),
    [alone, flows, stack],
  );
}
