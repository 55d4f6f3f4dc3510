import {Button} from '../../components/Button';
import {CardList, block} from '../../components/CardList';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {SectionTitle} from '../../components/SectionTitle';
import {CalendarHeart, Plus} from '../../constants/icons';
import {useParts} from '../../hooks/useStore';
import {
  canAddEvent,
  isLocked,
  pastEvents,
  upcomingEvents,
} from '../../lib/events/status';
import type {Event} from '../../models/event';
import {TabScreen} from '../../navigation/components/TabScreen';
import {useStack} from '../../navigation/routes';
import {useUpgrade} from '../plus/UpgradeSheet';
import {EventCard} from './components/EventCard';

export function EventsScreen() {
  const stack = useStack();
  const upgrade = useUpgrade();
  const context = useParts('events', 'settings', 'today');
  const {events, today} = context;
  const past = pastEvents(events, today);
  const card = (event: Event) =>
    block(
      event.id,
      <EventCard event={event} locked={isLocked(context, event)} />,
    );

  async function add() {
    if (canAddEvent(context) || (await upgrade())) {
      stack.navigate('EventEditor', {});
    }
  }

  return (
    <TabScreen
      title="Events"
      subtitle="Get ready in good time"
      action={
        <IconButton
          label="Add an event"
          icon={Plus}
          look="filled"
          onPress={add}
        />
      }>
      <CardList
        parts={[
          block(
            'empty',
            events.length === 0 && (
              <EmptyState
                icon={CalendarHeart}
                title="Something to look forward to?"
                text="Add a concert, a trip or a night out. Kempt lines your care up before it, and adds up the cost.">
                <Button label="Plan an event" onPress={add} />
              </EmptyState>
            ),
          ),
          ...upcomingEvents(events, today).map(card),
          block(
            'past',
            past.length > 0 && <SectionTitle title="Past events" />,
          ),
          ...past.map(card),
        ]}
      />
    </TabScreen>
  );
}
