import {useShallow} from 'zustand/react/shallow';
import {useData} from '../../hooks/useStore';
import {linkedTo, summarisePlan} from '../../lib/events/plan';

export const usePlanSummary = (eventId: string) =>
  useData(
    useShallow(state => summarisePlan(linkedTo(state.careItems, eventId))),
  );
