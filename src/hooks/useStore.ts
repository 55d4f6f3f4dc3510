import {createContext, use} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import type {AppStore} from '../store';
import type {State} from '../store/core';

export const StoreContext = createContext<AppStore | null>(null);

export const useAppStore = () => use(StoreContext)!;
export const useActions = () => useAppStore().actions;

export const useData = <T>(select: (state: State) => T) =>
  useStore(useAppStore().state, select);

export const useToday = () => useData(state => state.today);

/** Several parts of the state, as one object that changes when any does. */
export const useParts = <K extends keyof State>(...keys: K[]) =>
  useData(
    useShallow(
      state =>
        Object.fromEntries(keys.map(key => [key, state[key]])) as Pick<
          State,
          K
        >,
    ),
  );

export const useCare = () => useParts('careItems', 'history');
