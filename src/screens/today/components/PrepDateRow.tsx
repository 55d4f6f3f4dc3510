import {memo} from 'react';
import {IconTile} from '../../../components/IconTile';
import {Row} from '../../../components/Row';
import {CalendarHeart} from '../../../constants/icons';
import {useToday} from '../../../hooks/useStore';
import {prepDateOf} from '../../../lib/events/status';
import {dotted, nearDay} from '../../../lib/words';
import type {Event} from '../../../models/event';
import {useStack} from '../../../navigation/routes';
import {usePlanSummary} from '../../events/usePlanSummary';

export const PrepDateRow = memo(({event}: {event: Event}) => {
  const stack = useStack();
  const today = useToday();
  const {ready, count} = usePlanSummary(event.id);
  return (
    <Row
      title={event.name}
      detail={dotted(
        `Prep date ${nearDay(prepDateOf(event), today)}`,
        count > 0 && `${ready} of ${count} ready`,
      )}
      leading={<IconTile glyph={CalendarHeart} />}
      chevron
      onPress={() => stack.navigate('EventEditor', {eventId: event.id})}
    />
  );
});
