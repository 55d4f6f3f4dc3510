import {AppState} from 'react-native';
import {addDays, dayOf, instantAt} from '../lib/dates';
import type {Clock} from '../services/clock';

export const clock: Clock = {
  now: () => new Date(),

  subscribe(listener) {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function waitForMidnight() {
      const now = new Date();
      const midnight = instantAt(addDays(dayOf(now), 1), '00:00');
      clearTimeout(timer);
      timer = setTimeout(tick, midnight.getTime() - now.getTime());
    }
    function tick() {
      waitForMidnight();
      listener();
    }
    waitForMidnight();
    // Timers sleep in the background, and the time zone may have changed.
    const foreground = AppState.addEventListener('change', status => {
      if (status === 'active') {
        tick();
      }
    });
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  },
};
