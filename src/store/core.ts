import {v4 as uuid} from 'uuid';
import {createStore} from 'zustand/vanilla';
import {createRepository} from '../db/repository';
import {Refusal, type Change} from '../lib/change';
import {applyChange, toData, type Data, type World} from '../lib/data';
import {dayOf} from '../lib/dates';
import {
  guardUnreadable,
  refuseUnreadable,
  startAfresh,
} from '../lib/unreadable';
import {
  COLLECTIONS,
  NO_RECORDS,
  SCHEMAS,
  type Collection,
  type Records,
} from '../models/collections';
import type {Day} from '../models/fields';
import type {Services} from '../services';
import {attempt, type Outcome} from './outcome';

/** Always what is stored: a change shows only once it is written. */
export interface State extends Data {
  loaded: boolean;
  today: Day;
  unreadable: readonly Collection[];
}

type Ruling = Change & {result?: unknown};

const WRITE_FAILED =
  'Your phone could not save that, so nothing was changed. Check its free space and try again.';

function checkChange(change: Change, unreadable: readonly Collection[]) {
  for (const collection of COLLECTIONS.filter(name => change[name])) {
    if (unreadable.includes(collection)) {
      refuseUnreadable(collection);
    }
    const {add = [], put = []} = change[collection]!;
    for (const record of [...add, ...put]) {
      const issue = SCHEMAS[collection].safeParse(record).error?.issues[0];
      if (issue) {
        throw new Refusal(`${issue.message}.`);
      }
    }
  }
}

export type Core = ReturnType<typeof createCore>;

/** The state, and the one queue through which it changes. */
export function createCore(
  {storage, clock}: Pick<Services, 'storage' | 'clock'>,
  onProblem: (message: string) => void,
) {
  const repository = createRepository(storage);
  const state = createStore<State>(() => ({
    ...toData(NO_RECORDS),
    loaded: false,
    today: dayOf(clock.now()),
    unreadable: [],
  }));

  let queue: Promise<unknown> = Promise.resolve();
  function enqueue<T>(task: () => T | Promise<T>): Promise<Outcome<T>> {
    const outcome = attempt(queue.then(task), WRITE_FAILED);
    queue = outcome;
    return outcome;
  }

  function currentWorld(): World {
    const now = clock.now();
    const {unreadable, ...data} = state.getState();
    return guardUnreadable(
      {...data, today: dayOf(now), now: now.toISOString(), newId: () => uuid()},
      unreadable,
    );
  }

  async function load() {
    const {records, unreadable} = await repository.load();
    state.setState({...toData(records), unreadable, loaded: true});
    return unreadable;
  }

  /** Applies a rule to the last committed state and stores what it changed. */
  const commit = <R extends Ruling>(rule: (world: World) => R) =>
    enqueue<R['result']>(async () => {
      const world = currentWorld();
      const ruling = rule(world);
      checkChange(ruling, state.getState().unreadable);
      await repository.commit(ruling);
      state.setState(data => ({
        ...applyChange(data, ruling),
        today: dayOf(clock.now()),
      }));
      return ruling.result;
    });

  /** Tells the user of a failure. Work that they did not ask for skips this. */
  async function reported<T>(work: Promise<Outcome<T>>) {
    const outcome = await work;
    if (!outcome.ok) {
      onProblem(outcome.message);
    }
    return outcome;
  }

  return {
    state,
    commit,
    reported,
    /** Makes a rule into an action for the screens. */
    action:
      <A extends unknown[], R extends Ruling>(
        rule: (world: World, ...args: A) => R,
      ) =>
      (...args: A) =>
        reported(commit(world => rule(world, ...args))),
    /** Reads the committed state in turn, refusing what is unreadable. */
    read: <T>(query: (world: World) => T) =>
      enqueue(() => query(currentWorld())),
    /** Resolves to the collections that could not be read. */
    load: () => enqueue(load),
    /** Swaps every record for checked ones, readable or not, in one write. */
    replaceAll: (build: (current: State) => Records) =>
      enqueue(async () => {
        const records = build(state.getState());
        await repository.replace(records);
        state.setState({...toData(records), unreadable: []});
      }),
    startAfresh: () =>
      enqueue(async () => {
        const current = state.getState();
        await repository.replace(startAfresh(current, current.unreadable));
        await load();
      }),
  };
}
