import {createRepository} from '../src/db/repository';
import {dayOf} from '../src/lib/dates';
import {storage} from '../src/native/storage';
import type {Services} from '../src/services';
import {sampleRecords} from './sample/sampleRecords';
import {browserFiles} from './standIns/browserFiles';
import {createStandIns} from './standIns/createStandIns';

const PANEL_KEY = 'kempt-panel';

const standIns = createStandIns(
  JSON.parse(sessionStorage.getItem(PANEL_KEY) ?? '{}'),
);

/** What the pretend phone answers and has been asked. It outlives a reload. */
export const {phone} = standIns;
phone.subscribe(state =>
  sessionStorage.setItem(PANEL_KEY, JSON.stringify(state)),
);

export const services: Services = {
  ...standIns.services,
  // The real library, which keeps its data in IndexedDB here.
  storage,
  files: browserFiles,
  handOffs: {
    ...standIns.services.handOffs,
    async copy(text) {
      await navigator.clipboard.writeText(text);
      await standIns.services.handOffs.copy(text);
    },
  },
};

export const loadSample = () =>
  createRepository(storage).replace(sampleRecords(dayOf(services.clock.now())));

/** A new install on the same store account, so that a purchase can be restored. */
export async function reset() {
  await storage.removeMany(await storage.getAllKeys());
  phone.setState({shiftDays: 0, permitted: false, reminders: [], handOffs: []});
}
