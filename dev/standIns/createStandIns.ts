import dayjs from 'dayjs';
import {createStore} from 'zustand/vanilla';
import {clock} from '../../src/native/clock';
import type {Services} from '../../src/services';
import {createBilling} from './billing';
import {NEW_PHONE, type HandOff, type PhoneState} from './phone';
import {Picker} from './Picker';

/** The services that the preview and the tests share, over one pretend phone. */
export function createStandIns(initial: Partial<PhoneState> = {}) {
  const phone = createStore<PhoneState>(() => ({...NEW_PHONE, ...initial}));

  const handOff =
    (kind: HandOff['kind']) =>
    async (text = '') => {
      if (phone.getState().handOffsFail && kind !== 'copy') {
        throw new Error('No app can take this');
      }
      phone.setState(({handOffs}) => ({handOffs: [...handOffs, {kind, text}]}));
    };

  const services: Omit<Services, 'storage' | 'files'> = {
    Picker,
    // The preview has no system UI to theme.
    systemTheme: {setMode() {}},
    billing: createBilling(phone),
    clock: {
      now: () => dayjs().add(phone.getState().shiftDays, 'day').toDate(),
      subscribe(listener) {
        const stops = [
          clock.subscribe(listener),
          phone.subscribe(
            (now, before) => now.shiftDays !== before.shiftDays && listener(),
          ),
        ];
        return () => stops.forEach(stop => stop());
      },
    },
    notifier: {
      async requestPermission() {
        phone.setState(({allowsNotifications}) => ({
          permitted: allowsNotifications,
        }));
        return phone.getState().permitted;
      },
      hasPermission: async () =>
        phone.getState().permitted && phone.getState().allowsNotifications,
      cancelAll: async () => phone.setState({reminders: []}),
      schedule: async (id, date, title) =>
        phone.setState(({reminders}) => ({
          reminders: [...reminders, {id, at: date.toISOString(), title}],
        })),
    },
    handOffs: {
      copy: handOff('copy'),
      share: handOff('share'),
      openLink: handOff('link'),
      openSystemSettings: handOff('settings'),
    },
  };
  return {phone, services};
}
