import {useState} from 'react';
import {RowGroup} from '../../../components/Card';
import {CheckRow} from '../../../components/CheckRow';
import {Dialog} from '../../../components/overlays/Dialog';
import type {Close} from '../../../components/overlays/OverlayHost';
import {AREAS} from '../../../constants/areas';
import {useData} from '../../../hooks/useStore';
import {priceWords} from '../../../lib/care/describe';
import {findById} from '../../../lib/data';
import {toggled} from '../../../lib/lists';
import {dotted} from '../../../lib/words';
import type {CareItem} from '../../../models/careItem';

export interface PickItemsProps {
  title: string;
  message?: string;
  accept: string;
  items: readonly CareItem[];
  preselected?: boolean;
}

export function PickItemsDialog({
  items,
  preselected,
  onClose,
  ...dialog
}: PickItemsProps & {onClose: Close<readonly string[]>}) {
  const events = useData(state => state.events);
  const [ids, setIds] = useState<readonly string[]>(
    preselected ? items.map(item => item.id) : [],
  );
  return (
    <Dialog
      {...dialog}
      disabled={ids.length === 0}
      onAccept={() => onClose(ids)}
      onDismiss={onClose}>
      <RowGroup>
        {items.map(item => {
          const event = findById(events, item.eventId);
          return (
            <CheckRow
              key={item.id}
              title={item.title}
              detail={dotted(
                AREAS[item.areaId].name,
                priceWords(item, 'price undecided'),
                event && `from ${event.name}`,
              )}
              checked={ids.includes(item.id)}
              onPress={() => setIds(toggled(ids, item.id))}
            />
          );
        })}
      </RowGroup>
    </Dialog>
  );
}
