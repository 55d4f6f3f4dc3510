import {Tag} from '../../../components/Tag';
import type {TintedTone} from '../../../components/Text';
import type {Badge} from '../../../lib/care/cycle';

export const BADGES: Record<Badge, {label: string; tone: TintedTone}> = {
  notStarted: {label: 'Not started', tone: 'muted'},
  onTrack: {label: 'On track', tone: 'good'},
  dueSoon: {label: 'Due soon', tone: 'warning'},
  overdue: {label: 'Overdue', tone: 'danger'},
  done: {label: 'Done', tone: 'good'},
};

export function CycleBadge({badge}: {badge: Badge}) {
  return <Tag {...BADGES[badge]} />;
}
