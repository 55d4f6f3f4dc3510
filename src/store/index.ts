import {dayOf} from '../lib/dates';
import {changeSettings} from '../lib/settings';
import type {Services} from '../services';
import {createBackupActions} from './backupActions';
import {createCareActions} from './careActions';
import {createCore} from './core';
import {createMessageActions} from './messageActions';
import {createPlanActions} from './planActions';
import {createPlusActions, watchPurchases} from './plus';
import {keepRemindersScheduled} from './reminders';

export type AppStore = ReturnType<typeof createAppStore>;

/** `onProblem` hears why an action was refused or could not be saved. */
export function createAppStore(
  services: Services,
  onProblem: (message: string) => void,
) {
  const core = createCore(services, onProblem);
  const {billing, clock} = services;

  return {
    services,
    state: core.state,
    actions: {
      ...createCareActions(core),
      ...createMessageActions(core),
      ...createPlanActions(core),
      ...createPlusActions(core, billing),
      ...createBackupActions(core, services),
      changeSettings: core.action(changeSettings),
      load: core.load,
      startAfresh: () => core.reported(core.startAfresh()),
    },
    /** Loads the data and starts the listeners. Returns what stops them. */
    start() {
      core.load();
      const stops = [
        clock.subscribe(() => core.state.setState({today: dayOf(clock.now())})),
        watchPurchases(core, billing),
        keepRemindersScheduled(core, services),
      ];
      return () => stops.forEach(stop => stop());
    },
  };
}
