import type {CareItem} from '../../models/careItem';
import type {EventDetails} from '../../models/event';
import {revise} from '../care/items';
import {Refusal, type Change} from '../change';
import {requireById, type World} from '../data';
import {
  applyPlanEdits,
  linkedTo,
  moveLinkedItems,
  unlinked,
  type PlanEdit,
} from './plan';
import {canAddEvent, requireEditable, requireUnlocked} from './status';

/** Stores only the items that differ from the world's. */
function storeChanged(world: World, items: readonly CareItem[]): Change {
  const stored = new Set(world.careItems);
  const changed = items.filter(item => !stored.has(item));
  return {careItems: {put: changed.map(item => revise(world, item, {}))}};
}

function requirePlusToReuse(world: World, edits: readonly PlanEdit[]) {
  if (
    !world.settings.plusUnlocked &&
    edits.some(edit => edit.kind === 'reuse')
  ) {
    throw new Refusal('Reusing a plan needs Kempt Plus.');
  }
}

/** `edits` are those made while the event was still new. */
export function addEvent(
  world: World,
  details: EventDetails,
  edits: readonly PlanEdit[] = [],
): Change {
  if (!canAddEvent(world)) {
    throw new Refusal('A second event needs Kempt Plus.');
  }
  requirePlusToReuse(world, edits);
  const event = {...details, id: world.newId(), createdAt: world.now};
  return {
    events: {add: [event]},
    ...storeChanged(world, applyPlanEdits(world, event, edits)),
  };
}

/** `edits` are applied after the move, with the new prep date. */
export function editEvent(
  world: World,
  id: string,
  details: EventDetails,
  edits: readonly PlanEdit[] = [],
): Change {
  const before = requireById(world.events, id, 'event');
  requireEditable(world, before);
  const moved = moveLinkedItems(world, before, details, edits);
  return {
    events: {put: [{...before, ...details}]},
    ...storeChanged(world, moved),
  };
}

export function editPlan(
  world: World,
  id: string,
  edits: readonly PlanEdit[],
): Change {
  const event = requireById(world.events, id, 'event');
  // A finished event is read-only, except for its checks.
  if (edits.every(edit => edit.kind === 'tick')) {
    requireUnlocked(world, event);
  } else {
    requireEditable(world, event);
  }
  requirePlusToReuse(world, edits);
  return storeChanged(world, applyPlanEdits(world, event, edits));
}

export const deleteEvent = (world: World, id: string): Change => ({
  events: {remove: [requireById(world.events, id, 'event')]},
  ...storeChanged(world, linkedTo(world.careItems, id).map(unlinked)),
});
