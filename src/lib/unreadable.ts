import {
  COLLECTION_NAMES,
  type Collection,
  type Records,
} from '../models/collections';
import {Refusal} from './change';
import type {Data, World} from './data';
import {unlinked} from './events/plan';
import {listOf} from './words';

export const nameCollections = (collections: readonly Collection[]) =>
  listOf(collections.map(collection => COLLECTION_NAMES[collection]));

export function refuseUnreadable(collection: Collection): never {
  throw new Refusal(
    `Your ${COLLECTION_NAMES[collection]} could not be loaded, so nothing was changed. Choose Retry first.`,
  );
}

const DATA_KEYS: Record<Collection, keyof Data> = {
  careItems: 'careItems',
  completionLogs: 'history',
  shops: 'shops',
  avoidNotes: 'avoidNotes',
  messageDrafts: 'messageDrafts',
  events: 'events',
  budgets: 'budget',
  settings: 'settings',
};

/**
 * An unreadable collection only looks empty. Any rule that reads one is
 * refused here, so that no rule has to remember to check.
 */
export function guardUnreadable(
  world: World,
  unreadable: readonly Collection[],
): World {
  const guarded = {...world};
  for (const collection of unreadable) {
    Object.defineProperty(guarded, DATA_KEYS[collection], {
      get: () => refuseUnreadable(collection),
    });
  }
  return guarded;
}

/** Empties the given collections and clears whatever points to them. */
export function startAfresh(
  data: Data,
  lost: readonly Collection[],
): Partial<Records> {
  const cleared: Partial<Records> = {};
  if (lost.includes('shops')) {
    cleared.careItems = data.careItems.map(item => ({...item, shopId: null}));
    cleared.messageDrafts = data.messageDrafts.map(draft => ({
      ...draft,
      shopId: null,
    }));
  }
  if (lost.includes('events')) {
    cleared.careItems = (cleared.careItems ?? data.careItems).map(unlinked);
  }
  if (lost.includes('careItems')) {
    cleared.completionLogs = [];
  }
  for (const collection of lost) {
    cleared[collection] = [];
  }
  return cleared;
}
