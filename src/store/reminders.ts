import {shallow} from 'zustand/vanilla/shallow';
import {planReminders} from '../lib/reminders';
import {changeSettings} from '../lib/settings';
import type {Services} from '../services';
import type {Core, State} from './core';

/** Merges a burst of changes and defers the work until after the render. */
export const RESCHEDULE_DELAY_MS = 500;

// `lastScheduledAt` is left out, so that a pass does not start another.
const inputsOf = ({loaded, careItems, history, events, settings}: State) => ({
  loaded,
  careItems,
  history,
  events,
  on: settings.notificationsOn,
  time: settings.notifyTime,
  names: settings.namesInReminders,
});

/** The one listener that keeps pending notifications in step with the records. */
export function keepRemindersScheduled(
  core: Core,
  {notifier, clock}: Pick<Services, 'notifier' | 'clock'>,
) {
  let mayIncludeNames = false;

  async function rescheduleReminders() {
    const plan = await core.read(
      world => world.settings.notificationsOn && planReminders(world),
    );
    // While records are unreadable, pending reminders are kept unless they expose names.
    const exposesNames =
      mayIncludeNames && !core.state.getState().settings.namesInReminders;
    if (plan.ok || exposesNames) {
      await notifier.cancelAll();
    }
    if (!plan.ok || !plan.result) {
      return;
    }
    if (!(await notifier.hasPermission())) {
      await core.commit(world =>
        changeSettings(world, {notificationsOn: false}),
      );
      return;
    }
    await Promise.allSettled(
      plan.result.map(({id, at, title}) => notifier.schedule(id, at, title)),
    );
    await core.commit(world =>
      changeSettings(world, {lastScheduledAt: world.now}),
    );
  }

  let passes = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function request() {
    timer ??= setTimeout(() => {
      passes = passes.then(() => {
        timer = undefined;
        // The next change or return to the foreground tries again.
        return rescheduleReminders().catch(() => {});
      });
    }, RESCHEDULE_DELAY_MS);
  }

  const stops = [
    core.state.subscribe((state, previousState) => {
      mayIncludeNames ||= previousState.settings.namesInReminders;
      if (!shallow(inputsOf(state), inputsOf(previousState))) {
        request();
      }
    }),
    clock.subscribe(request),
    () => clearTimeout(timer),
  ];
  return () => stops.forEach(stop => stop());
}
