import {addDays, dayOf, instantAt} from '../lib/dates';
import type {Clock} from '../services/clock';
import {onForeground} from './foreground';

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
    const stopListening = onForeground(tick);
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  },
};
